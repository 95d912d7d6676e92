import { createScanRecord } from '../../test/fixtures/scanRecords';
import { buildScanRecord, groupByDay, sortNewestFirst, sumByCurrency } from './scanRecord';

const getIds = records => records.map(record => record.id);

test('an edited price is recalculated with the rate and fee of its record', () => {
  const record = buildScanRecord({ ...createScanRecord(), tagPriceUsd: 19.99 });

  expect(record).toMatchObject({ subtotalUsd: 21.29, finalHome: 110.17 });
});

test('each currency has its own total', () => {
  const records = [
    createScanRecord({ currency: 'EUR', finalHome: 18.87 }),
    createScanRecord({ finalHome: 110.23 }),
    createScanRecord({ finalHome: 110.17 }),
  ];

  expect(sumByCurrency(records)).toEqual([
    { currency: 'EUR', amount: 18.87 },
    { currency: 'BRL', amount: 220.4 },
  ]);
});

test('a total without decimals is the sum of the rounded rows', () => {
  // Each row is 3,193.40 before rounding. Rounding the sum instead would give 9,580.
  const record = buildScanRecord(
    createScanRecord({ tagPriceUsd: 19.99, currency: 'JPY', fxRate: 150, surchargePct: 0 }),
  );

  expect(sumByCurrency([record, record, record])).toEqual([{ currency: 'JPY', amount: 9579 }]);
});

test('records sort newest first', () => {
  const records = [
    createScanRecord({ id: 'older', createdAt: '2027-01-11T16:00:00.000Z' }),
    createScanRecord({ id: 'newer', createdAt: '2027-01-12T16:00:00.000Z' }),
  ];

  expect(getIds(sortNewestFirst(records))).toEqual(['newer', 'older']);
});

test('a day ends at local midnight', () => {
  const records = [
    createScanRecord({ id: 'noon', createdAt: new Date(2027, 0, 12, 12).toISOString() }),
    createScanRecord({ id: 'midnight', createdAt: new Date(2027, 0, 12, 0).toISOString() }),
    createScanRecord({ id: 'evening', createdAt: new Date(2027, 0, 11, 23, 59).toISOString() }),
  ];

  expect(groupByDay(records).map(getIds)).toEqual([['noon', 'midnight'], ['evening']]);
});
