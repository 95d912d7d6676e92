import { useStore } from 'zustand';
import { useSession } from '../context/SessionContext';
import type { Settings } from '../domain/settings';
import type { SettingsState } from '../storage/settingsStore';

/** Returns one setting, and re-renders only when that setting changes. */
export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useStore(useSession().settingsStore, state => state.settings[name]);
}

export function useUpdateSettings(): SettingsState['updateSettings'] {
  return useStore(useSession().settingsStore, state => state.updateSettings);
}
