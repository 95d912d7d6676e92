import { useTranslation } from 'react-i18next';
import { useUndoToast } from '../../../components/toast/useUndoToast';
import { useServices } from '../../../context/SessionContext';
import type { ScanRecord } from '../../../domain/scanRecord';
import { useScanHistory } from '../useScanHistory';

/** Returns a function that deletes a scan and offers Undo. */
export function useDeleteScan(): (scan: ScanRecord) => Promise<void> {
  const { t } = useTranslation();
  const { photos } = useServices();
  const showUndoToast = useUndoToast();
  const addScan = useScanHistory(state => state.addScan);
  const deleteScan = useScanHistory(state => state.deleteScan);

  return async scan => {
    const deletedScan = await deleteScan(scan);
    if (!deletedScan) {
      return;
    }
    const { photoUri } = deletedScan;
    showUndoToast({
      message: t('prices.history.deleted'),
      onUndo: () => addScan(deletedScan),
      onExpire: photoUri ? () => photos.removeTemporary(photoUri) : undefined,
    });
  };
}
