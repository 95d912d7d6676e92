import type { Point } from './projection';
import { toSvgPath, toWorld, toWorldPoints, WORLD_UNITS_PER_METER } from './projection';
import { AREAS, ROADS } from './schematicData';

const BLOCK_SIZE = 84;
const BLOCKS_PER_TILE = 7;
export const TILE_SIZE = BLOCK_SIZE * BLOCKS_PER_TILE;

/** Returns a repeatable pseudorandom number in [0, 1). */
function getNoise(...seeds: number[]): number {
  const value = Math.sin(seeds.reduce((hash, seed) => hash * 31.7 + seed, 7.3)) * 43_758.5453;
  return value - Math.floor(value);
}

function createRange(length: number): number[] {
  return Array.from({ length }, (_, index) => index);
}

export function interpolate(from: Point, to: Point, fraction: number): Point {
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

export function getSegments(points: Point[]): [Point, Point][] {
  return points.slice(1).map((end, index) => [points[index] ?? end, end]);
}

/** One pass of Chaikin's algorithm, with cuts capped so that long segments keep their course. */
function cutCorners(points: Point[]): Point[] {
  const cuts = getSegments(points).flatMap(([start, end]) => {
    const fraction = Math.min(0.25, 70 / Math.hypot(end.x - start.x, end.y - start.y));
    return [interpolate(start, end, fraction), interpolate(end, start, fraction)];
  });
  return [...points.slice(0, 1), ...cuts, ...points.slice(-1)];
}

function createBlobPath(center: Point, radius: number, seed: number): string {
  const points = createRange(72).map(index => {
    const angle = (index / 72) * 2 * Math.PI;
    const wobble = 0.13 * Math.sin(2 * angle + seed * 2.1) + 0.08 * Math.sin(3 * angle + seed);
    return {
      x: center.x + radius * (1 + wobble) * Math.cos(angle),
      y: center.y + radius * (1 + wobble) * Math.sin(angle),
    };
  });
  return `${toSvgPath(points)}Z`;
}

export const roadShapes = ROADS.map(({ name, kind, path }) => {
  const points = cutCorners(cutCorners(cutCorners(toWorldPoints(path))));
  return { name, kind, points, svgPath: toSvgPath(points) };
});

export const areaShapes = AREAS.map((area, index) => {
  const center = toWorld(area);
  const radius = area.radiusM * WORLD_UNITS_PER_METER;
  return { ...area, center, radius, svgPath: createBlobPath(center, radius, index) };
});

const blocks = createRange(BLOCKS_PER_TILE ** 2).map(index => ({
  index,
  x: (index % BLOCKS_PER_TILE) * BLOCK_SIZE + 4,
  y: Math.floor(index / BLOCKS_PER_TILE) * BLOCK_SIZE + 4,
  isGreen: getNoise(index, 1) < 0.09,
}));

function createBuildingPaths(block: (typeof blocks)[number]): string[] {
  return createRange(9)
    .filter(lot => getNoise(block.index, lot, 2) < 0.55)
    .map(lot => {
      const x = block.x + 8 + (lot % 3) * 24;
      const y = block.y + 8 + Math.floor(lot / 3) * 24;
      const width = Math.round(10 + 10 * getNoise(block.index, lot, 3));
      const height = Math.round(10 + 10 * getNoise(block.index, lot, 4));
      return `M${x} ${y}h${width}v${height}h${-width}Z`;
    });
}

/** A repeating tile of invented side streets and buildings, which gives the map its texture. */
export const neighborhoodTile = {
  streets: blocks
    .flatMap(({ index, x, y }) => [
      getNoise(index, 5) < 0.85 ? `M${x - 4} ${y}h${BLOCK_SIZE}` : '',
      getNoise(index, 6) < 0.7 ? `M${x} ${y - 4}v${BLOCK_SIZE}` : '',
    ])
    .join(''),
  greens: blocks
    .filter(block => block.isGreen)
    .map(({ x, y }) => `M${x + 10} ${y + 10}h62v62h-62Z`)
    .join(''),
  buildings: blocks
    .filter(block => !block.isGreen)
    .flatMap(createBuildingPaths)
    .join(''),
};

/** A mall and its parking rows, in a square from -100 to 100. */
export const mallPlan = {
  building: 'M-44-66h88v26h-22v26h26v26h-96v-26h26v-26h-22Z',
  parkingRows: [28, 46, 64]
    .flatMap(y => [`M-60 ${y}h120`, ...createRange(25).map(bay => `M${bay * 5 - 60} ${y - 4}v8`)])
    .join(''),
};
