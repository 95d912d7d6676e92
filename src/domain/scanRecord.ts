import { z } from 'zod';

import { getStartOfDay } from './calendarDate';
import { calculateBreakdown, sumAmounts } from './pricing';
import { countCharacters } from './textLength';

export const MAX_LABEL_LENGTH = 60;
export const MAX_DISCOUNT_COUNT = 3;

export const scanRecordSchema = z.object({
  id: z.string(),
  label: z.string(),
  tagPriceUsd: z.number().positive(),
  discountPcts: z.array(z.number()),
  taxPct: z.number(),
  fxRate: z.number().positive(),
  surchargePct: z.number(),
  surchargeName: z.string().nullable(),
  currency: z.string().length(3),
  subtotalUsd: z.number(),
  finalHome: z.number(),
  /** Resolved to a URI on display, by `PhotoFiles.getUri`. */
  imageFileName: z.string().nullable(),
  createdAt: z.iso.datetime(),
});

/** A saved price, with the tax, rate and fee that applied when it was saved. */
export type ScanRecord = z.infer<typeof scanRecordSchema>;

export type ScanRecordFields = Omit<ScanRecord, 'subtotalUsd' | 'finalHome'>;

/** The records of one day. */
export type DayRecords = [ScanRecord, ...ScanRecord[]];

export interface CurrencyTotal {
  currency: string;
  amount: number;
}

/** Returns `fields` with the amounts calculated from their own tax, rate and fee. */
export function buildScanRecord(fields: ScanRecordFields): ScanRecord {
  const { subtotalUsd, finalHome } = calculateBreakdown(fields);
  return { ...fields, label: fields.label.trim(), subtotalUsd, finalHome };
}

/** Returns one total per currency, in the order in which the currencies first occur. */
export function sumByCurrency(records: readonly ScanRecord[]): CurrencyTotal[] {
  const currencies = new Set(records.map(record => record.currency));
  return [...currencies].map(currency => ({
    currency,
    amount: sumAmounts(
      records.filter(record => record.currency === currency).map(record => record.finalHome),
    ),
  }));
}

/** Returns a sorted copy. Records of the same instant keep their order. */
export function sortNewestFirst(records: readonly ScanRecord[]): ScanRecord[] {
  return [...records].sort(
    (first, second) =>
      Number(second.createdAt > first.createdAt) - Number(second.createdAt < first.createdAt),
  );
}

/** Splits sorted `records` into the days of the phone's time zone. */
export function groupByDay(records: readonly ScanRecord[]): DayRecords[] {
  const recordsByDay = new Map<number, DayRecords>();
  for (const record of records) {
    const startOfDay = getStartOfDay(new Date(record.createdAt));
    const dayRecords = recordsByDay.get(startOfDay);
    if (dayRecords) {
      dayRecords.push(record);
    } else {
      recordsByDay.set(startOfDay, [record]);
    }
  }
  return [...recordsByDay.values()];
}

export function isLabelValid(label: string): boolean {
  return countCharacters(label) <= MAX_LABEL_LENGTH;
}
