import type { Coordinates } from '../../src/domain/geometry';
import type { RiskZone } from '../../src/domain/riskZones';

/** Builds a square zone that extends `halfSideDegrees` from `center` in each direction. */
export function createRiskZone(
  center: Coordinates,
  overrides: Partial<RiskZone> = {},
  halfSideDegrees = 0.002,
): RiskZone {
  const { lat, lng } = center;
  return {
    id: 'test-lots',
    name: 'Test lots',
    level: 'high',
    polygon: [
      [lat - halfSideDegrees, lng - halfSideDegrees],
      [lat - halfSideDegrees, lng + halfSideDegrees],
      [lat + halfSideDegrees, lng + halfSideDegrees],
      [lat + halfSideDegrees, lng - halfSideDegrees],
    ],
    holes: [],
    labelPoint: [lat, lng],
    reviewedAt: '2027-01-05',
    sources: [],
    ...overrides,
  };
}
