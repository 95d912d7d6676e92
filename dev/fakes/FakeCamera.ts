import { useEffect, useImperativeHandle } from 'react';

import type { Camera, CameraViewProps } from '../../src/platform/camera/camera';
import type { FakePhotoFiles } from './FakePhotoFiles';

/** A camera that draws nothing, and records its sensor and torch state. */
export class FakeCamera implements Camera {
  isAvailable = true;
  isActive = false;
  isTorchOn = false;
  /** When set, captures reject with it. */
  captureError: Error | null = null;
  readonly View: Camera['View'];

  constructor(photos: FakePhotoFiles) {
    this.View = createFakeCameraView(this, photos);
  }
}

function createFakeCameraView(camera: FakeCamera, photos: FakePhotoFiles): Camera['View'] {
  return function FakeCameraView({
    ref,
    isActive,
    isTorchOn,
    onReady,
    onUnavailable,
  }: CameraViewProps) {
    useImperativeHandle(ref, () => ({
      async capturePhoto() {
        if (camera.captureError) {
          throw camera.captureError;
        }
        return photos.createTemporary();
      },
    }));

    useEffect(() => {
      if (camera.isAvailable) {
        onReady({ hasTorch: true });
      } else {
        onUnavailable();
      }
    }, [onReady, onUnavailable]);

    useEffect(() => {
      Object.assign(camera, { isActive, isTorchOn });
      return () => {
        Object.assign(camera, { isActive: false, isTorchOn: false });
      };
    }, [isActive, isTorchOn]);

    return null;
  };
}
