import type { ReactElement } from 'react';
import { memo, useEffect, useState } from 'react';
import { PixelRatio, Platform, View } from 'react-native';
import type { LatLng } from 'react-native-maps';
import { Circle, Marker, Polygon, Polyline } from 'react-native-maps';

import type { Coordinates, Ring } from '../../domain/geometry';
import { closeRing } from '../../domain/geometry';
import type { MapCircle, MapMarker, MapPolygon } from './map';

const STROKE_WIDTH = 2;
const MARKER_REDRAW_MS = 500;

export function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

function toClosedPath(ring: Ring): LatLng[] {
  return closeRing(ring).map(([lat, lng]) => toLatLng({ lat, lng }));
}

/** The Maps SDK measures a dash pattern in metres on iOS and in pixels on Android. */
function getDashPattern(): number[] {
  return Platform.OS === 'ios' ? [24, 16] : [6, 4].map(PixelRatio.getPixelSizeForLayoutSize);
}

/** The outline is a separate polyline, since the iOS SDK cannot dash the stroke of a polygon. */
export const PolygonOverlay = memo(
  ({ polygon, zIndex }: { polygon: MapPolygon; zIndex: number }) => {
    const outline = toClosedPath(polygon.outline);
    const holes = polygon.holes.map(toClosedPath);
    return (
      <>
        <Polygon
          coordinates={outline}
          holes={holes.length > 0 ? holes : undefined}
          fillColor={polygon.fillColor}
          strokeColor="transparent"
          strokeWidth={0}
          tappable={polygon.onPress !== undefined}
          onPress={polygon.onPress}
          zIndex={zIndex}
        />
        {[outline, ...holes].map((path, ringIndex) => (
          <Polyline
            key={ringIndex}
            coordinates={path}
            strokeColor={polygon.strokeColor}
            strokeWidth={STROKE_WIDTH}
            lineCap="butt"
            lineDashPattern={polygon.isDashed ? getDashPattern() : undefined}
            zIndex={zIndex}
          />
        ))}
      </>
    );
  },
);

export function CircleOverlay({
  circle,
  zIndex,
}: {
  circle: MapCircle;
  zIndex: number;
}): ReactElement {
  return (
    <Circle
      center={toLatLng(circle.center)}
      radius={circle.radiusM}
      fillColor={circle.fillColor}
      strokeColor={circle.strokeColor}
      strokeWidth={1}
      zIndex={zIndex}
    />
  );
}

/** The SDK rasterizes a tracked marker continuously, so tracking ends once its content is drawn. */
export function MarkerOverlay({
  marker,
  zIndex,
}: {
  marker: MapMarker;
  zIndex: number;
}): ReactElement {
  const { content } = marker;
  const [drawnContent, setDrawnContent] = useState<ReactElement | null>(null);

  useEffect(() => {
    const timer = setTimeout(() => setDrawnContent(content), MARKER_REDRAW_MS);
    return () => clearTimeout(timer);
  }, [content]);

  return (
    <Marker
      coordinate={toLatLng(marker.position)}
      anchor={marker.anchor}
      accessibilityLabel={marker.accessibilityLabel}
      tracksViewChanges={drawnContent !== content}
      onPress={marker.onPress}
      zIndex={zIndex}>
      {/* Android sizes the bitmap by the first native child, so that view must not be flattened. */}
      <View collapsable={false}>{content}</View>
    </Marker>
  );
}
