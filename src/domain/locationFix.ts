import { MINUTE_MS } from './duration';
import type { Coordinates } from './geometry';

/** A position reported by the device. */
export interface LocationFix extends Coordinates {
  accuracyM: number;
  /** When the device measured the position, in epoch milliseconds. */
  timestamp: number;
}

const MAX_PRECISE_ACCURACY_M = 100;
const MAX_FIX_AGE_MS = 10_000;

// With the approximate-location permission, the system reports a kilometre-scale position and
// refreshes it only a few times an hour, so waiting for a newer one would always time out.
const MIN_APPROXIMATE_ACCURACY_M = 1000;
const MAX_APPROXIMATE_FIX_AGE_MS = 20 * MINUTE_MS;

/** Whether a position with `accuracyM` needs the user to check the pin. */
export function isImprecise(accuracyM: number): boolean {
  return accuracyM > MAX_PRECISE_ACCURACY_M;
}

/** Whether `fix` describes where the device is at `nowMs`, rather than a cached position. */
export function isFreshFix(fix: LocationFix, nowMs: number): boolean {
  const isApproximate = fix.accuracyM >= MIN_APPROXIMATE_ACCURACY_M;
  return nowMs - fix.timestamp <= (isApproximate ? MAX_APPROXIMATE_FIX_AGE_MS : MAX_FIX_AGE_MS);
}
