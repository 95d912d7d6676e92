import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import type { Session } from '../context/session';
import { useSession } from '../context/SessionContext';
import type { ParkId } from '../domain/parks';
import type { ParkWaits, WaitSnapshot } from '../domain/waits';
import { getCurrentWaits, updateSnapshot } from '../domain/waits';
import { useIsInForeground, useIsOnline } from './useDeviceState';
import { useNow } from './useNow';

/** Each socket message restarts this interval, so polling runs only while the socket is silent. */
const POLL_INTERVAL_MS = 75_000;
const REUSE_DURATION_MS = 30_000;
const EXPIRY_CHECK_INTERVAL_MS = 10_000;

export interface Waits {
  /** Null before the first response. `asOf` is null when there are no live waits. */
  parkWaits: ParkWaits | null;
  isLoading: boolean;
  /** Resolves with whether the request succeeded. */
  refreshWaits: () => Promise<boolean>;
}

function getQueryKey(parkId: ParkId): string[] {
  return ['waits', parkId];
}

function createSnapshot({ queryClient, services }: Session, parkWaits: ParkWaits): WaitSnapshot {
  const previous = queryClient.getQueryData<WaitSnapshot>(getQueryKey(parkWaits.parkId));
  return updateSnapshot(previous, parkWaits, services.clock.getNow().getTime());
}

function useIsVisibleAndOnline(): boolean {
  const conditions = [useIsFocused(), useIsInForeground(), useIsOnline()];
  return conditions.every(Boolean);
}

/** Returns a park's waits by polling. Waits that age past 15 minutes are withheld. */
export function useWaits(parkId: ParkId): Waits {
  const session = useSession();
  const isOnline = useIsOnline();
  const nowMs = useNow(EXPIRY_CHECK_INTERVAL_MS).getTime();
  const { data, errorUpdateCount, refetch } = useQuery({
    queryKey: getQueryKey(parkId),
    queryFn: async ({ signal }) =>
      createSnapshot(session, await session.apis.waits.getWaits(parkId, signal)),
    enabled: useIsVisibleAndOnline(),
    refetchInterval: POLL_INTERVAL_MS,
    staleTime: REUSE_DURATION_MS,
  });
  const parkWaits = useMemo(() => (data ? getCurrentWaits(data, nowMs) : null), [data, nowMs]);
  return {
    parkWaits,
    isLoading: isOnline && !data && errorUpdateCount === 0,
    refreshWaits: async () => (await refetch()).isSuccess,
  };
}

/** As `useWaits`, with a WebSocket that is open only while the screen is visible and online. */
export function useLiveWaits(parkId: ParkId): Waits {
  const session = useSession();
  const isEnabled = useIsVisibleAndOnline();

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    return session.apis.waits.subscribeToWaits(parkId, parkWaits => {
      session.queryClient.setQueryData(getQueryKey(parkId), createSnapshot(session, parkWaits));
    });
  }, [isEnabled, parkId, session]);

  return useWaits(parkId);
}
