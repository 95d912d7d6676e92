import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, SectionList, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { FeedCredit } from '../../components/rides/FeedCredit';
import { Text } from '../../components/Text';
import type { Attraction } from '../../domain/attractions';
import type { BoardRow, BoardSection, WaitFilter } from '../../domain/waitBoard';
import { getBoardSections, summarizeBoard } from '../../domain/waitBoard';
import type { ParkWaits } from '../../domain/waits';
import { useBottomInsets } from '../../hooks/useBottomInsets';
import { useParty } from '../../hooks/useParty';
import { spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { NoticeCard } from '../parks/NoticeCard';
import { WaitFilterRow } from './WaitFilterRow';
import { WaitRow } from './WaitRow';
import { WaitSummaryCard } from './WaitSummaryCard';

export interface WaitBoardProps {
  parkWaits: ParkWaits;
  asOf: string;
  attractionsById: ReadonlyMap<string, Attraction>;
  filter: WaitFilter;
  isRefreshing: boolean;
  onChangeFilter: (filter: WaitFilter) => void;
  onRefresh: () => void;
}

function getRowKey(row: BoardRow): string {
  return row.attractionId;
}

export function WaitBoard({
  parkWaits: { parkId, waits, attribution, isSample },
  asOf,
  attractionsById,
  filter,
  isRefreshing,
  onChangeFilter,
  onRefresh,
}: WaitBoardProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const party = useParty();
  const { tabBar: tabBarInset } = useBottomInsets();
  const rows = useMemo(
    () => waits.map(wait => ({ ...wait, attraction: attractionsById.get(wait.attractionId) })),
    [attractionsById, waits],
  );
  const sections = useMemo(
    () =>
      getBoardSections(rows, filter, party).map(section => ({
        ...section,
        key: section.name,
        data: section.rows,
      })),
    [filter, party, rows],
  );

  return (
    <SectionList<BoardRow, BoardSection>
      sections={sections}
      keyExtractor={getRowKey}
      stickySectionHeadersEnabled={false}
      // The list extends into the screen's bottom padding, so that it scrolls under the tab bar.
      style={{ marginBottom: -tabBarInset }}
      contentContainerStyle={[styles.content, { paddingBottom: tabBarInset }]}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          tintColor={colors.primary}
          colors={[colors.primary]}
          progressBackgroundColor={colors.surface}
          onRefresh={onRefresh}
        />
      }
      ListHeaderComponent={
        <View style={styles.header}>
          <WaitSummaryCard
            parkId={parkId}
            asOf={asOf}
            isSample={isSample}
            summary={summarizeBoard(rows)}
          />
          <WaitFilterRow filter={filter} onChange={onChangeFilter} />
        </View>
      }
      ListEmptyComponent={
        <NoticeCard icon={SearchX} tone="neutral" title={t('waits.noMatches.title')}>
          <Button
            isSmall
            variant="tonal"
            label={t('waits.noMatches.showAll')}
            onPress={() => onChangeFilter('all')}
          />
        </NoticeCard>
      }
      ListFooterComponent={attribution && <FeedCredit attribution={attribution} />}
      ListFooterComponentStyle={styles.footer}
      renderSectionHeader={({ section }) =>
        section.name === 'open' && filter === 'all' ? null : <SectionHeader section={section} />
      }
      renderSectionFooter={() => <View style={styles.sectionGap} />}
      renderItem={({ item, index, section }) => (
        <WaitRow
          parkId={parkId}
          attractionId={item.attractionId}
          name={item.name}
          status={item.status}
          waitMinutes={item.waitMinutes}
          nextShowTime={item.showTimes[0]}
          attraction={item.attraction}
          party={party}
          isFirst={index === 0}
          isLast={index === section.rows.length - 1}
        />
      )}
    />
  );
}

function SectionHeader({ section }: { section: BoardSection }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.sectionHeader}>
      <Text role="heading" variant="titleMedium">
        {t(`waits.sections.${section.name}`)}
      </Text>
      <Text variant="caption" color="textSecondary">
        {t('waits.sections.count', { count: section.rows.length })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen, paddingTop: spacing.xs },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  sectionHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    padding: spacing.xs,
    paddingBottom: 10,
  },
  sectionGap: { height: spacing.md },
  footer: { alignItems: 'center' },
});
