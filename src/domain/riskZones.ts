import type { Coordinates, Ring } from './geometry';
import { createPolygonPredicate, findNearestBoundaryPoint, getDistanceMeters } from './geometry';

export type RiskLevel = 'elevated' | 'high';

/** A piece of evidence for a zone. The years are null when the source is undated. */
export interface ZoneSource {
  kind: 'police_calls' | 'area_statistics' | 'press_report';
  publisher: string;
  url: string | null;
  firstYear: number | null;
  lastYear: number | null;
  incidentCount: number | null;
}

/** An area where vehicle break-ins have been reported. */
export interface RiskZone {
  id: string;
  name: string;
  level: RiskLevel;
  polygon: Ring;
  holes: readonly Ring[];
  /** A `[lat, lng]` point inside the polygon. */
  labelPoint: readonly [lat: number, lng: number];
  /** An ISO 8601 date. */
  reviewedAt: string;
  sources: readonly ZoneSource[];
}

/** `unavailable` means that there is no zone data, which is not the same as `unflagged`. */
export type ZoneCheck =
  { status: RiskLevel; zone: RiskZone } | { status: 'unflagged' | 'unavailable'; zone: null };

/** Prepares `zones` for repeated checks. Where zones overlap, the highest level wins. */
export function createZoneChecker(zones: readonly RiskZone[]): (point: Coordinates) => ZoneCheck {
  const candidates = zones.map(zone => ({
    zone,
    containsPoint: createPolygonPredicate(zone.polygon, zone.holes),
  }));

  return point => {
    if (candidates.length === 0) {
      return { status: 'unavailable', zone: null };
    }
    const matches = candidates.filter(({ containsPoint }) => containsPoint(point));
    const match = matches.find(({ zone }) => zone.level === 'high') ?? matches[0];
    return match
      ? { status: match.zone.level, zone: match.zone }
      : { status: 'unflagged', zone: null };
  };
}

export interface ZoneDistance {
  zone: RiskZone;
  /** The distance to the zone's outline, or 0 inside the zone. */
  distanceM: number;
}

/** Returns `zones` from the nearest to `point` to the farthest. */
export function rankZonesByDistance(
  zones: readonly RiskZone[],
  point: Coordinates,
): ZoneDistance[] {
  return zones
    .map(zone => {
      const isInside = createPolygonPredicate(zone.polygon, zone.holes)(point);
      return {
        zone,
        distanceM: isInside
          ? 0
          : getDistanceMeters(point, findNearestBoundaryPoint(point, zone.polygon)),
      };
    })
    .sort((first, second) => first.distanceM - second.distanceM);
}
