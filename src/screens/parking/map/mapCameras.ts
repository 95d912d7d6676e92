import type { Coordinates, Ring } from '../../../domain/geometry';
import { getBounds, getDistanceMeters, toRadians } from '../../../domain/geometry';
import type { MapCamera } from '../../../platform/map/map';

/** From the outlets on Vineland Avenue to the Mall at Millenia. */
const CORRIDOR_CAMERA: MapCamera = { center: { lat: 28.437, lng: -81.464 }, zoom: 12.2 };

const MIN_LOCAL_ZOOM = 14;
const NEIGHBORHOOD_ZOOM = 15;
const LOT_ZOOM = 16;

const ORLANDO_AREA_RADIUS_M = 80_000;
const MAX_SHARED_VIEW_DISTANCE_M = 3000;
const EQUATOR_METERS_PER_POINT_AT_ZOOM_0 = 156_543;
/** The side of a square, in points, that stays clear of the controls on the smallest phone. */
const FIT_SIZE = 220;
const ACCURACY_CIRCLE_SIZE = 110;

function isInOrlandoArea(point: Coordinates): boolean {
  return getDistanceMeters(point, CORRIDOR_CAMERA.center) <= ORLANDO_AREA_RADIUS_M;
}

export function getMetersPerPoint({ center, zoom }: MapCamera): number {
  return (EQUATOR_METERS_PER_POINT_AT_ZOOM_0 * Math.cos(toRadians(center.lat))) / 2 ** zoom;
}

/** Returns a camera at which `spanM` metres take `size` points, or `maxZoom` if that is lower. */
function fitCameraToSpan(
  center: Coordinates,
  spanM: number,
  size: number,
  maxZoom = LOT_ZOOM,
): MapCamera {
  const zoom = Math.log2((getMetersPerPoint({ center, zoom: 0 }) * size) / spanM);
  return { center: { lat: center.lat, lng: center.lng }, zoom: Math.min(zoom, maxZoom) };
}

/** Returns a camera that fits `ring` in a square of `size` points. */
export function fitCameraToRing(ring: Ring, size: number, maxZoom?: number): MapCamera {
  const { southWest, northEast } = getBounds(ring);
  const center = {
    lat: (southWest.lat + northEast.lat) / 2,
    lng: (southWest.lng + northEast.lng) / 2,
  };
  const widthM = getDistanceMeters(southWest, { ...southWest, lng: northEast.lng });
  const heightM = getDistanceMeters(southWest, { ...southWest, lat: northEast.lat });
  return fitCameraToSpan(center, Math.max(widthM, heightM), size, maxZoom);
}

/** Shows the spot, with the user when they are close; else the user in Orlando; else the corridor. */
export function getOverviewCamera(spot: Coordinates | null, user: Coordinates | null): MapCamera {
  const isUserVisible =
    user &&
    (spot ? getDistanceMeters(spot, user) <= MAX_SHARED_VIEW_DISTANCE_M : isInOrlandoArea(user));
  const points = [spot, isUserVisible ? user : null].filter(point => point !== null);
  if (points.length === 0) {
    return CORRIDOR_CAMERA;
  }
  return fitCameraToRing(
    points.map(({ lat, lng }) => [lat, lng]),
    FIT_SIZE,
    NEIGHBORHOOD_ZOOM,
  );
}

/** Shows the lot around `position`, or its whole accuracy circle when that is larger. */
export function getCloseUpCamera(position: Coordinates & { accuracyM: number }): MapCamera {
  return fitCameraToSpan(position, 2 * position.accuracyM, ACCURACY_CIRCLE_SIZE);
}

/** Continues from `camera`, zooming in to the lot unless the user has yet to find the place. */
export function getPinCamera({ center, zoom }: MapCamera): MapCamera {
  return { center, zoom: zoom >= MIN_LOCAL_ZOOM ? Math.max(zoom, LOT_ZOOM) : zoom };
}
