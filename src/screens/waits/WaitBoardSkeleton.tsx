import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { ListCard } from '../../components/ListCard';
import { Skeleton } from '../../components/Skeleton';
import { radii, spacing } from '../../theme/tokens';

const TITLE_WIDTHS = ['62%', '82%', '54%', '70%', '58%', '78%'] as const;

/** The board's layout while it loads, around the real `filters`. */
export function WaitBoardSkeleton({ filters }: { filters: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.frame}>
      <Card accessible role="progressbar" aria-label={t('common.loading')} style={styles.summary}>
        <Skeleton width={56} height={56} borderRadius={radii.field} />
        <View style={styles.texts}>
          <Skeleton width="55%" height={16} />
          <Skeleton width="42%" height={11} />
        </View>
      </Card>
      {filters}
      <ListCard>
        {TITLE_WIDTHS.map(width => (
          <View key={width} style={styles.row}>
            <View style={styles.texts}>
              <Skeleton width={width} height={15} />
              <Skeleton width="48%" height={11} />
            </View>
            <Skeleton width={70} height={34} />
          </View>
        ))}
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
    overflow: 'hidden',
  },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 10 },
  row: { height: 67, flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1, gap: spacing.sm },
});
