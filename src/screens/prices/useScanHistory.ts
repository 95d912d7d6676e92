import type { StoreApi } from 'zustand';
import { useStore } from 'zustand';
import type { Session } from '../../context/session';
import { useSessionResource } from '../../context/SessionContext';
import type { ScanHistoryState } from '../../storage/scanHistoryStore';
import { createScanHistoryStore } from '../../storage/scanHistoryStore';

function openScanHistory({ records, services }: Session): StoreApi<ScanHistoryState> {
  const store = createScanHistoryStore(records, services.photos);
  void store.getState().loadScans();
  return store;
}

/** Selects from the scan history, which is read from storage on first use. */
export function useScanHistory<Selection>(
  select: (state: ScanHistoryState) => Selection,
): Selection {
  return useStore(useSessionResource(openScanHistory), select);
}
