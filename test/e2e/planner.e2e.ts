import type { Page } from 'playwright-core';
import { addDays } from '../../src/domain/calendarDate';
import { getParkDate } from '../../src/domain/parks';
import type { TripDay } from '../../src/domain/trip';
import { createPassEntry } from '../fixtures/purchases';
import { createCatalogItem, createDay, createItem, createTripEntries } from '../fixtures/trips';
import { setUpBrowser } from './setUpBrowser';

const openApp = setUpBrowser();
const FIRST_DATE = addDays(getParkDate(new Date()), 2);
const EPCOT_DAY = createDay(addDays(FIRST_DATE, 1), 'epcot');
const LUNCH = createItem('Lunch', { kind: 'meal', time: '12:30', isFixedTime: true });

async function openPlanner(days: TripDay[]) {
  const page = await openApp({
    entries: { ...createPassEntry(new Date()), ...createTripEntries(days) },
  });
  await page.getByRole('tab', { name: 'Planner' }).click();
  return page;
}

function getHandle(page: Page, name: string) {
  return page.getByRole('button', { name: `Reorder ${name}`, exact: true });
}

/** Resolves when the rows are drawn in the order of `names`. Their DOM order may differ. */
async function waitForRows(page: Page, names: string[]) {
  await page.waitForFunction(expectedNames => {
    const handles = [...document.querySelectorAll('[aria-label^="Reorder "]')].filter(handle =>
      handle.checkVisibility(),
    );
    handles.sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top);
    return (
      handles.map(handle => handle.ariaLabel).join() ===
      expectedNames.map(name => `Reorder ${name}`).join()
    );
  }, names);
}

/** The list ignores touches until it has measured its rows and positioned them absolutely. */
async function waitUntilSortable(page: Page, name: string) {
  await page.waitForFunction(
    handle =>
      handle!.closest('[style*="position: absolute"]')?.querySelectorAll('[aria-label^="Reorder "]')
        .length === 1,
    await getHandle(page, name).elementHandle(),
  );
}

/** Grabs a row's handle and moves it down by `distance`, without releasing it. */
async function startDrag(page: Page, name: string, distance: number) {
  await waitUntilSortable(page, name);
  await getHandle(page, name).hover();
  const { x, y } = (await getHandle(page, name).boundingBox())!;
  await page.mouse.down();
  // The row grows once the drag is active.
  await page.waitForFunction(
    handle => handle!.getBoundingClientRect().height > 57,
    await getHandle(page, name).elementHandle(),
  );
  await page.mouse.move(x + 20, y + 28 + distance, { steps: 12 });
}

test('a dragged day and a deleted stop persist after a reload', async () => {
  const stops = [createCatalogItem('Space Mountain'), createCatalogItem('Haunted Mansion')];
  const page = await openPlanner([createDay(FIRST_DATE, 'magic-kingdom', stops), EPCOT_DAY]);

  await startDrag(page, 'Magic Kingdom', 110);
  await waitForRows(page, ['EPCOT', 'Magic Kingdom']);
  await page.mouse.up();
  await page.getByRole('button', { name: /2 stops/ }).click();
  await page.getByRole('button', { name: /^Space Mountain/ }).click();
  await page.getByRole('button', { name: 'Delete' }).click();
  await page.getByText('Space Mountain deleted').waitFor();
  await page.reload();
  await page.getByRole('tab', { name: 'Planner' }).click();

  const rows = page.getByRole('button', { name: /1 stop|Nothing yet/ });
  await rows.first().waitFor();
  expect(await rows.allInnerTexts()).toEqual([
    expect.stringContaining('EPCOT'),
    expect.stringMatching(/Magic Kingdom\s+1 stop/),
  ]);
});

test('a cancelled drag of a day with a fixed time snaps back', async () => {
  const page = await openPlanner([createDay(FIRST_DATE, 'magic-kingdom', [LUNCH]), EPCOT_DAY]);
  await startDrag(page, 'Magic Kingdom', 110);
  await waitForRows(page, ['EPCOT', 'Magic Kingdom']);
  await page.mouse.up();

  await page.getByRole('button', { name: 'Cancel' }).click();

  await expect(waitForRows(page, ['Magic Kingdom', 'EPCOT'])).resolves.toBeUndefined();
});

test('a stop held at the bottom edge scrolls to the end of the day', async () => {
  const titles = Array.from({ length: 14 }, (_, index) => `Stop ${index}`);
  const page = await openPlanner([
    createDay(
      FIRST_DATE,
      'magic-kingdom',
      titles.map(title => createItem(title)),
    ),
  ]);
  await page.getByRole('button', { name: /14 stops/ }).click();

  await startDrag(page, 'Stop 0', 490);

  await expect(waitForRows(page, [...titles.slice(1), 'Stop 0'])).resolves.toBeUndefined();
});

test('the server moves a headliner from the afternoon to the morning', async () => {
  const stops = [LUNCH, createCatalogItem('Seven Dwarfs Mine Train')];
  const page = await openPlanner([createDay(FIRST_DATE, 'magic-kingdom', stops)]);
  await page.getByRole('button', { name: /2 stops/ }).click();

  await page.getByRole('button', { name: 'Optimize day' }).click();
  await page.getByRole('button', { name: 'Apply new order' }).click();

  await expect(waitForRows(page, ['Seven Dwarfs Mine Train', 'Lunch'])).resolves.toBeUndefined();
});
