import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { StopEstimate } from '../../../api/plannerApi';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { ParkId } from '../../../domain/parks';
import type { PlanItem } from '../../../domain/trip';
import { useFormatters } from '../../../i18n/useFormatters';
import { MIN_TOUCH_TARGET, radii, spacing } from '../../../theme/tokens';
import { createUseStyles, useTheme } from '../../../theme/useTheme';
import type { StopDetailsProps } from './StopDetails';
import { StopDetails } from './StopDetails';

const NODE_SIZE = 36;

export interface TimelineRowProps extends Omit<StopDetailsProps, 'status' | 'waitMinutes'> {
  parkId: ParkId;
  icon: LucideIcon;
  estimate?: StopEstimate;
  isFirst: boolean;
  isLast: boolean;
  /** Makes the icon a checkbox. */
  onToggleDone?: (item: PlanItem) => void;
  trailing?: ReactNode;
}

/** Puts "AM", "p. m." or "午後" on a line of its own, which keeps the column narrow. */
function breakTimeLabel(label: string): string {
  return label.replace(/\s*(\d+\D\d+)\s*/, '\n$1\n').trim();
}

/**
 * One stop: its time, its icon on the line that joins the stops, and its expected wait. A tick
 * shifts the time of every later stop, so the parts that do not show the time are memoized.
 */
export function TimelineRow({
  item,
  estimate,
  previousWaitMinutes,
  warning,
  onPress,
  trailing,
  ...trackProps
}: TimelineRowProps): ReactNode {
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
      <StopTrack item={item} {...trackProps} />
      <StopDetails
        item={item}
        status={estimate?.status}
        waitMinutes={estimate?.waitMinutes}
        previousWaitMinutes={previousWaitMinutes}
        warning={warning}
        onPress={onPress}
      />
      {trailing}
    </View>
  );
}

type StopTrackProps = Pick<
  TimelineRowProps,
  'item' | 'parkId' | 'icon' | 'isFirst' | 'isLast' | 'onToggleDone'
>;

const StopTrack = memo(function StopTrackView(props: StopTrackProps): ReactNode {
  const { item, isFirst, isLast, onToggleDone } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.track}>
      <View style={[styles.connector, isFirst && styles.hidden]} />
      {onToggleDone ? (
        <Touchable
          role="checkbox"
          aria-checked={item.isDone}
          aria-label={t('planner.day.markDone', { name: item.title })}
          style={styles.nodeTarget}
          onPress={() => onToggleDone(item)}>
          <StopNode {...props} />
        </Touchable>
      ) : (
        <StopNode {...props} />
      )}
      <View style={[styles.connector, isLast && styles.hidden]} />
    </View>
  );
});

function StopNode({ item, icon, parkId, onToggleDone }: StopTrackProps): ReactNode {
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
}));
