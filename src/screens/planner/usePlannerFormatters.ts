import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { MINUTES_PER_HOUR } from '../../domain/duration';
import type { TripDay } from '../../domain/trip';
import { joinCaption } from '../../i18n/joinCaption';
import { useFormatters } from '../../i18n/useFormatters';
import { useParkName } from '../../i18n/useParkName';

export interface PlannerFormatters {
  /** Formats 85 as "1 h 25 min". */
  formatDuration: (totalMinutes: number) => string;
  /** "Tuesday, March 16" */
  formatLongDate: (date: string) => string;
  /** "Tue, Mar 16" */
  formatShortDate: (date: string) => string;
  /** "Tue, Mar 16 · Magic Kingdom" */
  formatDayCaption: (day: TripDay) => string;
}

export function usePlannerFormatters(): PlannerFormatters {
  const { t } = useTranslation();
  const getParkName = useParkName();
  const { formatCalendarDate } = useFormatters();
  return useMemo(() => {
    const formatShortDate = (date: string): string =>
      formatCalendarDate(date, { weekday: 'short', day: 'numeric', month: 'short' });
    return {
      formatDuration: totalMinutes => {
        const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
        const minutes = totalMinutes % MINUTES_PER_HOUR;
        if (hours === 0) {
          return t('planner.duration.minutes', { minutes });
        }
        return minutes === 0
          ? t('planner.duration.hours', { hours })
          : t('planner.duration.hoursAndMinutes', { hours, minutes });
      },
      formatLongDate: date =>
        formatCalendarDate(date, { weekday: 'long', day: 'numeric', month: 'long' }),
      formatShortDate,
      formatDayCaption: day => joinCaption(formatShortDate(day.date), getParkName(day.parkId)),
    };
  }, [t, formatCalendarDate, getParkName]);
}
