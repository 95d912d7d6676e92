import { useTranslation } from 'react-i18next';
import { TOAST_WITH_ACTION_DURATION_MS, useToast } from '../../../components/toast/useToast';
import { useServices } from '../../../context/SessionContext';
import type { Coordinates } from '../../../domain/geometry';
import { useParkedSpot } from './useParkedSpot';

/** Outlasts the toast's Undo button, including its animations. */
const PHOTO_DELETION_DELAY_MS = TOAST_WITH_ACTION_DURATION_MS + 2000;

/** Returns a function that opens walking directions in the phone's maps app. */
export function useWalkBack(): (spot: Coordinates) => void {
  const { t } = useTranslation();
  const { map } = useServices();
  const showToast = useToast();

  return spot => {
    map
      .openWalkingDirections(spot)
      .catch(() => showToast({ message: t('parking.spot.directionsFailed'), isError: true }));
  };
}

/** Returns a function that clears the spot, offers Undo, and then deletes the photo. */
export function useClearSpot(): () => Promise<void> {
  const { t } = useTranslation();
  const { clearSpot } = useParkedSpot();
  const showToast = useToast();

  return async () => {
    const clearedSpot = await clearSpot();
    if (!clearedSpot) {
      return;
    }
    const timer = setTimeout(clearedSpot.deletePhoto, PHOTO_DELETION_DELAY_MS);
    const undoClear = (): void => {
      clearTimeout(timer);
      void clearedSpot.restore();
    };
    showToast({
      message: t('parking.spot.cleared'),
      action: { label: t('common.undo'), onPress: undoClear },
    });
  };
}
