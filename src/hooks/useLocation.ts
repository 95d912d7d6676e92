import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../context/SessionContext';
import type { LocationFix } from '../domain/locationFix';
import { isFreshFix } from '../domain/locationFix';
import { FIX_TIMEOUT_MS, waitForFreshFix } from '../platform/location/waitForFreshFix';
import { useIsInForeground } from './useDeviceState';
import { usePermission } from './usePermission';

export interface LocationState {
  /** Null until the first fresh fix, and whenever the location is not being watched. */
  fix: LocationFix | null;
  /** The latest fix of this watch, however old. It is only a starting point for a map. */
  lastKnownFix: LocationFix | null;
  /** True when there is no fix and the device reported an error or the wait timed out. */
  isUnavailable: boolean;
}

const INITIAL_STATE: LocationState = { fix: null, lastKnownFix: null, isUnavailable: false };

/**
 * Watches the device's position while the permission is granted, the calling screen is focused and
 * the app is in the foreground. It never prompts for the permission.
 */
export function useLocation(): LocationState {
  const { clock, location } = useServices();
  const isGranted = usePermission('location').status === 'granted';
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const shouldWatch = isGranted && isFocused && isInForeground;
  const [state, setState] = useState(INITIAL_STATE);

  useEffect(() => {
    if (!shouldWatch) {
      return undefined;
    }
    const setUnavailable = (): void =>
      setState(previous => ({ ...previous, fix: null, isUnavailable: true }));
    const timer = setTimeout(setUnavailable, FIX_TIMEOUT_MS);
    const unsubscribe = location.subscribe(update => {
      if (update === 'unavailable') {
        setUnavailable();
      } else if (isFreshFix(update, clock.getNow().getTime())) {
        clearTimeout(timer);
        setState({ fix: update, lastKnownFix: update, isUnavailable: false });
      } else {
        setState(previous => ({ ...previous, lastKnownFix: update }));
      }
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
      setState(INITIAL_STATE);
    };
  }, [clock, location, shouldWatch]);

  return state;
}

/** Returns a function that gets one fresh fix, or null after a timeout or an abort. */
export function useFreshFix(): (signal?: AbortSignal) => Promise<LocationFix | null> {
  const { clock, location } = useServices();
  return useCallback(signal => waitForFreshFix(location, clock, signal), [clock, location]);
}
