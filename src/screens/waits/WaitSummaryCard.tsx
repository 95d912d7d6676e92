import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ParkEmblem } from '../../components/artwork/ParkEmblem';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import type { ParkId } from '../../domain/parks';
import type { BoardSummary } from '../../domain/waitBoard';
import { useIsOnline } from '../../hooks/useDeviceState';
import { useFormatters } from '../../i18n/useFormatters';
import { radii, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

export interface WaitSummaryCardProps {
  parkId: ParkId;
  asOf: string;
  isSample: boolean;
  summary: BoardSummary;
}

export function WaitSummaryCard({
  parkId,
  asOf,
  isSample,
  summary,
}: WaitSummaryCardProps): ReactNode {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const { formatParkTime } = useFormatters();
  const isOnline = useIsOnline();
  const onlineLabel = t(isSample ? 'common.sampleData' : 'waits.live');
  const counts = [
    t('waits.summary.open', { count: summary.openCount }),
    t('waits.summary.closed', { count: summary.closedCount }),
  ];

  return (
    <Card accessible tone={parkId} style={styles.card}>
      <ParkEmblem parkId={parkId} size={56} />
      <View style={styles.texts}>
        <View style={styles.line}>
          <Text variant="titleMedium">
            {summary.averageMinutes === null
              ? t('waits.summary.noWaits')
              : t('waits.summary.average', { minutes: summary.averageMinutes })}
          </Text>
          <View style={styles.status}>
            {isOnline && <View style={[styles.dot, { backgroundColor: tones[parkId].text }]} />}
            <Text variant="label" tone={parkId}>
              {isOnline || isSample ? onlineLabel : t('waits.notUpdating')}
            </Text>
          </View>
        </View>
        <View style={styles.line}>
          <Text variant="caption" tone={parkId}>
            {counts.join(' · ')}
          </Text>
          <Text variant="caption" tone={parkId}>
            {t('waits.asOf', { time: formatParkTime(new Date(asOf)) })}
          </Text>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 10,
    paddingRight: 14,
  },
  texts: { flex: 1, gap: 3 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  status: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 8, height: 8, borderRadius: radii.pill },
});
