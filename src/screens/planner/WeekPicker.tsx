import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { addDays } from '../../domain/calendarDate';
import type { TripDay } from '../../domain/trip';
import { useToday } from '../../hooks/useToday';
import { useTripState } from '../../hooks/useTrip';
import { joinCaption } from '../../i18n/joinCaption';
import { useFormatters } from '../../i18n/useFormatters';
import { useParkName } from '../../i18n/useParkName';
import { MIN_TOUCH_TARGET, radii, spacing } from '../../theme/tokens';
import { createUseStyles, useTheme } from '../../theme/useTheme';
import { usePlannerFormatters } from './usePlannerFormatters';

const DAYS_PER_WEEK = 7;
const MIDDLE_INDEX = 3;

export interface WeekPickerProps {
  role: 'radio' | 'checkbox';
  selectedDates: readonly string[];
  /** Whether the date of an existing day can be chosen. By default it cannot. */
  isDaySelectable?: (day: TripDay) => boolean;
  onPressDate: (date: string) => void;
}

/** Seven dates at a time, from today on. A dot in the park's colour marks a date that has a day. */
export function WeekPicker({
  role,
  selectedDates,
  isDaySelectable,
  onPressDate,
}: WeekPickerProps): ReactNode {
  const { t } = useTranslation();
  const getParkName = useParkName();
  const styles = useStyles();
  const { colors, tones } = useTheme();
  const { formatCalendarDate } = useFormatters();
  const { formatLongDate } = usePlannerFormatters();
  const trip = useTripState(state => state.trip);
  const today = useToday();
  const [pageStart, setPageStart] = useState(addDays(selectedDates[0] ?? today, -MIDDLE_INDEX));
  const firstDate = pageStart < today ? today : pageStart;
  // On a narrow phone the row extends into the margins, so that each date stays a full target.
  const spareWidth =
    useWindowDimensions().width - 2 * spacing.screen - DAYS_PER_WEEK * MIN_TOUCH_TARGET;

  function renderDate(date: string): ReactNode {
    const day = trip.find(item => item.date === date);
    const isSelected = selectedDates.includes(date);
    return (
      <Touchable
        key={date}
        role={role}
        aria-label={joinCaption(formatLongDate(date), day && getParkName(day.parkId))}
        aria-checked={isSelected}
        disabled={day !== undefined && !isDaySelectable?.(day)}
        style={styles.target}
        onPress={() => onPressDate(date)}>
        <View style={[styles.cell, isSelected && styles.selected]}>
          <Text
            variant="caption"
            color={isSelected ? 'onPrimary' : 'textSecondary'}
            maxFontSizeMultiplier={1.2}>
            {formatCalendarDate(date, { weekday: 'short' })}
          </Text>
          <Text variant="titleMedium" color={isSelected ? 'onPrimary' : 'textPrimary'}>
            {Number(date.slice(8))}
          </Text>
          <View
            style={[
              styles.dot,
              day && { backgroundColor: isSelected ? colors.onPrimary : tones[day.parkId].text },
            ]}
          />
        </View>
      </Touchable>
    );
  }

  return (
    <View style={styles.picker}>
      <View style={styles.header}>
        <Text role="heading" variant="titleMedium" style={styles.month}>
          {formatCalendarDate(addDays(firstDate, MIDDLE_INDEX), { month: 'long', year: 'numeric' })}
        </Text>
        <IconButton
          icon={ChevronLeft}
          variant="subtle"
          label={t('planner.dates.previousWeek')}
          isDisabled={firstDate === today}
          onPress={() => setPageStart(addDays(firstDate, -DAYS_PER_WEEK))}
        />
        <IconButton
          icon={ChevronRight}
          variant="subtle"
          label={t('planner.dates.nextWeek')}
          onPress={() => setPageStart(addDays(firstDate, DAYS_PER_WEEK))}
        />
      </View>
      <View style={[styles.week, { marginHorizontal: Math.min(spareWidth / 2, 0) }]}>
        {Array.from({ length: DAYS_PER_WEEK }, (_, index) => renderDate(addDays(firstDate, index)))}
      </View>
    </View>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  picker: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  month: { flex: 1 },
  week: { flexDirection: 'row' },
  target: { flex: 1, paddingHorizontal: 2 },
  cell: {
    alignItems: 'center',
    gap: 2,
    paddingTop: 11,
    paddingBottom: 7,
    borderRadius: radii.field,
    backgroundColor: colors.surfaceVariant,
  },
  selected: { backgroundColor: colors.primary },
  dot: { width: 6, height: 6, borderRadius: radii.pill },
}));
