import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useFreshFix } from '../../../hooks/useLocation';
import { usePermission } from '../../../hooks/usePermission';
import { useSaveSpot } from './useSaveSpot';

export interface ParkHereCallbacks {
  onSaved: () => void;
  onTimeout: () => void;
}

/** Saves a fresh fix as the spot, asking for the permission first. Leaving the screen cancels it. */
export function useParkHere({ onSaved, onTimeout }: ParkHereCallbacks): {
  isLocating: boolean;
  parkHere: () => Promise<void>;
} {
  const { requestPermission } = usePermission('location');
  const getFreshFix = useFreshFix();
  const saveSpot = useSaveSpot();
  const [isLocating, setIsLocating] = useState(false);
  const attemptRef = useRef<AbortController | null>(null);

  useFocusEffect(useCallback(() => () => attemptRef.current?.abort(), []));

  async function saveFreshFix(signal: AbortSignal): Promise<void> {
    const fix = await getFreshFix(signal);
    if (fix) {
      saveSpot(fix, fix.accuracyM);
      onSaved();
    } else if (!signal.aborted) {
      onTimeout();
    }
  }

  async function parkHere(): Promise<void> {
    if (attemptRef.current) {
      return;
    }
    const attempt = new AbortController();
    attemptRef.current = attempt;
    setIsLocating(true);
    if ((await requestPermission()) === 'granted') {
      await saveFreshFix(attempt.signal);
    }
    attemptRef.current = null;
    setIsLocating(false);
  }

  return { isLocating, parkHere };
}
