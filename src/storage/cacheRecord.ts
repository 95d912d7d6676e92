import { z } from 'zod';
import type { RecordType } from './recordFormat';

/** A server response, with the phone's time at which it arrived. */
export interface CacheEntry<Value> {
  value: Value;
  receivedAt: string;
}

/** Describes the stored copy of a response that `valueSchema` validates. */
export function createCacheRecordType<Value>(
  name: string,
  valueSchema: z.ZodType<Value>,
): RecordType<CacheEntry<Value>> {
  const schema = z.object({ value: valueSchema, receivedAt: z.iso.datetime() });
  return { name, version: 1, schema, isCache: true };
}
