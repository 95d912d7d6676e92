import { useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Illustration } from '../../components/artwork/Illustration';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { RadioMark } from '../../components/SelectionMarks';
import { Text } from '../../components/Text';
import { Title } from '../../components/Title';
import { Touchable } from '../../components/Touchable';
import { LANGUAGE_ENDONYMS, LANGUAGES } from '../../domain/languages';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';
import { radii, shadows, spacing } from '../../theme/tokens';
import { createUseStyles, useTheme } from '../../theme/useTheme';
import { PageIndicator } from './PageIndicator';

/** The first onboarding page. A language applies as soon as it is tapped. */
export function WelcomeScreen(): ReactNode {
  const styles = useStyles();
  const { isDark } = useTheme();
  const isShortScreen = useIsShortScreen();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const selectedLanguage = useSetting('language');
  const updateSettings = useUpdateSettings();

  return (
    <Screen
      footer={
        <>
          <PageIndicator step={1} />
          <Button
            label={t('onboarding.continue')}
            trailingIcon={ArrowRight}
            onPress={() => navigation.navigate('HomeCountry')}
          />
        </>
      }>
      {!isShortScreen && (
        <View style={styles.hero}>
          <View style={styles.heroArtwork}>
            <Illustration
              name={isDark ? 'skylineNight' : 'skylineDay'}
              width="100%"
              height="100%"
              borderRadius={radii.sheet}
            />
          </View>
        </View>
      )}
      <View style={styles.introduction}>
        <Title variant="display">Orlio</Title>
        <Text color="textSecondary">{t('onboarding.tagline')}</Text>
      </View>
      <SectionLabel>{t('common.pickers.language')}</SectionLabel>
      <View role="radiogroup" style={styles.languages}>
        {LANGUAGES.map(language => {
          const isSelected = language === selectedLanguage;
          return (
            <Touchable
              key={language}
              role="radio"
              accessibilityLanguage={language}
              aria-checked={isSelected}
              style={[styles.language, isSelected && styles.selectedLanguage]}
              onPress={() => void updateSettings({ language })}>
              <Text variant="titleSmall">{LANGUAGE_ENDONYMS[language]}</Text>
              {isSelected && <RadioMark isChecked />}
            </Touchable>
          );
        })}
      </View>
    </Screen>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  hero: { flexGrow: 1, minHeight: 110, marginHorizontal: -6 },
  heroArtwork: { position: 'absolute', inset: 0 },
  introduction: { gap: spacing.xs, paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
  languages: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  language: {
    minHeight: 54,
    flexGrow: 1,
    flexBasis: '45%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: 14,
    paddingRight: 10,
    borderRadius: radii.field,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  selectedLanguage: { borderColor: colors.primary },
}));
