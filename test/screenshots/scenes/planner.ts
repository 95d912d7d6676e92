import { addDays } from '../../../src/domain/calendarDate';
import { getParkDate, PARK_IDS } from '../../../src/domain/parks';
import type { PlanItem, TripDay } from '../../../src/domain/trip';
import { createParkChoiceEntry, FAMILY } from '../../fixtures/parks';
import { createPassEntry } from '../../fixtures/purchases';
import { createCatalogItem, createDay, createItem, createTripEntries } from '../../fixtures/trips';
import type { Scene, SceneContext } from '../scene';

const TODAY = getParkDate(new Date());
const STOPS = [
  createCatalogItem('Pirates of the Caribbean'),
  createCatalogItem('Haunted Mansion'),
  createCatalogItem('Peter Pan’s Flight'),
  createCatalogItem('Columbia Harbour House', { kind: 'meal', time: '12:30', isFixedTime: true }),
  createCatalogItem('Space Mountain'),
  createItem('Afternoon parade', { kind: 'show', time: '15:00', isFixedTime: true }),
  createCatalogItem('Seven Dwarfs Mine Train'),
];
const MANY_STOPS = Array.from({ length: 40 }, (_, index) => ({
  ...STOPS[[0, 1, 2, 4, 6][index % 5]!]!,
  id: String(index),
}));
const TRIP = [
  createDay(TODAY, 'epcot', STOPS.slice(0, 3)),
  createDay(addDays(TODAY, 1), 'magic-kingdom', STOPS),
  createDay(addDays(TODAY, 2), 'seaworld', STOPS.slice(0, 1)),
  createDay(addDays(TODAY, 4), 'epic-universe', STOPS.slice(0, 2)),
  createDay(addDays(TODAY, 5), 'islands-of-adventure'),
];
const LONG_TRIP = Array.from({ length: 30 }, (_, index) =>
  createDay(addDays(TODAY, index), PARK_IDS[index % PARK_IDS.length]!, MANY_STOPS),
);

type Steps = (context: SceneContext) => Promise<unknown>;

function createScene(name: string, days: TripDay[], steps?: Steps): Scene {
  return {
    name,
    settings: FAMILY,
    entries: { ...createPassEntry(new Date()), ...createTripEntries(days) },
    open: async context => {
      await context.press('tab', context.t('parks.segments.planner'));
      await steps?.(context);
      await context.page.waitForLoadState('networkidle');
    },
  };
}

function createDayScene(name: string, items: PlanItem[], steps?: Steps, date = addDays(TODAY, 1)) {
  return createScene(name, [createDay(date, 'magic-kingdom', items)], async context => {
    await context.page.getByText(context.t('parks.names.magic-kingdom')).click();
    await steps?.(context);
  });
}

const optimizeDay: Steps = async ({ page, press, t }) => {
  await press('button', t('planner.day.optimize'));
  await page.getByRole('heading', { name: t('planner.optimized.title') }).waitFor();
};

const chooseTrip: Steps = async ({ page, press, t }) => {
  await press('button', t('planner.trip.planAcrossParks'));
  for (const index of [1, 2, 4, 5, 7, 8, 13]) {
    await page.getByRole('checkbox').nth(index).click();
  }
};

export const scenes: Scene[] = [
  createScene('empty', []),
  createScene('days', TRIP),
  createScene('days-long', LONG_TRIP),
  createScene('days-dragging', TRIP, async ({ page, t }) => {
    const name = t('planner.reorder.label', { name: t('parks.names.magic-kingdom') });
    await page.getByRole('button', { name }).hover();
    await page.mouse.down();
  }),
  createScene('day-order', TRIP, async ({ page, press, t }) => {
    await press('button', t('planner.trip.planAcrossParks'));
    await page.getByRole('dialog').waitFor();
  }),
  createScene('add-day', TRIP, async ({ press, t }) => {
    await press('button', t('planner.trip.addDay'));
    await press('radio', t('parks.names.animal-kingdom'));
  }),
  createScene('propose', [], chooseTrip),
  createScene('proposal', [], async context => {
    await chooseTrip(context);
    await context.press('button', context.t('planner.propose.submit'));
    await context.page.getByText(context.t('planner.dayOrder.proposal.accept')).waitFor();
  }),
  {
    name: 'add-to-plan',
    settings: FAMILY,
    entries: {
      ...createPassEntry(new Date()),
      ...createParkChoiceEntry('magic-kingdom'),
      ...createTripEntries(TRIP),
    },
    open: async ({ press, t }) => {
      await press('tab', t('parks.segments.waits'));
      await press('button', 'Space Mountain');
      await press('button', t('waits.ride.addToPlan'));
    },
  },
  createDayScene('day', STOPS),
  createDayScene(
    'day-today',
    STOPS.map((item, index) => ({ ...item, isDone: index < 2 })),
    undefined,
    TODAY,
  ),
  createDayScene('day-empty', []),
  {
    ...createDayScene('day-offline', STOPS),
    arrangeServices: services => services.onlineState.setValue(false),
  },
  {
    ...createDayScene('day-failed', STOPS),
    arrangePage: page => page.route('**/plans/*', route => route.abort()),
  },
  createDayScene('optimized', STOPS, optimizeDay),
  createDayScene('optimized-best', STOPS.slice(0, 1), optimizeDay),
  createDayScene('optimized-overfull', MANY_STOPS, optimizeDay),
  createDayScene('editor', STOPS, ({ page }) =>
    page.getByText('Columbia Harbour House', { exact: true }).click(),
  ),
  createDayScene('add-stop', STOPS, ({ press, t }) => press('button', t('planner.day.add'))),
  createDayScene('menu', STOPS, ({ press, t }) => press('button', t('planner.menu.label'))),
  createDayScene('move-confirmation', STOPS, async ({ page, press, t }) => {
    await press('button', t('planner.menu.label'));
    await press('button', t('planner.menu.changeDate'));
    await page.getByRole('radio').nth(4).click();
    await press('button', t('common.save'));
    await page.getByText(t('planner.move.confirm')).waitFor();
  }),
];
