import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useSessionResource } from '../context/SessionContext';
import type { ParkId } from '../domain/parks';
import type { PlanItem, TripDay } from '../domain/trip';
import { listRemainingItems } from '../domain/trip';
import type { TripState } from '../storage/tripStore';
import { createTripStore } from '../storage/tripStore';
import { useToday } from './useToday';

/** Returns a part of the stored trip's state, and re-renders only when that part changes. */
export function useTripState<Value>(select: (state: TripState) => Value): Value {
  return useStore(useSessionResource(createTripStore), select);
}

export function useTripDay(dayId: string): TripDay | undefined {
  return useTripState(state => state.trip.find(day => day.id === dayId));
}

/** Returns the stops of today's plan that are not ticked off, if that plan is for `parkId`. */
export function useRemainingStops(parkId: ParkId | null): PlanItem[] {
  const today = useToday();
  const day = useTripState(state => state.trip.find(({ date }) => date === today));
  return useMemo(() => (day?.parkId === parkId ? listRemainingItems(day) : []), [day, parkId]);
}
