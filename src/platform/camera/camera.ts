import type { ComponentType, Ref } from 'react';

export interface CameraHandle {
  /** Captures what the view shows as a downscaled JPEG, and resolves to its temporary URI. */
  capturePhoto(): Promise<string>;
}

export interface CameraCapabilities {
  hasTorch: boolean;
}

export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  /** The sensor runs only while this is true. */
  isActive: boolean;
  isTorchOn: boolean;
  /** Called when the view is ready to capture. */
  onReady(capabilities: CameraCapabilities): void;
  /** Called when the device has no back camera, or its session cannot start. */
  onUnavailable(): void;
}

export interface Camera {
  /** Fills its parent. It can suspend while loading, and requires the camera permission. */
  View: ComponentType<CameraViewProps>;
}

/** The longer side of a captured photo, in pixels. Tag text stays legible on a slow uplink. */
export const PHOTO_MAX_SIDE = 1280;

export const PHOTO_JPEG_QUALITY = 80;
