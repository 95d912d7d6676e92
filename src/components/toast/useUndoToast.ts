import { useTranslation } from 'react-i18next';
import { TOAST_WITH_ACTION_DURATION_MS, useToast } from './useToast';

/** Longer than the toast, which stays open while it is touched. */
const UNDO_TIMEOUT_MS = 2 * TOAST_WITH_ACTION_DURATION_MS;

export interface UndoToastOptions {
  message: string;
  onUndo: () => void;
  /** Releases what only `onUndo` needed. It runs even if the calling screen has unmounted. */
  onExpire?: () => void;
}

/** Returns a function that reports a deletion and offers Undo. */
export function useUndoToast(): (options: UndoToastOptions) => void {
  const { t } = useTranslation();
  const showToast = useToast();

  return ({ message, onUndo, onExpire }) => {
    const timer = onExpire && setTimeout(onExpire, UNDO_TIMEOUT_MS);
    const undoDeletion = (): void => {
      clearTimeout(timer);
      onUndo();
    };
    showToast({ message, action: { label: t('common.undo'), onPress: undoDeletion } });
  };
}
