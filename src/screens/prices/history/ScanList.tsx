import type { ReactNode } from 'react';
import { memo, useMemo } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import type { DayRecords, ScanRecord } from '../../../domain/scanRecord';
import { groupByDay, sumByCurrency } from '../../../domain/scanRecord';
import { useBottomInsets } from '../../../hooks/useBottomInsets';
import { useFormatters } from '../../../i18n/useFormatters';
import { spacing } from '../../../theme/tokens';
import { useRecentTimes } from '../useRecentTimes';
import { ScanRow } from './ScanRow';
import { TripTotalCard } from './TripTotalCard';

export interface ScanListProps {
  scans: readonly ScanRecord[];
  onPressScan: (scan: ScanRecord) => void;
}

/** The totals above the saved prices, by day. Only the rows near the viewport are rendered. */
export const ScanList = memo(function ScanListView({
  scans,
  onPressScan,
}: ScanListProps): ReactNode {
  const bottomInsets = useBottomInsets();
  const sections = useMemo(
    () =>
      groupByDay(scans).map(data => ({ key: new Date(data[0].createdAt).toDateString(), data })),
    [scans],
  );
  return (
    <SectionList
      sections={sections}
      initialNumToRender={14}
      windowSize={7}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={[styles.content, { paddingBottom: bottomInsets.tabBar }]}
      ListHeaderComponent={<TripTotalCard scans={scans} />}
      renderSectionHeader={({ section }) => <DayHeader dayScans={section.data} />}
      renderItem={({ item, index, section }) => (
        <ScanRow
          scan={item}
          isFirst={index === 0}
          isLast={index === section.data.length - 1}
          onPress={onPressScan}
        />
      )}
    />
  );
});

function DayHeader({ dayScans }: { dayScans: DayRecords }): ReactNode {
  const { formatMoney } = useFormatters();
  const { formatDay } = useRecentTimes();
  return (
    <View style={styles.dayHeader}>
      <Text role="heading" variant="titleMedium">
        {formatDay(new Date(dayScans[0].createdAt))}
      </Text>
      <Text variant="bodySmall" color="textSecondary">
        {sumByCurrency(dayScans)
          .map(({ amount, currency }) => formatMoney(amount, currency))
          .join(' + ')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen, paddingTop: spacing.xs },
  dayHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.screen,
    paddingBottom: 10,
  },
});
