import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PhotoCaptureSheet } from '../../../components/camera/PhotoCaptureSheet';
import { useToast } from '../../../components/toast/useToast';
import { useParkedSpot } from '../hooks/useParkedSpot';

export interface SpotPhotoSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

/** Takes a photo and saves it to the spot. */
export function SpotPhotoSheet({ isOpen, onClose }: SpotPhotoSheetProps): ReactNode {
  const { t } = useTranslation();
  const { attachPhoto } = useParkedSpot();
  const showToast = useToast();

  function savePhoto(temporaryUri: string): void {
    onClose();
    attachPhoto(temporaryUri).catch(() =>
      showToast({ message: t('parking.photo.saveFailed'), isError: true }),
    );
  }

  return (
    <PhotoCaptureSheet
      isOpen={isOpen}
      title={t('parking.photo.label')}
      onCapture={savePhoto}
      onClose={onClose}
    />
  );
}
