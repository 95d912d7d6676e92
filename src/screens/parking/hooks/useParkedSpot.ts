import { useStore } from 'zustand';
import { useSessionResource } from '../../../context/SessionContext';
import type { ParkedSpotState } from '../../../storage/parkedSpotStore';
import { createParkedSpotStore } from '../../../storage/parkedSpotStore';

/** Returns the saved spot and the functions that change it. */
export function useParkedSpot(): ParkedSpotState {
  return useStore(useSessionResource(createParkedSpotStore));
}
