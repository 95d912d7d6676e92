import type { Page, WebSocketRoute } from 'playwright-core';
import type { ParkWaits } from '../../src/domain/waits';
import { createParkChoiceEntry, FAMILY } from '../fixtures/parks';
import { createPassEntry } from '../fixtures/purchases';
import { setUpBrowser } from './setUpBrowser';

const openApp = setUpBrowser();
const PASS = createPassEntry(new Date(), 1);
const ENTRIES = { ...PASS, ...createParkChoiceEntry('magic-kingdom') };

/** Leaves the socket as the only source of waits. */
function blockPolling(page: Page) {
  return page.route(/\/waits\?/, route => route.abort());
}

async function openBoard(page: Page) {
  await page.getByRole('tab', { name: 'Waits' }).click();
  await page.getByText(/min average/).waitFor();
}

test('shows the waits of the detected park from the socket alone', async () => {
  const page = await openApp({
    entries: PASS,
    arrangePage: blockPolling,
    arrangeServices: services => services.location.setPosition({ lat: 28.3753, lng: -81.5494 }),
  });
  const framePromise = page
    .waitForEvent('websocket')
    .then(socket => socket.waitForEvent('framereceived'));

  await openBoard(page);

  const { parkId, waits }: ParkWaits = JSON.parse(String((await framePromise).payload));
  const firstRow = page.getByRole('button', { name: /\d+ min$/ }).first();
  expect(parkId).toBe('epcot');
  expect(waits.map(wait => wait.name)).toContain((await firstRow.innerText()).split('\n')[0]);
});

test('reconnects after the socket drops', async () => {
  const sockets: WebSocketRoute[] = [];
  const page = await openApp({
    entries: ENTRIES,
    arrangePage: async newPage => {
      await blockPolling(newPage);
      await newPage.routeWebSocket(/waits\/live/, socket =>
        sockets.push(socket) === 1 ? socket.close() : socket.connectToServer(),
      );
    },
  });

  await openBoard(page);

  expect(sockets).toHaveLength(2);
});

test('closes the socket in the background', async () => {
  const page = await openApp({ entries: ENTRIES, arrangePage: blockPolling });
  const [socket] = await Promise.all([page.waitForEvent('websocket'), openBoard(page)]);

  await Promise.all([
    socket.waitForEvent('close'),
    page.evaluate('orlioPreview.foregroundState.setValue(false)'),
  ]);

  expect(socket.isClosed()).toBe(true);
});

test('adds a ride to the plan from its sheet', async () => {
  const page = await openApp({ entries: ENTRIES, settings: FAMILY });
  await openBoard(page);
  await page.getByRole('radio', { name: 'Thrill' }).click();
  await page.getByRole('button', { name: 'Space Mountain' }).click();
  await page.getByRole('img', { name: 'Age 5: Too short' }).waitFor();

  await page.getByRole('button', { name: 'Add to plan' }).click();
  await page.getByRole('button', { name: /^Add to \w+day/ }).click();

  expect(
    await page
      .getByText(/^Added to /)
      .first()
      .textContent(),
  ).toMatch(/\d/);
});
