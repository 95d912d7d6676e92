import type { DeviceLocale } from '../../domain/languages';
import type { Appearance } from '../../domain/settings';

export type HapticEffect = 'selection' | 'impact' | 'success' | 'warning';

/** The phone's preferences, and its one-call features. */
export interface Device {
  /** In order of preference. */
  locales: readonly DeviceLocale[];
  /** The ISO 3166-1 code of the phone's region setting. */
  region: string;
  uses24HourClock: boolean;
  playHaptic: (effect: HapticEffect) => void;
  /** Themes what the system draws in the app: menus, dialogs, scroll indicators. */
  setAppearance: (appearance: Appearance) => void;
  /** Rejects when no installed app handles `url`. */
  openUrl: (url: string) => Promise<void>;
}
