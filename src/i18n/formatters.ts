import { PARK_TIME_ZONE } from '../domain/parks';
import { getCurrencyFractionDigits } from '../domain/pricing';

export interface Formatters {
  locale: string;
  decimalSeparator: string;
  formatNumber: (value: number, options?: Intl.NumberFormatOptions) => string;
  /** Formats 3.5 as "3.5%". */
  formatPercent: (percentage: number) => string;
  /** Uses the digits that the pricing rules round to, unless `options` sets others. */
  formatMoney: (amount: number, currency: string, options?: Intl.NumberFormatOptions) => string;
  /** Formats an instant in the phone's time zone. */
  formatDate: (time: Date, options?: Intl.DateTimeFormatOptions) => string;
  formatTime: (time: Date) => string;
  /** Formats an instant as the time of day in Orlando. */
  formatParkTime: (time: Date) => string;
  /** Formats a `YYYY-MM-DD` date, which belongs to no time zone. */
  formatCalendarDate: (isoDate: string, options?: Intl.DateTimeFormatOptions) => string;
  /** Formats an `HH:mm` time of day, which belongs to no time zone. */
  formatTimeOfDay: (timeOfDay: string) => string;
}

const DEFAULT_DATE_OPTIONS = { day: 'numeric', month: 'short', year: 'numeric' } as const;

/** Caches by options: constructing an Intl formatter costs far more than using one. */
function memoizeByOptions<Options, Format>(
  createFormat: (options: Options) => Format,
): (options: Options) => Format {
  const formatsByKey = new Map<string, Format>();
  return options => {
    const key = JSON.stringify(options);
    const format = formatsByKey.get(key) ?? createFormat(options);
    formatsByKey.set(key, format);
    return format;
  };
}

export function createFormatters(locale: string, uses24HourClock: boolean): Formatters {
  const getNumberFormat = memoizeByOptions(
    (options: Intl.NumberFormatOptions) => new Intl.NumberFormat(locale, options),
  );
  const getDateFormat = memoizeByOptions(
    (options: Intl.DateTimeFormatOptions) => new Intl.DateTimeFormat(locale, options),
  );
  const timeOptions: Intl.DateTimeFormatOptions = uses24HourClock
    ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
    : { hour: 'numeric', minute: '2-digit', hour12: true };

  return {
    locale,
    decimalSeparator: getNumberFormat({}).format(1.5).charAt(1),
    formatNumber: (value, options = {}) => getNumberFormat(options).format(value),
    formatPercent: percentage =>
      getNumberFormat({ style: 'percent', maximumFractionDigits: 2 }).format(percentage / 100),
    formatMoney: (amount, currency, options) => {
      const digitCount = getCurrencyFractionDigits(currency);
      return getNumberFormat({
        style: 'currency',
        currency,
        minimumFractionDigits: digitCount,
        maximumFractionDigits: digitCount,
        ...options,
      }).format(amount);
    },
    formatDate: (time, options = DEFAULT_DATE_OPTIONS) => getDateFormat(options).format(time),
    formatTime: time => getDateFormat(timeOptions).format(time),
    formatParkTime: time =>
      getDateFormat({ ...timeOptions, timeZone: PARK_TIME_ZONE }).format(time),
    formatCalendarDate: (isoDate, options = DEFAULT_DATE_OPTIONS) =>
      getDateFormat({ ...options, timeZone: 'UTC' }).format(new Date(`${isoDate}T12:00:00Z`)),
    formatTimeOfDay: timeOfDay =>
      getDateFormat({ ...timeOptions, timeZone: 'UTC' }).format(
        new Date(`2000-01-01T${timeOfDay}:00Z`),
      ),
  };
}
