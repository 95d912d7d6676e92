import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';

/** A WGS 84 position in degrees. */
export interface Coordinates {
  lat: number;
  lng: number;
}

/** The `[lat, lng]` vertices of a ring, in either winding, open or closed. */
export type Ring = readonly (readonly [lat: number, lng: number])[];

const EARTH_RADIUS_M = 6_371_008.8;

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the great-circle distance, by the haversine formula. */
export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns the south-west and north-east corners of the box around `ring`. */
export function getBounds(ring: Ring): { southWest: Coordinates; northEast: Coordinates } {
  const southWest = { lat: Infinity, lng: Infinity };
  const northEast = { lat: -Infinity, lng: -Infinity };
  for (const [lat, lng] of ring) {
    southWest.lat = Math.min(southWest.lat, lat);
    southWest.lng = Math.min(southWest.lng, lng);
    northEast.lat = Math.max(northEast.lat, lat);
    northEast.lng = Math.max(northEast.lng, lng);
  }
  return { southWest, northEast };
}

/** Returns the point on the boundary of `ring` nearest to `point`, on a locally flat Earth. */
export function findNearestBoundaryPoint(point: Coordinates, ring: Ring): Coordinates {
  const longitudeScale = Math.cos(toRadians(point.lat));
  let nearest = { point, distance: Infinity };
  ring.forEach(([startLat, startLng], index) => {
    const [endLat, endLng] = ring[(index + 1) % ring.length] ?? [startLat, startLng];
    const start = { x: (startLng - point.lng) * longitudeScale, y: startLat - point.lat };
    const edge = { x: (endLng - startLng) * longitudeScale, y: endLat - startLat };
    // The closing edge of a closed ring has no length.
    const projection = -(start.x * edge.x + start.y * edge.y) / (edge.x ** 2 + edge.y ** 2) || 0;
    const fraction = Math.min(1, Math.max(0, projection));
    const distance = Math.hypot(start.x + fraction * edge.x, start.y + fraction * edge.y);
    if (distance < nearest.distance) {
      const lat = startLat + fraction * (endLat - startLat);
      nearest = { point: { lat, lng: startLng + fraction * (endLng - startLng) }, distance };
    }
  });
  return nearest.point;
}

/** Returns `ring` with its first vertex repeated at the end. */
export function closeRing(ring: Ring): Ring {
  return [...ring, ...ring.slice(0, 1)];
}

/**
 * Prepares a polygon for repeated point-in-polygon checks. A point on the boundary is inside.
 */
export function createPolygonPredicate(
  outline: Ring,
  holes: readonly Ring[] = [],
): (point: Coordinates) => boolean {
  const { southWest, northEast } = getBounds(outline);
  const polygon: Parameters<typeof booleanPointInPolygon>[1] = {
    type: 'Polygon',
    coordinates: [outline, ...holes].map(ring => closeRing(ring).map(([lat, lng]) => [lng, lat])),
    bbox: [southWest.lng, southWest.lat, northEast.lng, northEast.lat],
  };
  return ({ lat, lng }) => booleanPointInPolygon([lng, lat], polygon);
}

/** Checks one point against `outline`. A point on the boundary is inside. */
export function isPointInPolygon(point: Coordinates, outline: Ring): boolean {
  return createPolygonPredicate(outline)(point);
}
