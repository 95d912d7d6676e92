import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Timeline } from '../../../api/plannerApi';
import { Text } from '../../../components/Text';
import { Title } from '../../../components/Title';
import { radii, spacing } from '../../../theme/tokens';
import { createUseStyles } from '../../../theme/useTheme';
import { usePlannerFormatters } from '../usePlannerFormatters';

export interface SavingsCardProps {
  before: Timeline;
  /** Null when no order is better. */
  after: Timeline | null;
}

function sumMinutes(timeline: Timeline): number {
  return timeline.waitMinutes + timeline.walkMinutes;
}

function countScheduledStops(timeline: Timeline): number {
  return timeline.stops.filter(stop => stop.status === 'scheduled').length;
}

/** Compares the time in line and on foot of the user's order and the optimized one. */
export function SavingsCard({ before, after }: SavingsCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDuration } = usePlannerFormatters();

  function getHeadline(optimized: Timeline): string {
    const gainedCount = countScheduledStops(optimized) - countScheduledStops(before);
    const savedMinutes = sumMinutes(before) - sumMinutes(optimized);
    if (gainedCount > 0) {
      return t('planner.optimized.fitsMore', { count: gainedCount });
    }
    // An order that gives up a stop or some minutes is only suggested to reach a fixed time.
    return gainedCount === 0 && savedMinutes > 0
      ? t('planner.optimized.saves', { duration: formatDuration(savedMinutes) })
      : t('planner.optimized.keepsFixedTimes');
  }

  const bars = after
    ? [
        {
          label: t('planner.optimized.before'),
          minutes: sumMinutes(before),
          style: styles.beforeBar,
        },
        { label: t('planner.optimized.after'), minutes: sumMinutes(after), style: styles.afterBar },
      ]
    : [];
  const scaleMinutes = Math.max(1, ...bars.map(bar => bar.minutes));

  return (
    <View style={styles.card}>
      <Title variant="headline" color="onBrandSurface" accentColor="highlight">
        {after ? getHeadline(after) : t('planner.alreadyBest')}
      </Title>
      {bars.map(({ label, minutes, style }) => (
        <View key={label} accessible style={styles.barRow}>
          <View style={styles.barLabels}>
            <Text variant="label" color="onBrandSurfaceVariant">
              {label}
            </Text>
            <Text variant="numeric" color="onBrandSurface">
              {formatDuration(minutes)}
            </Text>
          </View>
          <View style={[styles.bar, style, { width: `${(100 * minutes) / scaleMinutes}%` }]} />
        </View>
      ))}
      <Text variant="bodySmall" color="onBrandSurfaceVariant">
        {after
          ? t('planner.optimized.note')
          : t('planner.optimized.bestNote', { duration: formatDuration(sumMinutes(before)) })}
      </Text>
    </View>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  card: {
    gap: 10,
    padding: spacing.screen,
    borderRadius: radii.card,
    backgroundColor: colors.brandSurface,
  },
  barRow: { gap: spacing.xs },
  barLabels: { flexDirection: 'row', justifyContent: 'space-between', alignItems: 'center' },
  bar: { height: 10, borderRadius: radii.pill },
  beforeBar: { backgroundColor: colors.onBrandSurfaceVariant, opacity: 0.45 },
  afterBar: { backgroundColor: colors.brandLabel },
}));
