import PencilOff from 'lucide-react-native/icons/pencil-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ConfirmationSheetProps } from './ConfirmationSheet';
import { ConfirmationSheet } from './ConfirmationSheet';

export type DiscardChangesSheetProps = Pick<
  ConfirmationSheetProps,
  'isOpen' | 'message' | 'onConfirm' | 'onCancel'
>;

/** Asks before an editor closes with unsaved changes. */
export function DiscardChangesSheet(props: DiscardChangesSheetProps): ReactNode {
  const { t } = useTranslation();

  return (
    <ConfirmationSheet
      {...props}
      isDestructive
      icon={PencilOff}
      title={t('common.discard.title')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
    />
  );
}
