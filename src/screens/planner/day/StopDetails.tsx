import type { ReactNode } from 'react';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { StopEstimate } from '../../../api/plannerApi';
import { Badge } from '../../../components/Badge';
import { getWaitTone } from '../../../components/rides/WaitBadge';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { PlanItem } from '../../../domain/trip';
import { joinCaption } from '../../../i18n/joinCaption';
import { spacing } from '../../../theme/tokens';

/** `status` and `waitMinutes` are undefined for a stop that has no estimate. */
export interface StopDetailsProps extends Partial<Pick<StopEstimate, 'status' | 'waitMinutes'>> {
  item: PlanItem;
  /** The wait in the user's own order, shown beside an optimized one. */
  previousWaitMinutes?: number | null;
  /** Names the party members who are too short for the ride. */
  warning?: string | null;
  onPress?: (item: PlanItem) => void;
}

/** A stop's title, above its expected wait and notes. */
export const StopDetails = memo(function StopDetailsView({
  item,
  status,
  waitMinutes,
  previousWaitMinutes,
  warning,
  onPress,
}: StopDetailsProps): ReactNode {
  const { t } = useTranslation();
  const isScheduled = status === undefined || status === 'scheduled';
  const minutes = isScheduled ? (waitMinutes ?? null) : null;
  const isForecastMissing = status === 'scheduled' && item.kind === 'ride' && minutes === null;
  const hasPreviousWait =
    minutes !== null && typeof previousWaitMinutes === 'number' && previousWaitMinutes !== minutes;
  const caption = joinCaption(
    minutes === null && isScheduled && t(`planner.kinds.${item.kind}`),
    isForecastMissing && t('planner.day.noForecast'),
    hasPreviousWait && t('planner.optimized.was', { minutes: previousWaitMinutes }),
    item.isFixedTime && t('planner.day.fixedTime'),
    item.isDone && t('planner.day.done'),
  );
  const content = (
    <>
      <Text
        variant="titleDense"
        color={item.isDone ? 'textSecondary' : 'textPrimary'}
        style={item.isDone && styles.doneTitle}>
        {item.title}
      </Text>
      <View style={styles.captions}>
        {minutes !== null && (
          <Badge
            tone={getWaitTone(minutes)}
            label={t('planner.day.wait', { minutes })}
            style={styles.badge}
          />
        )}
        {!isScheduled && (
          <Badge
            tone={status === 'closed' ? 'neutral' : 'error'}
            label={t(`planner.statuses.${status}`)}
            style={styles.badge}
          />
        )}
        {caption ? (
          <Text variant="caption" color="textSecondary" style={styles.caption}>
            {caption}
          </Text>
        ) : null}
        {warning && !item.isDone ? (
          <Text variant="caption" tone="warning" style={styles.caption}>
            {warning}
          </Text>
        ) : null}
      </View>
    </>
  );
  return onPress ? (
    <Touchable style={styles.details} onPress={() => onPress(item)}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.details}>
      {content}
    </View>
  );
});

const styles = StyleSheet.create({
  details: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    paddingLeft: 2,
  },
  doneTitle: { textDecorationLine: 'line-through' },
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: 2,
  },
  badge: { minHeight: 22, paddingHorizontal: spacing.sm },
  caption: { maxWidth: '100%' },
});
