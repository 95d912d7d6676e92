import { z } from 'zod';
import type { RecordType } from './recordFormat';

const dailyLimitSchema = z.object({ parkDate: z.iso.date(), remainingCount: z.int() });

/** How many questions the server last said were left on a date in Orlando. */
export type DailyLimit = z.infer<typeof dailyLimitSchema>;

export const dailyLimitRecordType: RecordType<DailyLimit> = {
  name: 'dailyLimit',
  version: 1,
  schema: dailyLimitSchema,
  isCache: true,
};
