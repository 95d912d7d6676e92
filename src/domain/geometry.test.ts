import fc from 'fast-check';

import {
  createPolygonPredicate,
  findNearestBoundaryPoint,
  getDistanceMeters,
  isPointInPolygon,
} from './geometry';

const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 500 };
const coordinates = fc.record({
  lat: fc.double({ min: -89, max: 89, noNaN: true }),
  lng: fc.double({ min: -180, max: 180, noNaN: true }),
});

describe('getDistanceMeters', () => {
  test.each([
    ['one degree of latitude', { lat: 28, lng: -81 }, { lat: 29, lng: -81 }, 111_195],
    ['one degree of longitude at 60° N', { lat: 60, lng: 10 }, { lat: 60, lng: 11 }, 55_597],
    ['antipodes', { lat: 0, lng: 0 }, { lat: 0, lng: 180 }, 20_015_114],
  ])('measures %s', (_, from, to, expectedMeters) => {
    expect(Math.round(getDistanceMeters(from, to))).toBe(expectedMeters);
  });

  test('is symmetric', () => {
    fc.assert(
      fc.property(coordinates, coordinates, (first, second) => {
        expect(getDistanceMeters(first, second)).toBeCloseTo(getDistanceMeters(second, first), 0);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('findNearestBoundaryPoint', () => {
  const closedTriangle = [
    [0, 0],
    [0, 4],
    [4, 0],
    [0, 0],
  ] as const;

  test.each([
    ['the foot of the perpendicular on an edge', { lat: -1, lng: 1 }, { lat: 0, lng: 1 }],
    ['a vertex', { lat: -1, lng: 6 }, { lat: 0, lng: 4 }],
  ])('finds %s', (_, point, expected) => {
    expect(findNearestBoundaryPoint(point, closedTriangle)).toEqual(expected);
  });
});

describe('isPointInPolygon', () => {
  const lShape = [
    [0, 0],
    [0, 4],
    [2, 4],
    [2, 2],
    [4, 2],
    [4, 0],
  ] as const;

  test.each([
    ['an interior point', { lat: 1, lng: 3 }, true],
    ['a point on an edge', { lat: 0, lng: 1 }, true],
    ['a vertex', { lat: 2, lng: 2 }, true],
    ['a point in the concavity', { lat: 3, lng: 3 }, false],
    ['a point level with a vertex', { lat: 2, lng: -1 }, false],
  ])('classifies %s', (_, point, expected) => {
    expect(isPointInPolygon(point, lShape)).toBe(expected);
  });

  test('accepts a closed ring', () => {
    expect(isPointInPolygon({ lat: 1, lng: 3 }, [...lShape, [0, 0]])).toBe(true);
  });

  test('excludes the interior of a hole', () => {
    const hole = [
      [0.5, 0.5],
      [0.5, 1.5],
      [1.5, 1],
    ] as const;

    expect(createPolygonPredicate(lShape, [hole])({ lat: 1, lng: 1 })).toBe(false);
  });
});
