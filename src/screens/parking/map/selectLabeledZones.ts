import type { Coordinates } from '../../../domain/geometry';
import { getDistanceMeters } from '../../../domain/geometry';
import type { RiskZone } from '../../../domain/riskZones';
import type { MapCamera } from '../../../platform/map/map';
import { getMetersPerPoint } from './mapCameras';

/** Each label is a native view, so a long zone list cannot have one for every zone. */
const MAX_LABEL_COUNT = 12;
/** The least distance between the centres of two markers, in points. */
const MIN_MARKER_SPACING = 48;

export function getLabelPosition({ labelPoint: [lat, lng] }: RiskZone): Coordinates {
  return { lat, lng };
}

/** Returns `zones` from the nearest to `origin` to the farthest. */
export function sortZonesByDistance(zones: readonly RiskZone[], origin: Coordinates): RiskZone[] {
  return zones
    .map(zone => ({ zone, distanceM: getDistanceMeters(origin, getLabelPosition(zone)) }))
    .sort((first, second) => first.distanceM - second.distanceM)
    .map(({ zone }) => zone);
}

/** Picks the zones near the camera whose labels cover neither each other nor `markerPositions`. */
export function selectLabeledZones(
  zones: readonly RiskZone[],
  camera: MapCamera,
  markerPositions: readonly Coordinates[],
): RiskZone[] {
  const minSpacingM = MIN_MARKER_SPACING * getMetersPerPoint(camera);
  const nearestZones = sortZonesByDistance(zones, camera.center).slice(0, MAX_LABEL_COUNT);
  const zonesByPriority = (['high', 'elevated'] as const).flatMap(level =>
    nearestZones.filter(zone => zone.level === level),
  );

  const selectedZones: RiskZone[] = [];
  for (const zone of zonesByPriority) {
    const takenPositions = [...markerPositions, ...selectedZones.map(getLabelPosition)];
    const position = getLabelPosition(zone);
    if (takenPositions.every(taken => getDistanceMeters(taken, position) >= minSpacingM)) {
      selectedZones.push(zone);
    }
  }
  return selectedZones;
}
