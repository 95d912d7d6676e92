import type { ReactNode } from 'react';
import { memo, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';
import type Animated from 'react-native-reanimated';
import type { SortableGridRenderItem } from 'react-native-sortables';
import type { StopEstimate } from '../../../api/plannerApi';
import { Card } from '../../../components/Card';
import { useServices } from '../../../context/SessionContext';
import type { ParkId } from '../../../domain/parks';
import type { PlanItem, TripDay } from '../../../domain/trip';
import { moveItem, toggleItemDone } from '../../../domain/trip';
import { spacing } from '../../../theme/tokens';
import type { MoveHandler } from '../SortableList';
import { DragHandle, DragHighlight, SortableList } from '../SortableList';
import type { CatalogEntry } from '../useCatalogEntries';
import { KIND_ICONS, useCatalogEntries } from '../useCatalogEntries';
import { TimelineRow } from './TimelineRow';
import { useUpdateDay } from './useUpdateDay';

export interface DayTimelineProps {
  day: TripDay;
  estimatesById: ReadonlyMap<string, StopEstimate>;
  isToday: boolean;
  scrollRef: AnimatedRef<Animated.ScrollView>;
  onEditItem: (item: PlanItem) => void;
}

/** The day's stops, which can be dragged, edited and, today, ticked off. */
export function DayTimeline({
  day,
  estimatesById,
  isToday,
  scrollRef,
  onEditItem,
}: DayTimelineProps): ReactNode {
  const { device } = useServices();
  const { entriesById } = useCatalogEntries(day.parkId);
  const updateDay = useUpdateDay(day.id);
  const { parkId } = day;
  const rowCount = day.items.length;

  const moveRow = useCallback<MoveHandler>(
    (fromIndex, toIndex) => updateDay(current => moveItem(current, fromIndex, toIndex)),
    [updateDay],
  );
  const toggleDone = useCallback(
    (item: PlanItem) => {
      device.playHaptic('selection');
      updateDay(current => toggleItemDone(current, item.id));
    },
    [device, updateDay],
  );
  const renderRow = useCallback<SortableGridRenderItem<PlanItem>>(
    ({ item, index }) => (
      <SortableStop
        item={item}
        parkId={parkId}
        entry={entriesById.get(item.attractionId ?? '')}
        estimate={item.isDone ? undefined : estimatesById.get(item.id)}
        index={index}
        rowCount={rowCount}
        onEdit={onEditItem}
        onMove={moveRow}
        onToggleDone={isToday || item.isDone ? toggleDone : undefined}
      />
    ),
    [parkId, entriesById, estimatesById, rowCount, isToday, onEditItem, moveRow, toggleDone],
  );

  return (
    <Card style={styles.card}>
      <SortableList rows={day.items} renderRow={renderRow} scrollRef={scrollRef} onMove={moveRow} />
    </Card>
  );
}

interface StopProps {
  item: PlanItem;
  parkId: ParkId;
  entry: CatalogEntry | undefined;
  estimate: StopEstimate | undefined;
  index: number;
  rowCount: number;
  onEdit: (item: PlanItem) => void;
  onMove: MoveHandler;
  onToggleDone: ((item: PlanItem) => void) | undefined;
}

function Stop({
  item,
  parkId,
  entry,
  estimate,
  index,
  rowCount,
  onEdit,
  onMove,
  onToggleDone,
}: StopProps): ReactNode {
  return (
    <View style={styles.row}>
      <DragHighlight />
      <TimelineRow
        item={item}
        parkId={parkId}
        icon={entry?.icon ?? KIND_ICONS[item.kind]}
        warning={entry?.warning}
        estimate={estimate}
        isFirst={index === 0}
        isLast={index === rowCount - 1}
        trailing={
          <DragHandle name={item.title} index={index} rowCount={rowCount} onMove={onMove} />
        }
        onPress={onEdit}
        onToggleDone={onToggleDone}
      />
    </View>
  );
}

const SortableStop = memo(Stop);

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingVertical: 6 },
  row: { paddingLeft: spacing.md },
});
