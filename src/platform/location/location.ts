import type { LocationFix } from '../../domain/locationFix';
import type { Unsubscribe } from '../observable';

/** A fix, or `unavailable` when the device reports that it cannot determine one for now. */
export type LocationUpdate = LocationFix | 'unavailable';

export type LocationListener = (update: LocationUpdate) => void;

/** The device's position, in the foreground only. The caller checks the permission first. */
export interface LocationService {
  /**
   * Calls `listener` with the latest update, if there is one, and then with each new one.
   */
  subscribe(listener: LocationListener): Unsubscribe;
}
