import type { StoreApi } from 'zustand';
import { useStore } from 'zustand';
import type { Session } from '../../../context/session';
import { useSessionResource } from '../../../context/SessionContext';
import type { ParkedSpotState } from '../../../storage/parkedSpotStore';
import { createParkedSpotStore } from '../../../storage/parkedSpotStore';

function openParkedSpotStore({ records, services }: Session): StoreApi<ParkedSpotState> {
  const store = createParkedSpotStore(records, services.photos);
  void store.getState().loadSpot();
  return store;
}

/** Returns the saved spot and the functions that change it. */
export function useParkedSpot(): ParkedSpotState {
  return useStore(useSessionResource(openParkedSpotStore));
}
