import { memo, useId } from 'react';

import type { MapPalette } from '../../../src/platform/map/map';
import { areaShapes, mallPlan, neighborhoodTile, roadShapes, TILE_SIZE } from './schematicShapes';

const EXTENT = 30_000;
const MIN_BUILDING_SCALE = 0.35;
const ROAD_WIDTHS = {
  arterial: { world: 13, minScreen: 2.5 },
  highway: { world: 22, minScreen: 5 },
};

interface SchematicBaseProps {
  palette: MapPalette;
  scale: number;
}

/** The base map in world coordinates. Panning only moves its parent, so it does not re-render. */
export const SchematicBase = memo(({ palette, scale }: SchematicBaseProps) => {
  const patternId = useId();
  const roadsInPaintOrder = [...roadShapes].reverse().map(road => {
    const { world, minScreen } = ROAD_WIDTHS[road.kind];
    return { ...road, width: Math.max(world, minScreen / scale) };
  });

  return (
    <g strokeLinejoin="round">
      <pattern
        id={patternId}
        width={TILE_SIZE}
        height={TILE_SIZE}
        patternUnits="userSpaceOnUse"
        patternTransform="rotate(-3)">
        <path
          d={neighborhoodTile.greens}
          fill={palette.park}
          stroke={palette.park}
          strokeWidth={6}
        />
        <path d={neighborhoodTile.streets} stroke={palette.road} strokeWidth={5} opacity={0.8} />
        {scale >= MIN_BUILDING_SCALE && (
          <path
            d={neighborhoodTile.buildings}
            fill={palette.building}
            stroke={palette.building}
            strokeWidth={2}
          />
        )}
      </pattern>
      <rect
        x={-EXTENT}
        y={-EXTENT}
        width={2 * EXTENT}
        height={2 * EXTENT}
        fill={`url(#${patternId})`}
        opacity={Math.min(1, scale * 3)}
      />
      {areaShapes.map(({ kind, center, radius, svgPath }) =>
        kind === 'mall' ? (
          <g key={svgPath} transform={`translate(${center.x} ${center.y}) scale(${radius / 100})`}>
            <rect
              x={-80}
              y={-88}
              width={160}
              height={176}
              rx={14}
              fill={palette.land}
              stroke={palette.road}
              strokeWidth={5}
            />
            <path
              d={mallPlan.building}
              fill={palette.building}
              stroke={palette.building}
              strokeWidth={4}
            />
            <path
              d={mallPlan.parkingRows}
              stroke={palette.label}
              strokeWidth={0.6}
              opacity={0.25}
            />
          </g>
        ) : (
          <path
            key={svgPath}
            d={svgPath}
            fill={palette[kind]}
            stroke={palette.park}
            strokeWidth={14}
          />
        ),
      )}
      <g fill="none" strokeLinecap="round">
        {roadsInPaintOrder.map(({ name, svgPath, width }) => (
          <path
            key={name}
            d={svgPath}
            stroke={palette.building}
            strokeWidth={width + 2.5 / scale}
          />
        ))}
        {roadsInPaintOrder.map(({ name, kind, svgPath, width }) => (
          <path
            key={name}
            d={svgPath}
            stroke={kind === 'highway' ? palette.highway : palette.road}
            strokeWidth={width}
          />
        ))}
      </g>
    </g>
  );
});
