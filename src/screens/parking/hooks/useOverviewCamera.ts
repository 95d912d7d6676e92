import { useState } from 'react';
import type { Coordinates } from '../../../domain/geometry';
import type { MapCamera } from '../../../platform/map/map';
import { getOverviewCamera } from '../map/mapCameras';

/**
 * Returns the main map's camera and its setter. The camera moves by itself only when the spot
 * changes or the position becomes known, so that later fixes leave the user's panning alone.
 */
export function useOverviewCamera(
  spot: Coordinates | null,
  user: Coordinates | null,
): [MapCamera, (camera: MapCamera) => void] {
  const spotKey = spot && `${spot.lat},${spot.lng}`;
  const hasUser = user !== null;
  const [camera, setCamera] = useState(() => getOverviewCamera(spot, user));
  const [previous, setPrevious] = useState({ spotKey, hasUser });

  if (previous.spotKey !== spotKey || previous.hasUser !== hasUser) {
    setPrevious({ spotKey, hasUser });
    if (previous.spotKey !== spotKey || hasUser) {
      setCamera(getOverviewCamera(spot, user));
    }
  }
  return [camera, setCamera];
}
