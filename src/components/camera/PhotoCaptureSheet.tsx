import type { ReactNode } from 'react';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCamera } from '../../hooks/useCamera';
import { radii, spacing } from '../../theme/tokens';
import { createUseStyles } from '../../theme/useTheme';
import { Sheet } from '../sheet/Sheet';
import { CameraBlockedState } from './CameraBlockedState';
import { CameraControls } from './CameraControls';
import { CameraPreview } from './CameraPreview';

export interface PhotoCaptureSheetProps {
  isOpen: boolean;
  title: string;
  /** Receives a temporary URI. `photos.save` keeps the photo; `photos.removeTemporary` drops it. */
  onCapture: (temporaryUri: string) => void;
  onClose: () => void;
}

/** Takes one photo, and handles the camera permission. The caller closes it in `onCapture`. */
export function PhotoCaptureSheet({
  isOpen,
  title,
  onCapture,
  onClose,
}: PhotoCaptureSheetProps): ReactNode {
  return (
    <Sheet isFullHeight isOpen={isOpen} title={title} onClose={onClose}>
      <PhotoCapture onCapture={onCapture} />
    </Sheet>
  );
}

function PhotoCapture({ onCapture }: Pick<PhotoCaptureSheetProps, 'onCapture'>): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const controller = useCamera(true);
  const isCapturing = useRef(false);

  async function takePhoto(): Promise<void> {
    if (isCapturing.current) {
      return;
    }
    isCapturing.current = true;
    const temporaryUri = await controller.capturePhoto();
    isCapturing.current = false;
    if (temporaryUri) {
      onCapture(temporaryUri);
    }
  }

  if (controller.blocker) {
    return (
      <CameraBlockedState
        blocker={controller.blocker}
        permissionMessage={t('prices.camera.permissionMessage')}
        onResolve={controller.resolveBlocker}
      />
    );
  }
  return (
    <>
      <View style={styles.preview}>
        <CameraPreview controller={controller} />
      </View>
      <CameraControls controller={controller} onShutterPress={takePhoto} />
    </>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  preview: {
    flex: 1,
    marginBottom: spacing.sm,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.scrim,
  },
}));
