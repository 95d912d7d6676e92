import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useFreshFix } from '../../../hooks/useLocation';
import { usePermission } from '../../../hooks/usePermission';
import { useSaveSpot } from './useSaveSpot';

export interface SaveCallbacks {
  onSaved: () => void;
  onTimeout: () => void;
}

/** Saves a fresh fix as the spot, asking for the permission first. Leaving the screen cancels it. */
export function useSaveCurrentPosition(callbacks: SaveCallbacks): {
  isLocating: boolean;
  saveCurrentPosition: () => Promise<void>;
} {
  const { requestPermission } = usePermission('location');
  const getFreshFix = useFreshFix();
  const saveSpot = useSaveSpot();
  const [isLocating, setIsLocating] = useState(false);
  const attemptRef = useRef<AbortController | null>(null);

  // The wait outlasts several renders, and must end with the latest zones and callbacks.
  const latestRef = useRef({ saveSpot, ...callbacks });
  useEffect(() => {
    latestRef.current = { saveSpot, ...callbacks };
  });

  useFocusEffect(useCallback(() => () => attemptRef.current?.abort(), []));

  async function saveFreshFix(signal: AbortSignal): Promise<void> {
    const fix = await getFreshFix(signal);
    const latest = latestRef.current;
    if (fix) {
      latest.saveSpot(fix, fix.accuracyM);
      latest.onSaved();
    } else if (!signal.aborted) {
      latest.onTimeout();
    }
  }

  async function saveCurrentPosition(): Promise<void> {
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

  return { isLocating, saveCurrentPosition };
}
