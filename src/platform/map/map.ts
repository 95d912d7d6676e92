import type { ComponentType, ReactElement } from 'react';

import type { Coordinates, Ring } from '../../domain/geometry';

/** `zoom` is a Web Mercator zoom level: the world is 256 × 2^zoom points wide. */
export interface MapCamera {
  center: Coordinates;
  zoom: number;
}

/** The colours of the base map. */
export interface MapPalette {
  land: string;
  building: string;
  park: string;
  water: string;
  road: string;
  highway: string;
  label: string;
}

export interface MapPolygon {
  id: string;
  outline: Ring;
  holes: readonly Ring[];
  fillColor: string;
  strokeColor: string;
  isDashed: boolean;
  onPress?: () => void;
}

export interface MapCircle {
  id: string;
  center: Coordinates;
  radiusM: number;
  fillColor: string;
  strokeColor: string;
}

export interface MapMarker {
  id: string;
  position: Coordinates;
  /** The point of `content` that lies on `position`, as fractions of its width and height. */
  anchor: { x: number; y: number };
  /** A static view. Keep its identity stable, since the native map redraws it on each change. */
  content: ReactElement;
  accessibilityLabel: string;
  onPress?: () => void;
}

/** Overlays are drawn in the order polygons, circles, markers; later elements are on top. */
export interface MapViewProps {
  /** The map moves to `camera` whenever it is a new object. In between, the user moves it. */
  camera: MapCamera;
  /** The heights that other views cover. The centre and the attribution avoid them. */
  padding: { top: number; bottom: number };
  palette: MapPalette;
  polygons: readonly MapPolygon[];
  circles: readonly MapCircle[];
  markers: readonly MapMarker[];
  isInteractive: boolean;
  accessibilityLabel: string;
  /** Called continuously while the map moves. */
  onCenterChange?: (center: Coordinates) => void;
  /** Called when the map comes to rest. */
  onCameraIdle?: (camera: MapCamera) => void;
}

/** Draws the map, and hands navigation to the phone's own maps app. */
export interface MapService {
  /** Fills its parent. It may suspend while the map library loads. */
  MapView: ComponentType<MapViewProps>;
  /** Rejects when no installed app can open the directions. */
  openWalkingDirections(destination: Coordinates): Promise<void>;
}
