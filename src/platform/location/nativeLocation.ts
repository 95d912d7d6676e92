import type { NativeEventSubscription } from 'react-native';
import { AppState } from 'react-native';
import type { GeoPosition, GeoWatchOptions } from 'react-native-geolocation-service';
import Geolocation from 'react-native-geolocation-service';

import type { LocationListener, LocationService, LocationUpdate } from './location';

const WATCH_OPTIONS: GeoWatchOptions = {
  enableHighAccuracy: true,
  // The default of 100 m would deliver no fresh fix to a driver who has stopped.
  distanceFilter: 0,
  interval: 2000,
  fastestInterval: 1000,
  // Android's location dialog pauses the activity, which would restart the watch and reopen it.
  showLocationDialog: false,
  forceRequestLocation: true,
};

/**
 * Creates the adapter over react-native-geolocation-service. All subscribers share one native
 * watch, which runs only while there is a subscriber and the app is in the foreground.
 */
export function createNativeLocation(): LocationService {
  const listeners = new Set<LocationListener>();
  let appStateSubscription: NativeEventSubscription | null = null;
  let watchId: number | null = null;
  let latestUpdate: LocationUpdate | null = null;

  function publishUpdate(update: LocationUpdate): void {
    latestUpdate = update;
    listeners.forEach(listener => listener(update));
  }

  function publishPosition({ coords, timestamp }: GeoPosition): void {
    // Core Location marks invalid coordinates with a negative accuracy.
    if (coords.accuracy >= 0) {
      const { latitude: lat, longitude: lng, accuracy: accuracyM } = coords;
      publishUpdate({ lat, lng, accuracyM, timestamp });
    }
  }

  function updateWatch(): void {
    const shouldWatch = listeners.size > 0 && AppState.currentState !== 'background';
    if (shouldWatch && watchId === null) {
      const publishError = (): void => publishUpdate('unavailable');
      watchId = Geolocation.watchPosition(publishPosition, publishError, WATCH_OPTIONS);
    } else if (!shouldWatch && watchId !== null) {
      Geolocation.clearWatch(watchId);
      watchId = null;
      latestUpdate = null;
    }
  }

  return {
    subscribe(listener) {
      listeners.add(listener);
      appStateSubscription ??= AppState.addEventListener('change', updateWatch);
      updateWatch();
      if (latestUpdate !== null) {
        listener(latestUpdate);
      }

      return () => {
        listeners.delete(listener);
        updateWatch();
        if (listeners.size === 0) {
          appStateSubscription?.remove();
          appStateSubscription = null;
        }
      };
    },
  };
}
