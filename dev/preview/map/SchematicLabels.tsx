import type { ReactElement } from 'react';
import { useMemo } from 'react';

import type { MapPalette } from '../../../src/platform/map/map';
import type { Point, Viewport } from './projection';
import { toScreen } from './projection';
import { areaShapes, getSegments, interpolate, roadShapes } from './schematicShapes';

interface Label {
  text: string;
  kind: 'place' | 'shield' | 'street';
  position: Point;
  angle: number;
}

const FONT_SIZE = 11;
const CHARACTER_WIDTH = 6.2;
const ROAD_LABEL_SPACING = 290;
const MIN_LABELED_RADIUS = 30;
const MIN_SIDE_ROAD_ZOOM = 13.5;
const MAIN_ROAD_NAMES = ['I-4', 'US-192', 'International Dr'];

function createRoadLabels(road: (typeof roadShapes)[number], scale: number): Label[] {
  const spacing = ROAD_LABEL_SPACING / scale;
  const kind = /\d/.test(road.name) ? 'shield' : 'street';
  const labels: Label[] = [];
  let distanceToNext = spacing * 0.8;
  for (const [start, end] of getSegments(road.points)) {
    const length = Math.hypot(end.x - start.x, end.y - start.y);
    const slopeDegrees = (Math.atan((end.y - start.y) / (end.x - start.x)) * 180) / Math.PI;
    for (; distanceToNext < length; distanceToNext += spacing) {
      const position = interpolate(start, end, distanceToNext / length);
      labels.push({ text: road.name, kind, position, angle: kind === 'street' ? slopeDegrees : 0 });
    }
    distanceToNext -= length;
  }
  return labels;
}

function createPlaceLabels(area: (typeof areaShapes)[number], scale: number): Label[] {
  const { name, kind, labelSide, center, radius } = area;
  if (!name) {
    return [];
  }
  const position = { ...center };
  if (radius * scale < MIN_LABELED_RADIUS) {
    const distance = radius + ((name.length * CHARACTER_WIDTH) / 2 + 8) / scale;
    position.x += labelSide === 'west' ? -distance : distance;
  } else if (kind === 'mall') {
    position.y += radius + FONT_SIZE / scale;
  }
  return [{ text: name, kind: 'place', position, angle: 0 }];
}

function getHalfSize({ text, angle }: Label): Point {
  const halfLength = (text.length * CHARACTER_WIDTH) / 2;
  const radians = (angle * Math.PI) / 180;
  return {
    x: Math.abs(Math.cos(radians)) * halfLength + 4,
    y: Math.abs(Math.sin(radians)) * halfLength + FONT_SIZE / 2 + 1,
  };
}

function areOverlapping(first: Label, second: Label, scale: number): boolean {
  const [firstSize, secondSize] = [getHalfSize(first), getHalfSize(second)];
  return (
    Math.abs(first.position.x - second.position.x) * scale < firstSize.x + secondSize.x &&
    Math.abs(first.position.y - second.position.y) * scale < firstSize.y + secondSize.y
  );
}

/** Lays out the labels of the whole map, dropping any that overlaps an earlier one. */
function createLabels(zoom: number, scale: number): Label[] {
  const placeLabels = areaShapes.flatMap(area => createPlaceLabels(area, scale));
  const roadLabels = roadShapes
    .filter(({ name }) => zoom >= MIN_SIDE_ROAD_ZOOM || MAIN_ROAD_NAMES.includes(name))
    .flatMap(road => createRoadLabels(road, scale));

  const labels: Label[] = [];
  for (const candidate of [...placeLabels, ...roadLabels]) {
    if (!labels.some(label => areOverlapping(label, candidate, scale))) {
      labels.push(candidate);
    }
  }
  return labels;
}

interface SchematicLabelsProps {
  palette: MapPalette;
  viewport: Viewport;
}

/** The names of roads and places, in screen coordinates so that they keep their size. */
export function SchematicLabels({ palette, viewport }: SchematicLabelsProps): ReactElement {
  const { zoom, scale, width, height } = viewport;
  const labels = useMemo(() => createLabels(zoom, scale), [zoom, scale]);
  const visibleLabels = labels
    .map((label, index) => ({ ...label, index, ...toScreen(label.position, viewport) }))
    .filter(({ x, y }) => x > -100 && x < width + 100 && y > -100 && y < height + 100);

  return (
    <g fontSize={FONT_SIZE} textAnchor="middle" strokeLinejoin="round" pointerEvents="none">
      {visibleLabels.map(({ index, text, kind, x, y, angle }) => {
        const shieldWidth = text.length * CHARACTER_WIDTH + 10;
        return (
          <g key={index} transform={`translate(${x} ${y}) rotate(${angle})`}>
            {kind === 'shield' && (
              <rect
                x={-shieldWidth / 2}
                y={-9}
                width={shieldWidth}
                height={18}
                rx={6}
                fill={palette.label}
              />
            )}
            <text
              y={4}
              fontFamily={
                kind === 'street' ? 'BricolageGrotesque-Regular' : 'BricolageGrotesque-SemiBold'
              }
              fill={kind === 'shield' ? palette.land : palette.label}
              stroke={kind === 'shield' ? 'none' : palette.land}
              strokeWidth={2.5}
              strokeOpacity={0.8}
              paintOrder="stroke">
              {text}
            </text>
          </g>
        );
      })}
    </g>
  );
}
