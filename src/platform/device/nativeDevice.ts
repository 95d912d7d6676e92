import { Appearance, Linking } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import { getCountry, getLocales, uses24HourClock } from 'react-native-localize';
import type { Device } from './device';

const HAPTIC_TYPES = {
  selection: 'selection',
  impact: 'impactLight',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
} as const;

export function createNativeDevice(): Device {
  return {
    locales: getLocales(),
    region: getCountry(),
    uses24HourClock: uses24HourClock(),
    playHaptic: effect => trigger(HAPTIC_TYPES[effect]),
    setAppearance: appearance =>
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
    openUrl: async url => {
      await Linking.openURL(url);
    },
  };
}
