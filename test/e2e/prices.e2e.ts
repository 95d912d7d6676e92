import type { Page } from 'playwright-core';
import { setUpBrowser } from './setUpBrowser';

const openApp = setUpBrowser();

function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name }).last().click();
}

async function openScanner() {
  const page = await openApp();
  await page.getByRole('tab', { name: 'Prices' }).click();
  return page;
}

async function scanSampleTag(tagIndex: number) {
  const page = await openScanner();
  for (let index = 0; index < tagIndex; index += 1) {
    await pressButton(page, 'Next sample tag');
  }
  await pressButton(page, 'Take photo');
  return page;
}

test('a sample tag is read by the server, and saved with its photo across a reload', async () => {
  const page = await scanSampleTag(0);

  await pressButton(page, 'Yes, see breakdown');
  await page.getByLabel('Label (optional)').fill('Baseball cap');
  await pressButton(page, 'Save');
  await page.getByText('Saved to your history').waitFor();
  await page.reload();
  await page.getByRole('tab', { name: 'Prices' }).click();
  await pressButton(page, 'History');

  const row = page.getByRole('button', { name: 'Baseball cap' });
  expect(await row.textContent()).toContain('R$110.23');
  expect(await row.locator('img').evaluate(image => image.naturalHeight)).toBe(1280);
});

test('a tag with an old and a new price offers the new one first', async () => {
  const page = await scanSampleTag(1);

  await page.getByRole('heading', { name: 'Which price is yours?' }).waitFor();

  expect(await page.getByRole('radio').allTextContents()).toEqual([
    '$48.00You payR$264.55',
    '$80.00You payR$440.91',
  ]);
});

test('a tag without a price opens the keypad', async () => {
  const page = await scanSampleTag(3);

  await page.getByRole('heading', { name: 'Enter price' }).waitFor();

  expect(await page.getByText('Couldn’t read a price – type it in').isVisible()).toBe(true);
});

test('a picked image file is sent to the server', async () => {
  const page = await openScanner();
  const tagPage = await page
    .context()
    .browser()!
    .newPage({ viewport: { width: 400, height: 300 } });
  await tagPage.setContent('<p style="font: bold 80px sans-serif; text-align: center">$34.99</p>');
  const file = { name: 'tag.png', mimeType: 'image/png', buffer: await tagPage.screenshot() };

  await page.getByLabel('Open an image file').setInputFiles(file);
  await page.getByRole('img', { name: 'Picked image' }).waitFor();
  await pressButton(page, 'Take photo');
  await pressButton(page, 'Yes, see breakdown');

  expect(await page.getByRole('group', { name: 'Tag price' }).textContent()).toContain('$34.99');
});
