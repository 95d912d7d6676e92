import { useTranslation } from 'react-i18next';
import { TOAST_WITH_ACTION_DURATION_MS, useToast } from '../../../components/toast/useToast';
import { useServices } from '../../../context/SessionContext';
import type { ScanRecord } from '../../../domain/scanRecord';
import { useScanHistory } from '../useScanHistory';

/** Longer than the toast, which a finger resting on it keeps open. */
const PHOTO_REMOVAL_DELAY_MS = TOAST_WITH_ACTION_DURATION_MS * 2;

/** Returns a function that deletes a scan and offers Undo. */
export function useDeleteScan(): (scan: ScanRecord) => Promise<void> {
  const { t } = useTranslation();
  const { photos } = useServices();
  const showToast = useToast();
  const addScan = useScanHistory(state => state.addScan);
  const deleteScan = useScanHistory(state => state.deleteScan);

  return async scan => {
    const deletedScan = await deleteScan(scan);
    if (!deletedScan) {
      return;
    }
    const { photoUri } = deletedScan;
    // The timer outlives the screen, as the toast does.
    const removalTimer = photoUri
      ? setTimeout(() => photos.removeTemporary(photoUri), PHOTO_REMOVAL_DELAY_MS)
      : undefined;
    const undoDeletion = (): void => {
      clearTimeout(removalTimer);
      void addScan(deletedScan);
    };
    showToast({
      message: t('prices.history.deleted'),
      action: { label: t('common.undo'), onPress: undoDeletion },
    });
  };
}
