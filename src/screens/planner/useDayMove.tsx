import Pin from 'lucide-react-native/icons/pin';
import type { ReactNode } from 'react';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from '../../components/sheet/ConfirmationSheet';
import { useSessionResource } from '../../context/SessionContext';
import type { DayAssignment, Trip } from '../../domain/trip';
import { assignDates, listMovedFixedDays } from '../../domain/trip';
import { useTripState } from '../../hooks/useTrip';
import { joinCaption } from '../../i18n/joinCaption';
import { useFormatters } from '../../i18n/useFormatters';
import { createTripStore } from '../../storage/tripStore';

export interface DayMove {
  /** The trip as it would be after the move that awaits confirmation. */
  previewTrip: Trip;
  /** Applies planned date changes, after asking if they move a day that has a fixed time. */
  moveDays: (planMove: (trip: Trip) => DayAssignment[]) => void;
  /** The question, which the caller renders. */
  confirmationSheet: ReactNode;
}

export function useDayMove(): DayMove {
  const { t } = useTranslation();
  const { formatTimeOfDay } = useFormatters();
  const store = useSessionResource(createTripStore);
  const trip = useTripState(state => state.trip);
  const updateTrip = useTripState(state => state.updateTrip);
  const [pendingAssignments, setPendingAssignments] = useState<DayAssignment[]>([]);
  const previewTrip = useMemo(
    () => assignDates(trip, pendingAssignments),
    [trip, pendingAssignments],
  );

  // Reading the trip on use keeps this function stable, so that an edit re-renders only its day.
  const moveDays = useCallback<DayMove['moveDays']>(
    planMove => {
      const currentTrip = store.getState().trip;
      const assignments = planMove(currentTrip);
      if (listMovedFixedDays(currentTrip, assignments).length > 0) {
        setPendingAssignments(assignments);
      } else {
        updateTrip(current => assignDates(current, assignments));
      }
    },
    [store, updateTrip],
  );

  const fixedItemLines = listMovedFixedDays(trip, pendingAssignments)
    .flatMap(day => day.items.filter(item => item.isFixedTime))
    .map(item => joinCaption(item.time && formatTimeOfDay(item.time), item.title));
  const confirmationSheet = (
    <ConfirmationSheet
      isOpen={pendingAssignments.length > 0}
      icon={Pin}
      title={t('planner.move.title')}
      message={[t('planner.move.message'), '', ...fixedItemLines].join('\n')}
      confirmLabel={t('planner.move.confirm')}
      onConfirm={() => {
        updateTrip(current => assignDates(current, pendingAssignments));
        setPendingAssignments([]);
      }}
      onCancel={() => setPendingAssignments([])}
    />
  );

  return { previewTrip, moveDays, confirmationSheet };
}
