import type { Coordinates, Ring } from '../../../src/domain/geometry';
import type { MapCamera } from '../../../src/platform/map/map';

export interface Point {
  x: number;
  y: number;
}

/** Maps world points to the screen: `screen = world × scale + offset`. */
export interface Viewport {
  width: number;
  height: number;
  zoom: number;
  scale: number;
  offset: Point;
}

// World points are Web Mercator pixels at WORLD_ZOOM. They are relative to Orlando, since SVG
// coordinates have single precision.
const WORLD_ZOOM = 16;
const PIXELS_PER_RADIAN = (256 * 2 ** WORLD_ZOOM) / (2 * Math.PI);
const RADIANS_PER_DEGREE = Math.PI / 180;
const ORIGIN: Coordinates = { lat: 28.43, lng: -81.48 };

export const WORLD_UNITS_PER_METER =
  PIXELS_PER_RADIAN / (6_378_137 * Math.cos(ORIGIN.lat * RADIANS_PER_DEGREE));

function getMercatorY(lat: number): number {
  return Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE));
}

export function toWorld({ lat, lng }: Coordinates): Point {
  return {
    x: (lng - ORIGIN.lng) * RADIANS_PER_DEGREE * PIXELS_PER_RADIAN,
    y: (getMercatorY(ORIGIN.lat) - getMercatorY(lat)) * PIXELS_PER_RADIAN,
  };
}

export function toWorldPoints(ring: Ring): Point[] {
  return ring.map(([lat, lng]) => toWorld({ lat, lng }));
}

function toCoordinates({ x, y }: Point): Coordinates {
  const mercatorY = getMercatorY(ORIGIN.lat) - y / PIXELS_PER_RADIAN;
  return {
    lat: Math.atan(Math.sinh(mercatorY)) / RADIANS_PER_DEGREE,
    lng: ORIGIN.lng + x / PIXELS_PER_RADIAN / RADIANS_PER_DEGREE,
  };
}

/** Places the camera's centre at the screen point `focus`. */
export function createViewport(
  { center, zoom }: MapCamera,
  size: { width: number; height: number },
  focus: Point,
): Viewport {
  const scale = 2 ** (zoom - WORLD_ZOOM);
  const { x, y } = toWorld(center);
  return { ...size, zoom, scale, offset: { x: focus.x - x * scale, y: focus.y - y * scale } };
}

export function toScreen({ x, y }: Point, { scale, offset }: Viewport): Point {
  return { x: x * scale + offset.x, y: y * scale + offset.y };
}

/** Returns the camera after the map is dragged by `delta` screen pixels. */
export function panCamera({ center, zoom }: MapCamera, delta: Point): MapCamera {
  const scale = 2 ** (zoom - WORLD_ZOOM);
  const { x, y } = toWorld(center);
  return { center: toCoordinates({ x: x - delta.x / scale, y: y - delta.y / scale }), zoom };
}

export function toSvgPath(points: Point[]): string {
  return `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}
