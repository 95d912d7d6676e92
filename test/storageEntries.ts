import { randomUUID } from 'node:crypto';
import type { Settings } from '../src/domain/settings';
import { createDefaultSettings } from '../src/domain/settings';
import type { RecordType } from '../src/storage/recordFormat';
import { encodeRecord } from '../src/storage/recordFormat';
import { settingsRecordType } from '../src/storage/settingsStore';

export type StorageEntries = Record<string, string>;

/** Returns a record as the storage holds it. */
export function createRecordEntry<Value>(
  type: RecordType<Value>,
  value: Value,
  id?: string,
): StorageEntries {
  return { [id === undefined ? type.name : `${type.name}/${id}`]: encodeRecord(type, value) };
}

/** Returns the stored settings of an onboarded visitor from Brazil who reads English. */
export function createSettingsEntry(overrides: Partial<Settings> = {}): StorageEntries {
  return createRecordEntry(settingsRecordType, {
    ...createDefaultSettings(randomUUID(), 'en'),
    onboarded: true,
    homeCountry: 'BR',
    currency: 'BRL',
    ...overrides,
  });
}
