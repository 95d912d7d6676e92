import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DayEstimate } from '../../../api/plannerApi';
import { ParkEmblem } from '../../../components/artwork/ParkEmblem';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import type { TripDay } from '../../../domain/trip';
import { ITEM_KINDS } from '../../../domain/trip';
import { joinCaption } from '../../../i18n/joinCaption';
import { useParkName } from '../../../i18n/useParkName';
import { spacing } from '../../../theme/tokens';
import { usePlannerFormatters } from '../usePlannerFormatters';

const ROUNDING_MINUTES = 5;

export interface DaySummaryProps {
  day: TripDay;
  estimate: DayEstimate | undefined;
}

export function DaySummary({ day, estimate }: DaySummaryProps): ReactNode {
  const { t } = useTranslation();
  const getParkName = useParkName();
  const { formatDuration } = usePlannerFormatters();
  const { items, parkId } = day;
  const doneCount = items.filter(item => item.isDone).length;
  const kindCounts = ITEM_KINDS.map(kind => {
    const count = items.filter(item => item.kind === kind).length;
    return count > 0 && t(`planner.kindCounts.${kind}`, { count });
  });
  const waitMinutes =
    Math.round((estimate?.timeline.waitMinutes ?? 0) / ROUNDING_MINUTES) * ROUNDING_MINUTES;
  return (
    <Card tone={parkId} style={styles.card}>
      <ParkEmblem parkId={parkId} size={72} />
      <View style={styles.texts}>
        <Text variant="titleMedium">{getParkName(parkId)}</Text>
        <Text variant="caption" tone={parkId}>
          {doneCount > 0
            ? t('planner.day.progress', { done: doneCount, total: items.length })
            : joinCaption(...kindCounts)}
        </Text>
        {waitMinutes > 0 && (
          <View style={styles.waitRow}>
            <Icon icon={Hourglass} tone={parkId} size={16} />
            <Text variant="label" tone={parkId} style={styles.waitText}>
              {t('planner.day.timeInLine', { duration: formatDuration(waitMinutes) })}
            </Text>
          </View>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 14, padding: spacing.md },
  texts: { flex: 1, gap: spacing.xs },
  waitRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  waitText: { flex: 1 },
});
