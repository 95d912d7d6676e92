import fc from 'fast-check';

import { createRiskZone } from '../../dev/fakes/createRiskZone';
import { createZoneChecker } from './riskZones';

const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 500 };
const center = { lat: 28.47, lng: -81.45 };

// Points use even and zone edges use odd multiples of STEP, so no point is on a boundary.
const STEP = 0.0005;
const gridIndex = fc.integer({ min: -6, max: 6 });
const gridPoint = fc.record({ row: gridIndex, column: gridIndex });
const square = fc.record({
  row: gridIndex,
  column: gridIndex,
  radius: fc.nat(4),
  level: fc.constantFrom('elevated', 'high'),
});

function toCoordinates({ row, column }) {
  return { lat: center.lat + row * 2 * STEP, lng: center.lng + column * 2 * STEP };
}

function toZone({ radius, level, ...point }) {
  return createRiskZone(toCoordinates(point), { level }, (radius * 2 + 1) * STEP);
}

/** A concave polygon whose vertices are 0.002° to 0.01° from `center`, at equal angles. */
const starPolygon = fc
  .array(fc.double({ min: 0.002, max: 0.01, noNaN: true }), { minLength: 6, maxLength: 40 })
  .map(radii => radii.map((radius, index) => getOffset(radius, index / radii.length)))
  .map(points => points.map(({ lat, lng }) => [lat, lng]));
const turn = fc.double({ min: 0, max: 1, noNaN: true });

function getOffset(radius, turns) {
  const angle = turns * 2 * Math.PI;
  return { lat: center.lat + radius * Math.sin(angle), lng: center.lng + radius * Math.cos(angle) };
}

function getStatus(polygon, point) {
  return createZoneChecker([createRiskZone(center, { polygon })])(point).status;
}

test('without zones the status is unavailable, not unflagged', () => {
  expect(createZoneChecker([])(center)).toEqual({ status: 'unavailable', zone: null });
});

test('the high zone is returned where it overlaps an elevated zone', () => {
  const elevatedZone = createRiskZone(center, { id: 'hotels', level: 'elevated' });
  const highZone = createRiskZone(center, { id: 'outlets', level: 'high' });

  expect(createZoneChecker([elevatedZone, highZone])(center).zone).toBe(highZone);
});

test('the status is the highest level among the zones that contain the point', () => {
  fc.assert(
    fc.property(fc.array(square, { minLength: 1 }), gridPoint, (squares, point) => {
      const levels = squares
        .filter(({ row, radius }) => Math.abs(row - point.row) <= radius)
        .filter(({ column, radius }) => Math.abs(column - point.column) <= radius)
        .map(({ level }) => level);
      const expected = ['high', 'elevated'].find(level => levels.includes(level)) ?? 'unflagged';

      expect(createZoneChecker(squares.map(toZone))(toCoordinates(point)).status).toBe(expected);
    }),
    PROPERTY_OPTIONS,
  );
});

test('a point within the inscribed circle of a concave zone is flagged', () => {
  fc.assert(
    fc.property(starPolygon, turn, (polygon, turns) => {
      expect(getStatus(polygon, getOffset(0.0017, turns))).toBe('high');
    }),
    PROPERTY_OPTIONS,
  );
});

test('a point beyond the circumscribed circle of a concave zone is unflagged', () => {
  fc.assert(
    fc.property(starPolygon, turn, (polygon, turns) => {
      expect(getStatus(polygon, getOffset(0.0101, turns))).toBe('unflagged');
    }),
    PROPERTY_OPTIONS,
  );
});

test('the winding and the first vertex do not change the status', () => {
  fc.assert(
    fc.property(starPolygon, turn, fc.nat(5), (polygon, turns, startIndex) => {
      const point = getOffset(0.006, turns);
      const reordered = [...polygon.slice(startIndex), ...polygon.slice(0, startIndex)].reverse();

      expect(getStatus(reordered, point)).toBe(getStatus(polygon, point));
    }),
    PROPERTY_OPTIONS,
  );
});

test('every vertex of a zone is flagged', () => {
  fc.assert(
    fc.property(starPolygon, fc.nat(5), (polygon, index) => {
      const [lat, lng] = polygon[index];

      expect(getStatus(polygon, { lat, lng })).toBe('high');
    }),
    PROPERTY_OPTIONS,
  );
});
