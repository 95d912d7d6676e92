import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/sheet/Sheet';
import { NoteField, useNoteDraft } from './NoteField';

export interface NoteSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function NoteSheet({ isOpen, onClose }: NoteSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen={isOpen}
      title={t('parking.note.label')}
      caption={t('parking.note.hint')}
      onClose={onClose}>
      <NoteForm onDone={onClose} />
    </Sheet>
  );
}

function NoteForm({ onDone }: { onDone: () => void }): ReactNode {
  const { t } = useTranslation();
  const draft = useNoteDraft();
  return (
    <>
      <NoteField autoFocus draft={draft} />
      <Button label={t('common.done')} isDisabled={draft.isTooLong} onPress={onDone} />
    </>
  );
}
