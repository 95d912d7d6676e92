import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Suspense } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useServices } from '../../../context/SessionContext';
import { useBottomInsets } from '../../../hooks/useBottomInsets';
import { useFormatters } from '../../../i18n/useFormatters';
import { useTheme } from '../../../theme/useTheme';
import { createPrivacyPolicyHtml, PRIVACY_POLICY_DATE } from './privacyPolicyHtml';

export function PrivacyPolicyScreen(): ReactNode {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const { WebPage } = useServices();
  const { formatCalendarDate } = useFormatters();
  const theme = useTheme();
  const { fontScale } = useWindowDimensions();
  const bottomInset = useBottomInsets().screen;
  const title = t('settings.privacyPolicy');
  const caption = t('settings.privacyPolicyUpdated', {
    date: formatCalendarDate(PRIVACY_POLICY_DATE),
  });
  const html = createPrivacyPolicyHtml({
    t,
    language: i18n.language,
    theme,
    fontScale,
    bottomInset,
  });

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={title} caption={caption} onBack={() => navigation.goBack()} />}
      contentStyle={styles.content}>
      <Suspense>
        <WebPage html={html} title={title} />
      </Suspense>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The page scrolls under the home indicator and adds that inset itself.
  content: { paddingBottom: 0 },
});
