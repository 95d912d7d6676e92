import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Language } from '../../domain/languages';
import { LANGUAGE_ENDONYMS, LANGUAGES } from '../../domain/languages';
import { useRegionNames } from '../../i18n/useRegionNames';
import { DividedList } from '../DividedList';
import { SelectionRow } from '../SelectionRow';
import { Sheet } from '../sheet/Sheet';
import type { PickerSheetProps } from './pickerSheetProps';

export function LanguageSheet({
  isOpen,
  value,
  onChange,
  onClose,
}: PickerSheetProps<Language>): ReactNode {
  const { t } = useTranslation();
  const { getLanguageName } = useRegionNames();
  return (
    <Sheet
      isOpen={isOpen}
      title={t('common.pickers.language')}
      caption={t('common.pickers.languageCaption')}
      onClose={onClose}>
      <View role="radiogroup">
        <DividedList>
          {LANGUAGES.map(language => (
            <SelectionRow
              key={language}
              role="radio"
              title={LANGUAGE_ENDONYMS[language]}
              value={language === value ? undefined : getLanguageName(language)}
              isChecked={language === value}
              onChange={() => {
                onChange(language);
                onClose();
              }}
            />
          ))}
        </DividedList>
      </View>
    </Sheet>
  );
}
