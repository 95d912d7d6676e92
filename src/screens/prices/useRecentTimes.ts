import { useTranslation } from 'react-i18next';
import { getStartOfDay } from '../../domain/calendarDate';
import { DAY_MS } from '../../domain/duration';
import { useNow } from '../../hooks/useNow';
import { useFormatters } from '../../i18n/useFormatters';

export interface RecentTimes {
  /** "Today", "Yesterday", or "Sunday, March 14" */
  formatDay: (time: Date) => string;
  /** "09:00", "yesterday, 18:40", or "Mar 14, 18:40" */
  formatRecentTime: (time: Date) => string;
}

function countDaysBetween(earlier: Date, later: Date): number {
  // Rounding absorbs the 23- and 25-hour days of daylight saving time.
  return Math.round((getStartOfDay(later) - getStartOfDay(earlier)) / DAY_MS);
}

/** Formats past times relative to today, in the phone's time zone. */
export function useRecentTimes(): RecentTimes {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const now = useNow();
  const getYearFormat = (time: Date): 'numeric' | undefined =>
    time.getFullYear() === now.getFullYear() ? undefined : 'numeric';

  return {
    formatDay: time => {
      switch (countDaysBetween(time, now)) {
        case 0:
          return t('prices.history.today');
        case 1:
          return t('prices.history.yesterday');
        default:
          return formatDate(time, {
            weekday: 'long',
            day: 'numeric',
            month: 'long',
            year: getYearFormat(time),
          });
      }
    },
    formatRecentTime: time => {
      switch (countDaysBetween(time, now)) {
        case 0:
          return formatTime(time);
        case 1:
          return t('prices.rate.yesterdayTime', { time: formatTime(time) });
        default:
          return `${formatDate(time, { day: 'numeric', month: 'short', year: getYearFormat(time) })}, ${formatTime(time)}`;
      }
    },
  };
}
