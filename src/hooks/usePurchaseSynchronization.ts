import { useEffect } from 'react';
import { useServices, useSessionResource } from '../context/SessionContext';
import { createPurchaseStore } from '../storage/purchaseStore';
import { useIsInForeground } from './useDeviceState';

/** Reads the store's purchases at launch, on resume and on a store event. Mount it once. */
export function usePurchaseSynchronization(): void {
  const { passStore } = useServices();
  const purchaseStore = useSessionResource(createPurchaseStore);
  const isInForeground = useIsInForeground();

  useEffect(() => {
    if (!isInForeground) {
      return undefined;
    }
    const synchronize = (): void => {
      // An unreachable store leaves the stored history in force until the next attempt.
      purchaseStore
        .getState()
        .synchronize()
        .catch(() => undefined);
    };
    synchronize();
    return passStore.subscribe(synchronize);
  }, [isInForeground, passStore, purchaseStore]);
}
