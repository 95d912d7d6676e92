import type { TFunction } from 'i18next';
import { HOURS_PER_DAY, MINUTE_MS, MINUTES_PER_HOUR } from '../../domain/duration';
import type { Formatters } from '../../i18n/formatters';

const METERS_PER_FOOT = 0.3048;
const METERS_PER_MILE = 1609.344;

const METRIC_UNITS = { small: 'm', smallM: 1, large: 'km', largeM: 1000 };
const US_UNITS = { small: 'ft', smallM: METERS_PER_FOOT, large: 'mi', largeM: METERS_PER_MILE };

/** Formats a distance no more exactly than a phone measures it, in feet and miles for the US. */
export function formatDistance(
  distanceM: number,
  homeCountry: string | null,
  { formatNumber }: Formatters,
): string {
  const units = homeCountry === 'US' ? US_UNITS : METRIC_UNITS;
  const smallValue = distanceM / units.smallM;
  const step = smallValue < 50 ? 1 : 10;
  const roundedValue = Math.round(smallValue / step) * step;
  if (roundedValue < 1000) {
    return `${formatNumber(roundedValue)}\u00A0${units.small}`;
  }
  const largeValue = distanceM / units.largeM;
  const maximumFractionDigits = largeValue < 10 ? 1 : 0;
  return `${formatNumber(largeValue, { maximumFractionDigits })}\u00A0${units.large}`;
}

/** Formats the time since `parkedAt` in its two largest units. */
export function formatElapsedTime(parkedAt: string, now: Date, t: TFunction): string {
  const totalMinutes = Math.floor((now.getTime() - Date.parse(parkedAt)) / MINUTE_MS);
  const totalHours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  if (totalHours >= HOURS_PER_DAY) {
    const days = Math.floor(totalHours / HOURS_PER_DAY);
    return t('parking.elapsed.days', { days, hours: totalHours % HOURS_PER_DAY });
  }
  if (totalHours >= 1) {
    return t('parking.elapsed.hours', {
      hours: totalHours,
      minutes: totalMinutes % MINUTES_PER_HOUR,
    });
  }
  return totalMinutes >= 1
    ? t('parking.elapsed.minutes', { minutes: totalMinutes })
    : t('parking.elapsed.now');
}
