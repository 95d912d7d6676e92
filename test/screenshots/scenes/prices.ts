import type { Page } from 'playwright-core';
import { HOUR_MS } from '../../../src/domain/duration';
import type { ScanRecord } from '../../../src/domain/scanRecord';
import { buildScanRecord } from '../../../src/domain/scanRecord';
import { createRateEntry, createScanEntries, createScanRecord } from '../../fixtures/scanRecords';
import type { Scene, SceneContext } from '../scene';

const getTimeBefore = (hours: number) => new Date(Date.now() - hours * HOUR_MS);

function createScan(
  label: string,
  tagPriceUsd: number,
  ageHours: number,
  rest: Partial<ScanRecord> = {},
) {
  const createdAt = getTimeBefore(ageHours).toISOString();
  return buildScanRecord(createScanRecord({ id: label, label, tagPriceUsd, createdAt, ...rest }));
}

const TRIP_SCANS = [
  createScan('Baseball cap', 20, 0),
  createScan('Running shoes', 125, 0.1, { discountPcts: [40, 20] }),
  createScan('Wireless earbuds', 180, 0.2),
  createScan('Carry-on suitcase', 140, 48),
  createScan('Kids’ backpack', 44, 48.1),
];
const rateEntry = createRateEntry('BRL', 5, getTimeBefore(1));
const entries = { ...rateEntry, ...createScanEntries(TRIP_SCANS) };

const goOffline: Scene['arrangeServices'] = services => services.onlineState.setValue(false);

async function openPrices({ press, t }: SceneContext) {
  await press('tab', t('common.tabs.Prices'));
}

async function scanSampleTag(context: SceneContext, tagIndex: number) {
  await openPrices(context);
  for (let index = 0; index < tagIndex; index += 1) {
    await context.press('button', 'Next sample tag');
  }
  await context.press('button', context.t('prices.camera.takePhoto'));
}

async function pressDigits(page: Page, digits: string) {
  for (const digit of digits) {
    await page.getByRole('button', { name: digit, exact: true }).click();
  }
}

async function typePrice(context: SceneContext, digits: string) {
  await openPrices(context);
  await context.press('button', context.t('prices.enterManually'));
  await pressDigits(context.page, digits);
}

async function openBreakdown(context: SceneContext, digits: string) {
  await typePrice(context, digits);
  await context.press('button', context.t('prices.entry.submit'));
}

async function chooseExtraDiscount(context: SceneContext) {
  await openBreakdown(context, '125');
  await context.press('button', /^40\s?%$/);
  await context.press('button', context.t('prices.discount.add'));
  await context.press('radio', /^20\s?%$/);
}

async function openHistory(context: SceneContext) {
  await openPrices(context);
  await context.press('button', context.t('prices.history.title'));
}

async function openEditor(context: SceneContext) {
  await openHistory(context);
  await context.press('button', 'Wireless earbuds');
}

const waitForHeading = ({ page }: SceneContext, name: string) =>
  page.getByRole('heading', { name }).waitFor();

export const scenes: Scene[] = [
  { name: 'viewfinder', entries, open: openPrices },
  {
    name: 'reading',
    entries,
    arrangePage: page => page.route('**/ocr', () => {}),
    open: context => scanSampleTag(context, 0),
  },
  {
    name: 'confirm',
    entries,
    open: async context => {
      await scanSampleTag(context, 0);
      await waitForHeading(context, context.t('prices.confirm.singleTitle'));
    },
  },
  {
    name: 'choice',
    entries,
    open: async context => {
      await scanSampleTag(context, 1);
      await waitForHeading(context, context.t('prices.confirm.choiceTitle'));
    },
  },
  {
    name: 'no-price',
    entries,
    open: async context => {
      await scanSampleTag(context, 3);
      await waitForHeading(context, context.t('prices.entry.title'));
    },
  },
  {
    name: 'offline',
    entries: createRateEntry('BRL', 5, getTimeBefore(24)),
    arrangeServices: goOffline,
    open: async context => {
      await scanSampleTag(context, 0);
      await pressDigits(context.page, '20');
    },
  },
  {
    name: 'camera-denied',
    entries,
    arrangeServices: services => services.permissions.setStatus('camera', 'denied'),
    open: openPrices,
  },
  {
    name: 'camera-undetermined',
    arrangeServices: services => services.permissions.setStatus('camera', 'undetermined'),
    open: openPrices,
  },
  { name: 'entry', entries, open: context => typePrice(context, '20') },
  { name: 'entry-sample-rate', open: context => typePrice(context, '99999') },
  { name: 'entry-out-of-range', entries, open: context => typePrice(context, '120000') },
  { name: 'manual-rate', arrangeServices: goOffline, open: context => typePrice(context, '5') },
  { name: 'breakdown', entries, open: context => openBreakdown(context, '20') },
  {
    name: 'breakdown-usd',
    settings: { homeCountry: 'US', currency: 'USD' },
    open: context => openBreakdown(context, '20'),
  },
  { name: 'discount-editor', entries, open: chooseExtraDiscount },
  {
    name: 'discounts',
    entries,
    open: async context => {
      await chooseExtraDiscount(context);
      await context.press('button', /20\s?%/);
    },
  },
  { name: 'history', entries, open: openHistory },
  {
    name: 'history-over-allowance',
    entries: createScanEntries([
      createScan('Laptop for university, with the extended warranty and a case', 1299.99, 0),
      createScan('', 20, 0.1, { currency: 'EUR', fxRate: 0.86 }),
    ]),
    open: openHistory,
  },
  { name: 'history-empty', open: openHistory },
  { name: 'history-editor', entries, open: openEditor },
  {
    name: 'history-editor-photo',
    entries,
    open: async context => {
      await scanSampleTag(context, 0);
      await context.press('button', context.t('prices.confirm.accept'));
      await context.press('button', context.t('common.save'));
      await waitForHeading(context, context.t('prices.title'));
      await context.press('button', context.t('prices.history.title'));
      await context.press('button', context.t('prices.history.untitled'));
    },
  },
  {
    name: 'history-deleted',
    entries,
    open: async context => {
      await openEditor(context);
      await context.press('button', context.t('common.delete'));
    },
  },
  {
    name: 'history-clear',
    entries,
    open: async context => {
      await openHistory(context);
      await context.press('button', context.t('prices.history.clearAll'));
    },
  },
];
