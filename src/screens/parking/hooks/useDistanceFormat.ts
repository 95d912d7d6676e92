import type { Coordinates } from '../../../domain/geometry';
import { getDistanceMeters } from '../../../domain/geometry';
import type { LocationFix } from '../../../domain/locationFix';
import { isImprecise } from '../../../domain/locationFix';
import { useSetting } from '../../../hooks/useSettings';
import { useFormatters } from '../../../i18n/useFormatters';
import { formatDistance } from '../parkingFormats';

export interface DistanceFormat {
  formatLength: (distanceM: number) => string;
  /** Gives a bound within the accuracy of `fix`, and an estimate when `fix` is imprecise. */
  formatDistanceFrom: (fix: LocationFix, destination: Coordinates) => string;
}

/** Returns distance formatters in the user's units and language. */
export function useDistanceFormat(): DistanceFormat {
  const formatters = useFormatters();
  const homeCountry = useSetting('homeCountry');
  const formatLength = (distanceM: number): string =>
    formatDistance(distanceM, homeCountry, formatters);

  return {
    formatLength,
    formatDistanceFrom: (fix, destination) => {
      const distanceM = getDistanceMeters(fix, destination);
      if (distanceM < fix.accuracyM) {
        return `<${formatLength(fix.accuracyM)}`;
      }
      return isImprecise(fix.accuracyM) ? `~${formatLength(distanceM)}` : formatLength(distanceM);
    },
  };
}
