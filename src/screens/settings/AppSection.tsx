import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListCard } from '../../components/ListCard';
import { LanguageSheet } from '../../components/pickers/LanguageSheet';
import { SectionLabel } from '../../components/SectionLabel';
import { SegmentedControl } from '../../components/SegmentedControl';
import { LANGUAGE_ENDONYMS } from '../../domain/languages';
import { APPEARANCES } from '../../domain/settings';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';
import { spacing } from '../../theme/tokens';
import { SettingsRow } from './SettingsRow';

export function AppSection(): ReactNode {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  const language = useSetting('language');
  const appearance = useSetting('appearance');
  const [isPickingLanguage, setIsPickingLanguage] = useState(false);

  return (
    <>
      <SectionLabel>{t('settings.sections.app')}</SectionLabel>
      <ListCard>
        <SettingsRow
          icon={Languages}
          title={t('common.pickers.language')}
          value={LANGUAGE_ENDONYMS[language]}
          onPress={() => setIsPickingLanguage(true)}
        />
        <View style={styles.appearance}>
          <SettingsRow
            icon={SunMoon}
            title={t('settings.appearance.title')}
            hasChevron={false}
            style={styles.appearanceTitle}
          />
          <SegmentedControl
            segments={APPEARANCES.map(value => ({
              value,
              label: t(`settings.appearance.${value}`),
            }))}
            value={appearance}
            onChange={value => void updateSettings({ appearance: value })}
          />
        </View>
      </ListCard>
      <LanguageSheet
        isOpen={isPickingLanguage}
        value={language}
        onChange={value => void updateSettings({ language: value })}
        onClose={() => setIsPickingLanguage(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  appearance: { paddingBottom: spacing.lg },
  appearanceTitle: { minHeight: 0 },
});
