import type { LocationFix } from '../../domain/locationFix';
import { isFreshFix } from '../../domain/locationFix';
import type { Clock } from '../clock';
import type { LocationService } from './location';

export const FIX_TIMEOUT_MS = 10_000;

/**
 * Resolves with the first fresh fix, or with null after `FIX_TIMEOUT_MS` or when `signal` aborts.
 * An `unavailable` update does not end the wait, since iOS also sends one while still searching.
 */
export async function waitForFreshFix(
  location: LocationService,
  clock: Clock,
  signal?: AbortSignal,
): Promise<LocationFix | null> {
  if (signal?.aborted) {
    return null;
  }
  let releaseResources: (() => void) | undefined;
  const fix = await new Promise<LocationFix | null>(resolve => {
    const resolveWithoutFix = (): void => resolve(null);
    const timer = setTimeout(resolveWithoutFix, FIX_TIMEOUT_MS);
    signal?.addEventListener('abort', resolveWithoutFix);
    const unsubscribe = location.subscribe(update => {
      if (update !== 'unavailable' && isFreshFix(update, clock.getNow().getTime())) {
        resolve(update);
      }
    });
    releaseResources = () => {
      clearTimeout(timer);
      signal?.removeEventListener('abort', resolveWithoutFix);
      unsubscribe();
    };
  });
  releaseResources?.();
  return fix;
}
