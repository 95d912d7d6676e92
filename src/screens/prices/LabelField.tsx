import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/TextField';
import { isLabelValid, MAX_LABEL_LENGTH } from '../../domain/scanRecord';
import { countCharacters } from '../../domain/textLength';

export interface LabelFieldProps {
  title: string;
  text: string;
  onChangeText: (text: string) => void;
}

/** The name of an item. It is uncontrolled, since `value` and `maxLength` break Japanese input. */
export function LabelField({ title, text, onChangeText }: LabelFieldProps): ReactNode {
  const { t } = useTranslation();
  const [initialText] = useState(text);
  return (
    <TextField
      label={title}
      icon={Tag}
      defaultValue={initialText}
      placeholder={t('prices.breakdown.labelPlaceholder')}
      returnKeyType="done"
      suffix={`${countCharacters(text)}/${MAX_LABEL_LENGTH}`}
      errorMessage={isLabelValid(text) ? null : t('prices.labelTooLong', { max: MAX_LABEL_LENGTH })}
      onChangeText={onChangeText}
    />
  );
}
