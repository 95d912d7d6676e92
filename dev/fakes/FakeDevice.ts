import type { DeviceLocale } from '../../src/domain/languages';
import type { Appearance } from '../../src/domain/settings';
import type { Device, HapticEffect } from '../../src/platform/device/device';

/** A phone that records its haptics and the URLs it was asked to open. */
export class FakeDevice implements Device {
  readonly locales: DeviceLocale[];
  readonly region: string;
  readonly uses24HourClock = true;
  readonly playedHaptics: HapticEffect[] = [];
  readonly openedUrls: string[] = [];
  appearance: Appearance = 'system';

  constructor(localeTag = 'en-US') {
    const [languageCode = 'en', countryCode = 'US'] = localeTag.split('-');
    this.locales = [{ languageCode, countryCode }];
    this.region = countryCode;
  }

  playHaptic = (effect: HapticEffect): void => {
    this.playedHaptics.push(effect);
  };

  setAppearance = (appearance: Appearance): void => {
    this.appearance = appearance;
  };

  openUrl = async (url: string): Promise<void> => {
    this.openedUrls.push(url);
  };
}
