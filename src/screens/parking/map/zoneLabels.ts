import type { Coordinates } from '../../../domain/geometry';
import { createPolygonPredicate, getDistanceMeters } from '../../../domain/geometry';
import type { RiskZone } from '../../../domain/riskZones';
import type { MapCamera } from '../../../platform/map/map';
import { getMetersPerPoint } from './mapCameras';

/** Each label is a native view, so a long zone list cannot have one for every zone. */
const MAX_LABEL_COUNT = 12;
/** The least distance between the centres of two markers, in points. */
const MIN_MARKER_SPACING = 48;
/** Where a label is tried, in points north of its zone's label point. */
const LABEL_OFFSETS = [0, 56, -56];
/** How far north of the spot the head of its pin is drawn, in points. */
const PIN_HEAD_OFFSET = 36;
const METERS_PER_DEGREE_OF_LATITUDE = 111_195;

export interface PositionedLabel {
  zone: RiskZone;
  position: Coordinates;
}

function getLabelPosition({ labelPoint: [lat, lng] }: RiskZone): Coordinates {
  return { lat, lng };
}

function sortZonesByLabelDistance(zones: readonly RiskZone[], origin: Coordinates): RiskZone[] {
  return zones
    .map(zone => ({ zone, distanceM: getDistanceMeters(origin, getLabelPosition(zone)) }))
    .sort((first, second) => first.distanceM - second.distanceM)
    .map(({ zone }) => zone);
}

/** Positions labels in the zones near the camera, without overlapping another marker. */
export function layOutZoneLabels(
  zones: readonly RiskZone[],
  camera: MapCamera,
  { user, spot }: Record<'user' | 'spot', Coordinates | null>,
): PositionedLabel[] {
  const metersPerPoint = getMetersPerPoint(camera);
  const moveNorth = ({ lat, lng }: Coordinates, points: number): Coordinates => ({
    lat: lat + (points * metersPerPoint) / METERS_PER_DEGREE_OF_LATITUDE,
    lng,
  });
  const occupiedPositions = [user, spot, spot && moveNorth(spot, PIN_HEAD_OFFSET)].filter(
    position => position !== null,
  );
  const hasNoOverlap = (position: Coordinates): boolean =>
    occupiedPositions.every(
      occupied => getDistanceMeters(occupied, position) >= MIN_MARKER_SPACING * metersPerPoint,
    );

  const nearestZones = sortZonesByLabelDistance(zones, camera.center).slice(0, MAX_LABEL_COUNT);
  const zonesByPriority = (['high', 'elevated'] as const).flatMap(level =>
    nearestZones.filter(zone => zone.level === level),
  );
  const labels: PositionedLabel[] = [];
  for (const zone of zonesByPriority) {
    const position = LABEL_OFFSETS.map(offset => moveNorth(getLabelPosition(zone), offset))
      .filter(hasNoOverlap)
      .find(createPolygonPredicate(zone.polygon, zone.holes));
    if (position) {
      labels.push({ zone, position });
      occupiedPositions.push(position);
    }
  }
  return labels;
}
