import { addDays } from '../../../src/domain/calendarDate';
import { getParkDate } from '../../../src/domain/parks';
import { createPassEntry } from '../../fixtures/purchases';
import { createCatalogItem, createDay, createTripEntries } from '../../fixtures/trips';
import { setUpBrowser } from '../setUpBrowser';
import { createUserActions } from '../userActions';

const openApp = setUpBrowser();
const HOUR_MS = 60 * 60 * 1000;
const DATE = addDays(getParkDate(new Date()), 2);
/** 11:00 or 12:00 in Orlando, depending on daylight saving time. */
const ARRIVAL = new Date(`${DATE}T16:00:00Z`);
const EXPIRY = new Date(ARRIVAL.getTime() + HOUR_MS);
const STOPS = ['Space Mountain', 'Haunted Mansion', 'Jungle Cruise'].map(name =>
  createCatalogItem(name),
);

test('a pass that expires in the middle of a planned day loses none of the day', async () => {
  const page = await openApp({
    entries: {
      ...createPassEntry(EXPIRY, 30),
      ...createTripEntries([createDay(DATE, 'magic-kingdom', STOPS)]),
    },
  });
  const { pressButton, openTab, toggleCheckbox, readScreen } = createUserActions(page);
  const setTime = (timeMs: number) =>
    page.evaluate(`orlioPreview.clock.setNow(new Date(${timeMs}))`);

  await setTime(ARRIVAL.getTime());
  await openTab('Planner');
  await pressButton(/3 stops · today/);
  await toggleCheckbox('Done: Space Mountain');
  expect(await readScreen('1 of 3 done')).toMatch(/Your pass ends on \w+ \d+ at 1[23]:00/);

  await setTime(EXPIRY.getTime() + HOUR_MS);
  expect(await readScreen('Your pass has ended')).toContain('Your plans are still saved');

  await openTab('Parking');
  await readScreen('I parked here');

  await openTab('Parks');
  await pressButton(/^See Trip Pass/);
  await pressButton(/^Get Trip Pass/);
  await readScreen('30 days left');
  await pressButton('Close');
  await pressButton(/3 stops · today/);
  expect(await readScreen('1 of 3 done')).not.toContain('Your pass ends');
});
