import { z } from 'zod';
import { fxRateSchema } from '../api/fxApi';
import { createCacheRecordType } from './cacheRecord';
import type { RecordType } from './recordFormat';

/** The last fetched rate. Its id is the currency. */
export const fetchedRateRecordType = createCacheRecordType('fxRate', fxRateSchema);

/** A rate that the user typed. Its id is the currency. */
export const manualRateRecordType: RecordType<number> = {
  name: 'manualRate',
  version: 1,
  schema: z.number().positive(),
};
