import { useTranslation } from 'react-i18next';
import { useToast } from '../../../components/toast/useToast';
import { useUndoToast } from '../../../components/toast/useUndoToast';
import { useServices } from '../../../context/SessionContext';
import type { Coordinates } from '../../../domain/geometry';
import { useParkedSpot } from './useParkedSpot';

/** Returns a function that opens walking directions in the phone's maps app. */
export function useOpenDirections(): (spot: Coordinates) => void {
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
  const showUndoToast = useUndoToast();

  return async () => {
    const clearedSpot = await clearSpot();
    if (clearedSpot) {
      showUndoToast({
        message: t('parking.spot.cleared'),
        onUndo: clearedSpot.restore,
        onExpire: clearedSpot.deletePhoto,
      });
    }
  };
}
