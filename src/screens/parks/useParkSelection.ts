import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useSessionResource } from '../../context/SessionContext';
import type { ParkId } from '../../domain/parks';
import { useIsInForeground } from '../../hooks/useDeviceState';
import { useFreshFix } from '../../hooks/useLocation';
import { usePermission } from '../../hooks/usePermission';
import type { ParkSelectionState } from '../../storage/parkSelectionStore';
import { createParkSelectionStore, selectParkId } from '../../storage/parkSelectionStore';

const DETECTION_INTERVAL_MS = 60_000;

export function useParkSelection<Value>(select: (state: ParkSelectionState) => Value): Value {
  return useStore(useSessionResource(createParkSelectionStore), select);
}

/** Returns the park that the user chose, or else the one that they are in. */
export function useParkId(): ParkId | null {
  return useParkSelection(selectParkId);
}

export function useIsFollowingLocation(): boolean {
  return useParkSelection(state => state.choice?.isFollowingLocation ?? false);
}

/** Checks the geofences each minute while the screen is visible. It never prompts. */
export function useParkDetection(): void {
  const { applyFix, clearDetection, expireDetection } =
    useSessionResource(createParkSelectionStore).getState();
  const isPermitted = usePermission('location').status === 'granted';
  const isFollowing = useIsFollowingLocation() && isPermitted;
  const isFocused = useIsFocused();
  const isVisible = useIsInForeground() && isFocused;
  const getFreshFix = useFreshFix();

  useEffect(() => {
    if (!isFollowing) {
      clearDetection();
    }
    if (!isFollowing || !isVisible) {
      return undefined;
    }
    const abortController = new AbortController();
    async function detectPark(): Promise<void> {
      const fix = await getFreshFix(abortController.signal);
      // A cancelled wait says nothing about where the user is.
      if (!abortController.signal.aborted) {
        applyFix(fix);
      }
    }
    // A detection from before a long absence expires now, not after the wait for a fix.
    expireDetection();
    void detectPark();
    const timer = setInterval(detectPark, DETECTION_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      abortController.abort();
    };
  }, [applyFix, clearDetection, expireDetection, getFreshFix, isFollowing, isVisible]);
}
