import type { ReactElement } from 'react';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { CameraDevice } from 'react-native-vision-camera';
import {
  Camera,
  CommonResolutions,
  getDefaultCameraDevice,
  usePhotoOutput,
} from 'react-native-vision-camera';

import type { CameraViewProps } from './camera';
import { writeVisibleArea } from './writeVisibleArea';

/** The back camera on react-native-vision-camera. */
export function NativeCameraView({
  ref,
  isActive,
  isTorchOn,
  onReady,
  onUnavailable,
}: CameraViewProps): ReactElement | null {
  const [device, setDevice] = useState<CameraDevice>();
  const viewAspectRatio = useRef(1);
  const [hasStarted, setHasStarted] = useState(false);
  const photoOutput = usePhotoOutput({
    containerFormat: 'jpeg',
    targetResolution: CommonResolutions.FHD_4_3,
  });

  // useCameraDevice returns undefined both while loading and when there is no camera.
  useEffect(() => {
    getDefaultCameraDevice('back').then(
      backCamera => (backCamera ? setDevice(backCamera) : onUnavailable()),
      onUnavailable,
    );
  }, [onUnavailable]);

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const photo = await photoOutput.capturePhoto({ flashMode: 'off' }, {});
      return writeVisibleArea(photo, viewAspectRatio.current);
    },
  }));

  if (!device) {
    return null;
  }

  const torchMode = isTorchOn ? 'on' : 'off';
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[photoOutput]}
      isActive={isActive}
      // Setting any mode rejects on a device that has no torch or a stopped session.
      torchMode={device.hasTorch && isActive && hasStarted ? torchMode : undefined}
      // The photo is cropped to the view, so both must have the same orientation.
      orientationSource="interface"
      resizeMode="cover"
      // Android's default SurfaceView ignores a sheet's rounded clip and its fade.
      implementationMode="compatible"
      enableNativeTapToFocusGesture={device.supportsFocusMetering}
      enableNativeZoomGesture
      onLayout={({ nativeEvent: { layout } }) => {
        viewAspectRatio.current = layout.width / layout.height;
      }}
      onStarted={() => {
        setHasStarted(true);
        onReady({ hasTorch: device.hasTorch });
      }}
      onError={() => {
        // Later errors, such as a rejected torch change, leave the session running.
        if (!hasStarted) {
          onUnavailable();
        }
      }}
    />
  );
}
