import { createContext, useContext } from 'react';
import type { ParkId } from '../../domain/parks';
import type { ParksSegment } from '../../navigation/routes/parksRoutes';

export interface RideReference {
  parkId: ParkId;
  attractionId: string;
  name: string;
}

/** What a segment can ask of the Parks screen around it. The functions have stable identities. */
export interface ParksActions {
  selectSegment: (segment: ParksSegment) => void;
  openParkPicker: () => void;
  openRide: (ride: RideReference) => void;
}

export const ParksActionsContext = createContext<ParksActions | null>(null);

export function useParksActions(): ParksActions {
  const actions = useContext(ParksActionsContext);
  if (!actions) {
    throw new Error('useParksActions was called outside ParksActionsContext');
  }
  return actions;
}
