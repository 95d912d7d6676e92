import type { CSSProperties, ReactElement } from 'react';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MapMarker, MapViewProps } from '../../../src/platform/map/map';
import type { Viewport } from './projection';
import {
  createViewport,
  toScreen,
  toSvgPath,
  toWorld,
  toWorldPoints,
  WORLD_UNITS_PER_METER,
} from './projection';
import { SchematicBase } from './SchematicBase';
import { SchematicLabels } from './SchematicLabels';
import { useMapGestures } from './useMapGestures';

const IDLE_DELAY_MS = 120;

/** The preview's map: a schematic of Orlando in real coordinates. */
export function StubMapView(props: MapViewProps): ReactElement {
  const { padding, palette, isInteractive } = props;
  const [size, setSize] = useState({ width: 0, height: 0 });
  const { camera, handlers } = useMapGestures(props.camera);
  const focus = { x: size.width / 2, y: (padding.top + size.height - padding.bottom) / 2 };
  const viewport = createViewport(camera, size, focus);
  const { offset, scale } = viewport;
  const worldTransform = `translate(${offset.x} ${offset.y}) scale(${scale})`;

  const reportCenter = useEffectEvent(() => props.onCenterChange?.(camera.center));
  const reportIdle = useEffectEvent(() => props.onCameraIdle?.(camera));
  useEffect(() => {
    reportCenter();
    const timer = setTimeout(() => reportIdle(), IDLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [camera]);

  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent: { layout } }) => setSize(layout)}>
      <div
        role="group"
        aria-label={props.accessibilityLabel}
        style={{ ...surfaceStyle, background: palette.land }}
        {...(isInteractive && { ...handlers, tabIndex: 0 })}>
        <svg width="100%" height="100%" aria-hidden>
          <g transform={worldTransform}>
            <SchematicBase palette={palette} scale={scale} />
            {props.polygons.map(polygon => (
              <path
                key={polygon.id}
                d={[polygon.outline, ...polygon.holes]
                  .map(ring => `${toSvgPath(toWorldPoints(ring))}Z`)
                  .join('')}
                fill={polygon.fillColor}
                fillRule="evenodd"
                stroke={polygon.strokeColor}
                strokeWidth={2}
                strokeDasharray={polygon.isDashed ? '6 4' : undefined}
                strokeLinejoin="round"
                vectorEffect="non-scaling-stroke"
                onClick={polygon.onPress}
              />
            ))}
            {props.circles.map(circle => (
              <circle
                key={circle.id}
                cx={toWorld(circle.center).x}
                cy={toWorld(circle.center).y}
                r={circle.radiusM * WORLD_UNITS_PER_METER}
                fill={circle.fillColor}
                stroke={circle.strokeColor}
                vectorEffect="non-scaling-stroke"
                pointerEvents="none"
              />
            ))}
          </g>
          <SchematicLabels palette={palette} viewport={viewport} />
          <text
            x={14}
            y={size.height - padding.bottom - 10}
            fill={palette.label}
            style={captionStyle}>
            Schematic map
          </text>
        </svg>
        {props.markers.map(marker => (
          <StubMarker key={marker.id} marker={marker} viewport={viewport} />
        ))}
      </div>
    </View>
  );
}

function StubMarker({ marker, viewport }: { marker: MapMarker; viewport: Viewport }): ReactElement {
  const { anchor, accessibilityLabel, content, onPress } = marker;
  const { x, y } = toScreen(toWorld(marker.position), viewport);
  const style: CSSProperties = {
    ...markerStyle,
    transform: `translate(${x}px, ${y}px) translate(${-anchor.x * 100}%, ${-anchor.y * 100}%)`,
    pointerEvents: onPress ? 'auto' : 'none',
  };
  return onPress ? (
    <button type="button" aria-label={accessibilityLabel} style={style} onClick={onPress}>
      {content}
    </button>
  ) : (
    <div role="img" aria-label={accessibilityLabel} style={style}>
      {content}
    </div>
  );
}

const surfaceStyle: CSSProperties = {
  position: 'absolute',
  inset: 0,
  overflow: 'clip',
  outlineOffset: -2,
  touchAction: 'none',
  userSelect: 'none',
};

const markerStyle: CSSProperties = {
  position: 'absolute',
  top: 0,
  left: 0,
  padding: 0,
  border: 0,
  background: 'none',
  cursor: 'pointer',
};

const captionStyle: CSSProperties = { font: '11px BricolageGrotesque-SemiBold' };
