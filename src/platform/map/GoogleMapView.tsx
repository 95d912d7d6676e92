import type { ReactElement } from 'react';
import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { Camera, Details, Region } from 'react-native-maps';
import MapView, { PROVIDER_GOOGLE } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { CircleOverlay, MarkerOverlay, PolygonOverlay, toLatLng } from './GoogleMapOverlays';
import { createGoogleMapStyle } from './googleMapStyle';
import type { MapCamera, MapViewProps } from './map';

const CAMERA_ANIMATION_MS = 350;
const TILE_SIZE = 256;
/** Keeps the attribution clear of rounded corners. */
const SIDE_PADDING = 8;

function toNativeCamera({ center, zoom }: MapCamera): Camera {
  return { center: toLatLng(center), zoom, heading: 0, pitch: 0 };
}

function toMapCamera(region: Region, mapWidth: number): MapCamera {
  const regionWidth = mapWidth - 2 * SIDE_PADDING;
  return {
    center: { lat: region.latitude, lng: region.longitude },
    zoom: Math.log2((360 * regionWidth) / (TILE_SIZE * region.longitudeDelta)),
  };
}

/**
 * Google Maps, for drawing only. The SDK's own location layer stays off, so that the app's
 * foreground subscription is the only consumer of the device's position.
 */
export function GoogleMapView(props: MapViewProps): ReactElement {
  const { camera, padding, palette, polygons, circles, markers, isInteractive } = props;
  const windowWidth = useWindowDimensions().width;
  const isMotionReduced = useReducedMotion();
  const [mapWidth, setMapWidth] = useState(windowWidth);
  const [isReady, setIsReady] = useState(false);
  const mapRef = useRef<MapView>(null);
  const targetCameraRef = useRef(camera);
  const mapStyle = useMemo(() => createGoogleMapStyle(palette), [palette]);

  useEffect(() => {
    targetCameraRef.current = camera;
  }, [camera]);

  // A change of padding moves the centre of the visible region, so the target is applied again.
  useEffect(() => {
    if (!isReady) {
      return;
    }
    const nativeCamera = toNativeCamera(targetCameraRef.current);
    if (isMotionReduced) {
      mapRef.current?.setCamera(nativeCamera);
    } else {
      mapRef.current?.animateCamera(nativeCamera, { duration: CAMERA_ANIMATION_MS });
    }
  }, [camera, isMotionReduced, isReady, padding.top, padding.bottom]);

  function handleRegionChange(region: Region, { isGesture }: Details): void {
    const currentCamera = toMapCamera(region, mapWidth);
    if (isGesture) {
      targetCameraRef.current = currentCamera;
    }
    // Before the map is ready, the SDK reports its default position instead of `camera`.
    if (isReady || isGesture) {
      props.onCenterChange?.(currentCamera.center);
    }
  }

  function handleRegionChangeComplete(region: Region, details: Details): void {
    handleRegionChange(region, details);
    if (isReady) {
      props.onCameraIdle?.(toMapCamera(region, mapWidth));
    }
  }

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      accessibilityLabel={props.accessibilityLabel}
      customMapStyle={mapStyle}
      initialCamera={toNativeCamera(camera)}
      mapPadding={{ ...padding, left: SIDE_PADDING, right: SIDE_PADDING }}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsIndoors={false}
      showsMyLocationButton={false}
      onLayout={event => setMapWidth(event.nativeEvent.layout.width)}
      onMapReady={() => setIsReady(true)}
      onRegionChange={handleRegionChange}
      onRegionChangeComplete={handleRegionChangeComplete}>
      {polygons.map((polygon, index) => (
        <PolygonOverlay key={polygon.id} polygon={polygon} zIndex={index} />
      ))}
      {circles.map(circle => (
        <CircleOverlay key={circle.id} circle={circle} zIndex={polygons.length} />
      ))}
      {markers.map((marker, index) => (
        <MarkerOverlay key={marker.id} marker={marker} zIndex={polygons.length + 1 + index} />
      ))}
    </MapView>
  );
}
