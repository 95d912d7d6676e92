import type { StoreApi } from 'zustand';
import { createStore } from 'zustand';
import type { Settings } from '../domain/settings';
import { settingsSchema } from '../domain/settings';
import type { RecordType } from './recordFormat';
import type { RecordStore } from './RecordStore';

export const settingsRecordType: RecordType<Settings> = {
  name: 'settings',
  version: 1,
  schema: settingsSchema,
};

export interface SettingsState {
  settings: Settings;
  /** Applies `changes` at once, and resolves with whether they were stored. */
  updateSettings: (changes: Partial<Settings>) => Promise<boolean>;
}

export function createSettingsStore(
  records: RecordStore,
  initialSettings: Settings,
): StoreApi<SettingsState> {
  return createStore((setState, getState) => ({
    settings: initialSettings,
    updateSettings: changes => {
      const settings = { ...getState().settings, ...changes };
      setState({ settings });
      return records.writeRecord(settingsRecordType, settings);
    },
  }));
}
