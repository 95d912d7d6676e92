import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../components/toast/useToast';
import { useServices } from '../context/SessionContext';
import type { CameraCapabilities, CameraHandle, CameraViewProps } from '../platform/camera/camera';
import { useIsInForeground } from './useDeviceState';
import { usePermission } from './usePermission';

/** Why the camera cannot be shown. */
export type CameraBlocker = 'undetermined' | 'denied' | 'unavailable';

export interface CameraController {
  blocker: CameraBlocker | null;
  /** Asks for the permission, opens the system settings or restarts, as `blocker` requires. */
  resolveBlocker: () => void;
  /** Null until the permission is granted. */
  viewProps: CameraViewProps | null;
  isReady: boolean;
  hasTorch: boolean;
  isTorchOn: boolean;
  toggleTorch: () => void;
  /** Resolves with a temporary URI, or with null after telling the user that it failed. */
  capturePhoto: () => Promise<string | null>;
}

/** Runs the camera while `isVisible` and the app is in the foreground. */
export function useCamera(isVisible: boolean): CameraController {
  const { t } = useTranslation();
  const { device } = useServices();
  const showToast = useToast();
  const permission = usePermission('camera');
  const isActive = useIsInForeground() && isVisible;
  const ref = useRef<CameraHandle>(null);
  const [capabilities, setCapabilities] = useState<CameraCapabilities | null>(null);
  const [isUnavailable, setIsUnavailable] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  // The system turns the torch off when the session stops.
  if (isTorchOn && !isActive) {
    setIsTorchOn(false);
  }

  const onUnavailable = useCallback(() => setIsUnavailable(true), []);

  function getBlocker(): CameraBlocker | null {
    if (permission.status === 'granted') {
      return isUnavailable ? 'unavailable' : null;
    }
    return permission.status === 'loading' ? null : permission.status;
  }

  function resolveBlocker(): void {
    setIsUnavailable(false);
    if (permission.status === 'undetermined') {
      void permission.requestPermission();
    } else if (permission.status === 'denied') {
      permission.openSettings();
    }
  }

  async function capturePhoto(): Promise<string | null> {
    device.playHaptic('impact');
    try {
      return (await ref.current?.capturePhoto()) ?? null;
    } catch {
      showToast({ message: t('prices.camera.captureFailed'), isError: true });
      return null;
    }
  }

  return {
    blocker: getBlocker(),
    resolveBlocker,
    viewProps:
      permission.status === 'granted'
        ? { ref, isActive, isTorchOn, onReady: setCapabilities, onUnavailable }
        : null,
    isReady: capabilities !== null,
    hasTorch: capabilities?.hasTorch ?? false,
    isTorchOn,
    toggleTorch: () => setIsTorchOn(!isTorchOn),
    capturePhoto,
  };
}
