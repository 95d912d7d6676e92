import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DayEstimate } from '../../../api/plannerApi';
import { FeedCredit } from '../../../components/rides/FeedCredit';
import { SampleDataBadge } from '../../../components/SampleDataBadge';
import { Text } from '../../../components/Text';
import type { TripDay } from '../../../domain/trip';
import { useFormatters } from '../../../i18n/useFormatters';
import { spacing } from '../../../theme/tokens';
import { usePlannerFormatters } from '../usePlannerFormatters';

export interface EstimateNotesProps {
  day: TripDay;
  estimate: DayEstimate;
}

/** What an estimate rests on: the park's hours, live waits and default figures. */
export function EstimateNotes({ day, estimate }: EstimateNotesProps): ReactNode {
  const { t } = useTranslation();
  const { formatParkTime, formatTimeOfDay } = useFormatters();
  const { formatDuration } = usePlannerFormatters();
  const { hours, waitsAsOf } = estimate;

  const basis = [t('planner.notes.estimates')];
  if (hours) {
    const range = {
      open: formatTimeOfDay(hours.openTime),
      close: formatTimeOfDay(hours.closeTime),
    };
    basis.push(t(hours.isUsual ? 'planner.notes.usualHours' : 'planner.notes.hours', range));
  }
  if (waitsAsOf) {
    basis.push(t('planner.notes.liveWaits', { time: formatParkTime(new Date(waitsAsOf)) }));
  }
  const defaultLines = estimate.unestimatedStops.flatMap(({ id, walkMinutes, durationMinutes }) =>
    day.items
      .filter(item => item.id === id)
      .map(item =>
        t(walkMinutes === null ? 'planner.notes.defaultDuration' : 'planner.notes.defaultWalk', {
          name: item.title,
          duration: formatDuration(durationMinutes),
          walk: formatDuration(walkMinutes ?? 0),
        }),
      ),
  );

  return (
    <View style={styles.notes}>
      <Text variant="bodySmall" color="textSecondary">
        {basis.join('\n')}
      </Text>
      {defaultLines.length > 0 && (
        <View>
          <Text variant="label">{t('planner.notes.unestimated')}</Text>
          <Text variant="bodySmall" color="textSecondary">
            {defaultLines.join('\n')}
          </Text>
        </View>
      )}
      {estimate.isSample && <SampleDataBadge />}
      {estimate.attribution && <FeedCredit attribution={estimate.attribution} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { gap: spacing.sm, paddingHorizontal: spacing.xs },
});
