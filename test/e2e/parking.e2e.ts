import type { Page } from 'playwright-core';
import { setUpBrowser } from './setUpBrowser';

const openApp = setUpBrowser();

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).click();
}

function openParkingTab(page: Page) {
  return page.getByRole('tab', { name: 'Parking' }).click();
}

test('the zones come from the server', async () => {
  const page = await openApp();
  const response = page.waitForResponse(
    candidate => candidate.request().method() === 'GET' && candidate.url().endsWith('/zones'),
  );

  await openParkingTab(page);

  expect(await (await response).json()).toHaveLength(8);
});

test('pressing the shading of a zone opens its detail', async () => {
  const page = await openApp();
  await openParkingTab(page);
  const userMarker = await page.getByRole('img', { name: 'Your location' }).boundingBox();

  await page.mouse.click(userMarker!.x - 20, userMarker!.y);

  expect(await page.getByText('Orlando Police Department').textContent()).toContain('2009–2015');
});

test('dragging the map out of a zone changes the badge of the pin', async () => {
  const page = await openApp();
  await openParkingTab(page);
  await pressButton(page, 'Pin by hand');
  await page.getByText('Flagged area – high').waitFor();

  await page.mouse.move(320, 300);
  await page.mouse.down();
  await page.mouse.move(60, 300, { steps: 8 });

  expect(await page.getByText(/flagged area/i).textContent()).toBe('Not in a flagged area');
});

test('a spot saved offline keeps its note and photo after a restart', async () => {
  const page = await openApp({ arrangeServices: services => services.onlineState.setValue(false) });
  await openParkingTab(page);
  await pressButton(page, 'I parked here');
  await page.getByRole('textbox', { name: 'Note' }).fill('Level 3, row C');
  await pressButton(page, 'Add a photo');
  await pressButton(page, 'Take photo');
  await page.getByRole('button', { name: 'Retake the photo' }).waitFor();
  await pressButton(page, 'Done');
  await page.getByRole('button', { name: 'Walk back' }).waitFor();

  await page.reload();
  await openParkingTab(page);
  await pressButton(page, /Your car.*Level 3, row C.*Flagged area – high/);

  const photo = page.getByRole('button', { name: 'Photo of your parking spot' }).locator('img');
  expect(await photo.getAttribute('src')).toMatch(/^data:image\/jpeg/);
});

test('swiping the drawer up lists the zones', async () => {
  const page = await openApp();
  await openParkingTab(page);
  const title = await page.getByText('You’re in a high-risk area').boundingBox();

  await page.mouse.move(195, title!.y - 14);
  await page.mouse.down();
  await page.mouse.move(195, title!.y - 100, { steps: 8 });
  await page.mouse.up();

  expect(await page.getByRole('dialog').getByRole('heading').textContent()).toBe('Flagged areas.');
});
