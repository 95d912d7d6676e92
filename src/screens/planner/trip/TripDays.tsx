import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import type { SortableGridRenderItem } from 'react-native-sortables';
import type { DayOrder } from '../../../api/plannerApi';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { useApis } from '../../../context/SessionContext';
import type { TripDay } from '../../../domain/trip';
import { assignDates, hasFixedTime, planDayMove } from '../../../domain/trip';
import { useToday } from '../../../hooks/useToday';
import { useTripState } from '../../../hooks/useTrip';
import { joinCaption } from '../../../i18n/joinCaption';
import { useFormatters } from '../../../i18n/useFormatters';
import { spacing } from '../../../theme/tokens';
import type { MoveHandler } from '../SortableList';
import { SortableList } from '../SortableList';
import { useDayMove } from '../useDayMove';
import { useSuggestionRequest } from '../useSuggestionRequest';
import { DayOrderSheet } from './DayOrderSheet';
import { DayRow } from './DayRow';

export interface TripDaysProps {
  onAddDay: () => void;
}

/** The days of a trip that has at least one. */
export function TripDays({ onAddDay }: TripDaysProps): ReactNode {
  const { t } = useTranslation();
  const { formatCalendarDate } = useFormatters();
  const { assistant } = useApis();
  const today = useToday();
  const trip = useTripState(state => state.trip);
  const updateTrip = useTripState(state => state.updateTrip);
  const { previewTrip, moveDays, confirmationSheet } = useDayMove();
  const { isPending, startRequest } = useSuggestionRequest(trip);
  const [dayOrder, setDayOrder] = useState<DayOrder | null>(null);
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const rows = useMemo(() => [...previewTrip], [previewTrip]);

  const moveDay = useCallback<MoveHandler>(
    (fromIndex, toIndex) => moveDays(current => planDayMove(current, fromIndex, toIndex)),
    [moveDays],
  );
  const renderRow = useCallback<SortableGridRenderItem<TripDay>>(
    ({ item, index }) => (
      <DayRow
        day={item}
        isToday={item.date === today}
        index={index}
        rowCount={rows.length}
        onMove={moveDay}
      />
    ),
    [today, rows.length, moveDay],
  );

  function requestDayOrder(): void {
    const days = trip.map(day => ({
      id: day.id,
      date: day.date,
      parkId: day.parkId,
      hasFixedTime: hasFixedTime(day),
    }));
    startRequest(signal => assistant.suggestDayOrder({ days }, signal), setDayOrder);
  }

  const dateRange = trip
    .filter((_, index) => index === 0 || index === trip.length - 1)
    .map(day => formatCalendarDate(day.date, { day: 'numeric', month: 'short' }))
    .join('–');

  return (
    <View style={styles.root}>
      <Animated.ScrollView ref={scrollRef} contentContainerStyle={styles.content}>
        <View style={styles.header}>
          <View style={styles.texts}>
            <Text role="heading" variant="titleMedium">
              {t('planner.trip.title')}
            </Text>
            <Text variant="caption" color="textSecondary">
              {joinCaption(dateRange, t('planner.trip.dayCount', { count: trip.length }))}
            </Text>
          </View>
          <Button
            isSmall
            variant="outlined"
            icon={Plus}
            label={t('planner.trip.addDay')}
            onPress={onAddDay}
          />
        </View>
        <SortableList
          rows={rows}
          renderRow={renderRow}
          gap={spacing.sm}
          scrollRef={scrollRef}
          onMove={moveDay}
        />
      </Animated.ScrollView>
      <Button
        variant="inverse"
        icon={Sparkles}
        label={t('planner.trip.planAcrossParks')}
        isLoading={isPending}
        style={styles.action}
        onPress={requestDayOrder}
      />
      {confirmationSheet}
      <DayOrderSheet
        dayOrder={dayOrder}
        days={trip}
        onAccept={({ days }) => updateTrip(current => assignDates(current, days))}
        onClose={() => setDayOrder(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1, gap: 2, paddingLeft: spacing.xs },
  action: { marginHorizontal: spacing.screen, marginTop: spacing.sm },
});
