import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useServices, useSessionResource } from '../context/SessionContext';
import { MINUTE_MS } from '../domain/duration';
import type { Entitlement } from '../domain/entitlement';
import { deriveEntitlement } from '../domain/entitlement';
import { createPurchaseStore } from '../storage/purchaseStore';

/** Bounds the timer, whose delay would overflow 32 bits after 24.8 days. */
const MAX_RECHECK_DELAY_MS = 10 * MINUTE_MS;

/**
 * Returns the entitlement, or null while its record is being read. It re-renders at the moment of
 * expiry and after a resume. Free features never call it.
 */
export function useEntitlement(): Entitlement | null {
  const { clock } = useServices();
  const history = useStore(useSessionResource(createPurchaseStore), state => state.history);
  const [now, setNow] = useState(clock.getNow);
  const entitlement = useMemo(
    () => history && deriveEntitlement(history, now.getTime()),
    [history, now],
  );

  useEffect(() => {
    const updateNow = (): void => setNow(clock.getNow());
    const expiresAt = entitlement?.state === 'active' ? entitlement.expiresAt : Infinity;
    const delayMs = Math.min(expiresAt - clock.getNow().getTime(), MAX_RECHECK_DELAY_MS);
    const timer = setTimeout(updateNow, delayMs);
    const unsubscribe = clock.subscribe(updateNow);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [clock, entitlement]);

  return entitlement;
}
