import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactNode } from 'react';
import { memo, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { AccessibilityActionEvent, StyleProp, ViewStyle } from 'react-native';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';
import Animated, { useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';
import type { SortableGridDragEndParams, SortableGridRenderItem } from 'react-native-sortables';
import Sortable, { useItemContext } from 'react-native-sortables';
import { Icon } from '../../components/Icon';
import { useServices } from '../../context/SessionContext';
import { MIN_TOUCH_TARGET, radii, shadows } from '../../theme/tokens';
import { createUseStyles } from '../../theme/useTheme';
import { useBatchedRows } from './useBatchedRows';

const DRAGGED_SCALE = 1.03;

export type MoveHandler = (fromIndex: number, toIndex: number) => void;

export interface SortableListProps<Row> {
  rows: Row[];
  renderRow: SortableGridRenderItem<Row>;
  gap?: number;
  /** The scroll view that follows a row dragged to its edge. */
  scrollRef: AnimatedRef<Animated.ScrollView>;
  onMove: MoveHandler;
}

/** A list whose rows are dragged by their `DragHandle`. */
export function SortableList<Row extends { id: string }>({
  rows,
  renderRow,
  gap = 0,
  scrollRef,
  onMove,
}: SortableListProps<Row>): ReactNode {
  const { device } = useServices();
  const isMotionReduced = useReducedMotion();
  const mountedRows = useBatchedRows(rows);
  const playHaptic = useCallback(() => device.playHaptic('selection'), [device]);
  const endDrag = useCallback(
    ({ fromIndex, toIndex }: SortableGridDragEndParams<Row>) => onMove(fromIndex, toIndex),
    [onMove],
  );
  return (
    <Sortable.Grid
      customHandle
      data={mountedRows}
      renderItem={renderRow}
      rowGap={gap}
      scrollableRef={scrollRef}
      overDrag="vertical"
      dragActivationDelay={0}
      enableActiveItemSnap={false}
      activeItemScale={isMotionReduced ? 1 : DRAGGED_SCALE}
      activeItemShadowOpacity={0}
      inactiveItemOpacity={1}
      itemEntering={null}
      itemExiting={null}
      onDragStart={playHaptic}
      onOrderChange={playHaptic}
      onDragEnd={endDrag}
    />
  );
}

/** The raised, outlined surface behind a row's content while it is dragged. */
export const DragHighlight = memo(function DragHighlightView({
  style,
}: {
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const styles = useStyles();
  const { activationAnimationProgress } = useItemContext();
  const opacityStyle = useAnimatedStyle(() => ({ opacity: activationAnimationProgress.value }));
  return <Animated.View style={[styles.highlight, style, opacityStyle]} />;
});

export interface DragHandleProps {
  /** The name of the row. */
  name: string;
  index: number;
  rowCount: number;
  onMove: MoveHandler;
}

/** The grip of a row. Screen readers get move-up and move-down actions in place of the drag. */
export const DragHandle = memo(function DragHandleView({
  name,
  index,
  rowCount,
  onMove,
}: DragHandleProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const actions = [
    { name: 'moveUp', label: t('planner.reorder.moveUp'), toIndex: index - 1 },
    { name: 'moveDown', label: t('planner.reorder.moveDown'), toIndex: index + 1 },
  ].filter(({ toIndex }) => toIndex >= 0 && toIndex < rowCount);

  function runAction({ nativeEvent }: AccessibilityActionEvent): void {
    const action = actions.find(item => item.name === nativeEvent.actionName);
    if (action) {
      onMove(index, action.toIndex);
      AccessibilityInfo.announceForAccessibility(
        t('planner.reorder.position', { position: action.toIndex + 1, total: rowCount }),
      );
    }
  }

  return (
    <Sortable.Handle>
      <View
        accessible
        role="button"
        aria-label={t('planner.reorder.label', { name })}
        accessibilityActions={actions.map(action => ({ name: action.name, label: action.label }))}
        style={styles.handle}
        onAccessibilityAction={runAction}>
        <Icon icon={GripVertical} color="textSecondary" />
      </View>
    </Sortable.Handle>
  );
});

const useStyles = createUseStyles(({ colors }) => ({
  highlight: {
    ...StyleSheet.absoluteFill,
    pointerEvents: 'none',
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  handle: { width: MIN_TOUCH_TARGET, height: 56, alignItems: 'center', justifyContent: 'center' },
}));
