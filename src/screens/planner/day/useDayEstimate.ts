import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { DayEstimate, DayPlanRequest, StopEstimate } from '../../../api/plannerApi';
import { useApis } from '../../../context/SessionContext';
import { MINUTE_MS } from '../../../domain/duration';
import type { TripDay } from '../../../domain/trip';
import { listRemainingItems } from '../../../domain/trip';
import { useIsOnline } from '../../../hooks/useDeviceState';

const TODAY_REFRESH_INTERVAL_MS = 2 * MINUTE_MS;

/** Describes the stops that remain. Titles stay on the phone. */
export function createDayPlanRequest(day: TripDay): DayPlanRequest {
  return {
    parkId: day.parkId,
    date: day.date,
    stops: listRemainingItems(day).map(({ id, kind, attractionId, time, isFixedTime }) => ({
      id,
      kind,
      attractionId,
      time,
      isFixedTime,
    })),
    originAttractionId: day.items.filter(item => item.isDone && item.attractionId).at(-1)
      ?.attractionId,
  };
}

export interface DayEstimateState {
  estimate: DayEstimate | undefined;
  estimatesById: ReadonlyMap<string, StopEstimate>;
  /** Why there is no estimate, if one is not on its way. */
  problem: 'offline' | 'failed' | null;
  retryEstimate: () => void;
}

/** Returns the expected times and waits of the day's current order. */
export function useDayEstimate(day: TripDay, isToday: boolean): DayEstimateState {
  const { planner } = useApis();
  const isOnline = useIsOnline();
  const request = createDayPlanRequest(day);
  const isEnabled = isOnline && request.stops.length > 0;
  const {
    data: estimate,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['dayEstimate', request],
    queryFn: ({ signal }) => planner.estimateDay(request, signal),
    enabled: isEnabled,
    // The figures of the previous order stand in only while a request is about to replace them.
    placeholderData: isEnabled ? keepPreviousData : undefined,
    refetchInterval: isToday && TODAY_REFRESH_INTERVAL_MS,
  });
  const estimatesById = useMemo(
    () => new Map(estimate?.timeline.stops.map(stop => [stop.id, stop])),
    [estimate],
  );

  let problem: DayEstimateState['problem'] = null;
  if (!isOnline) {
    problem = 'offline';
  } else if (isError && !estimate) {
    problem = 'failed';
  }
  return { estimate, estimatesById, problem, retryEstimate: () => void refetch() };
}
