import { z } from 'zod';

/** Describes one kind of stored record. */
export interface RecordType<Value> {
  /** The key, or the key prefix of records that have an id. Contains no slash. */
  name: string;
  /** The format version that this release writes, starting at 1. */
  version: number;
  schema: z.ZodType<Value>;
  /** `migrations[n]` converts data of version `n` to version `n + 1`. */
  migrations?: Readonly<Record<number, (data: unknown) => unknown>>;
  /** A copy of server data. An unreadable cache is a cache miss, not a loss to report. */
  isCache?: boolean;
}

const envelopeSchema = z.object({ version: z.int().positive(), data: z.unknown() });

export function encodeRecord<Value>(type: RecordType<Value>, value: Value): string {
  return JSON.stringify({ version: type.version, data: value });
}

/** Parses, migrates and validates `text`. Throws if it is not a readable record of `type`. */
export function decodeRecord<Value>(type: RecordType<Value>, text: string): Value {
  const envelope = envelopeSchema.parse(JSON.parse(text));
  let data = envelope.data;
  for (let version = envelope.version; version !== type.version; version += 1) {
    const migrateData = type.migrations?.[version];
    if (!migrateData) {
      throw new Error(`Record "${type.name}" has no migration from version ${version}`);
    }
    data = migrateData(data);
  }
  return type.schema.parse(data);
}
