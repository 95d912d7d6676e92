import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../../components/TextField';
import { MAX_NOTE_LENGTH } from '../../../domain/parkedSpot';
import { countCharacters, truncateText } from '../../../domain/textLength';
import { useParkedSpot } from '../hooks/useParkedSpot';

const MIN_COUNTER_LENGTH = 100;

export interface NoteDraft {
  length: number;
  isTooLong: boolean;
  setText: (text: string) => void;
}

/** Tracks the typed note. Each edit is saved, so leaving by any route keeps it. */
export function useNoteDraft(): NoteDraft {
  const { spot, updateSpot } = useParkedSpot();
  const [length, setLength] = useState(countCharacters(spot?.note ?? ''));
  return {
    length,
    isTooLong: length > MAX_NOTE_LENGTH,
    setText: text => {
      setLength(countCharacters(text));
      void updateSpot({ note: truncateText(text, MAX_NOTE_LENGTH) });
    },
  };
}

export interface NoteFieldProps {
  draft: NoteDraft;
  autoFocus?: boolean;
}

/** Uncontrolled and without `maxLength`, both of which break Japanese input on iOS. */
export function NoteField({ draft, autoFocus }: NoteFieldProps): ReactNode {
  const { t } = useTranslation();
  const [initialNote] = useState(useParkedSpot().spot?.note);
  return (
    <TextField
      isLabelHidden
      autoFocus={autoFocus}
      icon={Pencil}
      label={t('parking.note.label')}
      placeholder={t('parking.note.placeholder')}
      defaultValue={initialNote}
      returnKeyType="done"
      suffix={draft.length >= MIN_COUNTER_LENGTH ? `${draft.length}/${MAX_NOTE_LENGTH}` : undefined}
      errorMessage={
        draft.isTooLong ? t('parking.note.tooLong', { maxLength: MAX_NOTE_LENGTH }) : null
      }
      onChangeText={draft.setText}
    />
  );
}
