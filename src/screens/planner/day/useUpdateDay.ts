import { useCallback } from 'react';
import type { TripDay } from '../../../domain/trip';
import { updateDay } from '../../../domain/trip';
import { useTripState } from '../../../hooks/useTrip';

/** Returns a stable function that changes the stored day `dayId`. */
export function useUpdateDay(dayId: string): (update: (day: TripDay) => TripDay) => void {
  const updateTrip = useTripState(state => state.updateTrip);
  return useCallback(
    update => updateTrip(trip => updateDay(trip, dayId, update)),
    [updateTrip, dayId],
  );
}
