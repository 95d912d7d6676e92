import { lazy } from 'react';
import { Linking, Platform } from 'react-native';

import type { Coordinates } from '../../domain/geometry';
import type { MapService } from './map';

function getWalkingDirectionsUrl({ lat, lng }: Coordinates): string {
  const destination = `${lat.toFixed(6)}%2C${lng.toFixed(6)}`;
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?daddr=${destination}&dirflg=w`
    : `https://www.google.com/maps/dir/?api=1&destination=${destination}&travelmode=walking`;
}

/** Creates the adapter over react-native-maps, which loads when the first map is shown. */
export function createNativeMap(): MapService {
  return {
    MapView: lazy(async () => ({ default: (await import('./GoogleMapView')).GoogleMapView })),

    async openWalkingDirections(destination) {
      await Linking.openURL(getWalkingDirectionsUrl(destination));
    },
  };
}
