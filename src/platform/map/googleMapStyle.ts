import type { MapStyleElement } from 'react-native-maps';

import type { MapPalette } from './map';

/** Builds a Google Maps style from `palette`. Place names stay; their icons are hidden. */
export function createGoogleMapStyle(palette: MapPalette): MapStyleElement[] {
  return [
    { elementType: 'geometry', stylers: [{ color: palette.land }] },
    { elementType: 'labels.text.fill', stylers: [{ color: palette.label }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: palette.land }] },
    { featureType: 'poi', elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
    { featureType: 'transit', stylers: [{ visibility: 'off' }] },
    // A fill here would cover whole districts along with the buildings in them.
    {
      featureType: 'landscape.man_made',
      elementType: 'geometry.stroke',
      stylers: [{ color: palette.building }],
    },
    { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: palette.park }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: palette.water }] },
    { featureType: 'road', elementType: 'geometry.fill', stylers: [{ color: palette.road }] },
    { featureType: 'road', elementType: 'geometry.stroke', stylers: [{ color: palette.building }] },
    {
      featureType: 'road.highway',
      elementType: 'geometry.fill',
      stylers: [{ color: palette.highway }],
    },
  ];
}
