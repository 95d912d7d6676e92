import { useStore } from 'zustand';
import { useSessionResource } from '../../context/SessionContext';
import type { ScanHistoryState } from '../../storage/scanHistoryStore';
import { createScanHistoryStore } from '../../storage/scanHistoryStore';

/** Selects from the scan history, which is read from storage on first use. */
export function useScanHistory<Value>(select: (state: ScanHistoryState) => Value): Value {
  return useStore(useSessionResource(createScanHistoryStore), select);
}
