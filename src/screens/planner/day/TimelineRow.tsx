import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { StopEstimate } from '../../../api/plannerApi';
import { Badge } from '../../../components/Badge';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { getWaitTone } from '../../../components/rides/WaitBadge';
import type { ParkId } from '../../../domain/parks';
import type { PlanItem } from '../../../domain/trip';
import { joinCaption } from '../../../i18n/joinCaption';
import { useFormatters } from '../../../i18n/useFormatters';
import { MIN_TOUCH_TARGET, radii, spacing } from '../../../theme/tokens';
import { createUseStyles, useTheme } from '../../../theme/useTheme';

const NODE_SIZE = 36;

export interface TimelineRowProps {
  item: PlanItem;
  parkId: ParkId;
  icon: LucideIcon;
  estimate?: StopEstimate;
  /** The wait in the user's own order, shown beside an optimized one. */
  previousWaitMinutes?: number | null;
  /** Names the party members who are too short for the ride. */
  warning?: string | null;
  isFirst: boolean;
  isLast: boolean;
  onPress?: () => void;
  /** Makes the icon a checkbox. */
  onToggleDone?: () => void;
  trailing?: ReactNode;
}

/** Puts "AM", "p. m." or "午後" on a line of its own, which keeps the column narrow. */
function breakTimeLabel(label: string): string {
  return label.replace(/\s*(\d+\D\d+)\s*/, '\n$1\n').trim();
}

/** One stop: its time, its icon on the line that joins the stops, and its expected wait. */
export function TimelineRow(props: TimelineRowProps): ReactNode {
  const { item, estimate, isFirst, isLast, onPress, onToggleDone, trailing } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatTimeOfDay } = useFormatters();
  const time = item.isFixedTime || !estimate ? item.time : estimate.time;
  return (
    <View style={styles.row}>
      <Text
        isCentered
        variant="overline"
        maxFontSizeMultiplier={1.2}
        color={item.isDone ? 'textSecondary' : 'textPrimary'}
        style={styles.time}>
        {time ? breakTimeLabel(formatTimeOfDay(time)) : ''}
      </Text>
      <View style={styles.track}>
        <View style={[styles.connector, isFirst && styles.hidden]} />
        {onToggleDone ? (
          <Touchable
            role="checkbox"
            aria-checked={item.isDone}
            aria-label={t('planner.day.markDone', { name: item.title })}
            style={styles.nodeTarget}
            onPress={onToggleDone}>
            <StopNode {...props} />
          </Touchable>
        ) : (
          <StopNode {...props} />
        )}
        <View style={[styles.connector, isLast && styles.hidden]} />
      </View>
      {onPress ? (
        <Touchable style={styles.details} onPress={onPress}>
          <StopDetails {...props} />
        </Touchable>
      ) : (
        <View accessible style={styles.details}>
          <StopDetails {...props} />
        </View>
      )}
      {trailing}
    </View>
  );
}

function StopNode({ item, icon, parkId, onToggleDone }: TimelineRowProps): ReactNode {
  const styles = useStyles();
  const { tones } = useTheme();
  if (item.isDone) {
    return (
      <View style={[styles.node, styles.doneNode]}>
        <Icon icon={Check} color="onPrimary" size={18} strokeWidth={2.6} />
      </View>
    );
  }
  return (
    <View
      style={[
        styles.node,
        item.isFixedTime ? styles.fixedNode : { backgroundColor: tones[parkId].container },
      ]}>
      <Icon
        icon={icon}
        size={18}
        color="onInverseSurface"
        tone={item.isFixedTime ? undefined : parkId}
      />
      {onToggleDone && <View style={styles.emptyMark} />}
    </View>
  );
}

function StopDetails({
  item,
  estimate,
  previousWaitMinutes,
  warning,
}: TimelineRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const status = estimate?.status ?? 'scheduled';
  const minutes = status === 'scheduled' ? (estimate?.waitMinutes ?? null) : null;
  const isForecastMissing =
    estimate && status === 'scheduled' && item.kind === 'ride' && minutes === null;
  const hasPreviousWait =
    minutes !== null && typeof previousWaitMinutes === 'number' && previousWaitMinutes !== minutes;
  const caption = joinCaption(
    minutes === null && status === 'scheduled' && t(`planner.kinds.${item.kind}`),
    isForecastMissing && t('planner.day.noForecast'),
    hasPreviousWait && t('planner.optimized.was', { minutes: previousWaitMinutes }),
    item.isFixedTime && t('planner.day.fixedTime'),
    item.isDone && t('planner.day.done'),
  );
  return (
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
        {status !== 'scheduled' && (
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
}

const useStyles = createUseStyles(({ colors }) => ({
  row: { minHeight: 71, flexDirection: 'row', alignItems: 'center' },
  time: { minWidth: 42, letterSpacing: 0 },
  track: { width: MIN_TOUCH_TARGET + spacing.sm, alignSelf: 'stretch', alignItems: 'center' },
  connector: { flex: 1, width: 2, backgroundColor: colors.border },
  hidden: { opacity: 0 },
  nodeTarget: { padding: (MIN_TOUCH_TARGET - NODE_SIZE) / 2 },
  node: {
    width: NODE_SIZE,
    height: NODE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  fixedNode: { backgroundColor: colors.inverseSurface },
  doneNode: { backgroundColor: colors.primary },
  emptyMark: {
    position: 'absolute',
    right: -3,
    bottom: -3,
    width: 15,
    height: 15,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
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
}));
