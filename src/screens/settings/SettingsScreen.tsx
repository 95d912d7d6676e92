import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Title } from '../../components/Title';
import { useBottomInsets } from '../../hooks/useBottomInsets';
import { MIN_TOUCH_TARGET, spacing } from '../../theme/tokens';
import { createUseStyles } from '../../theme/useTheme';
import { AboutFooter } from './AboutFooter';
import { AppSection } from './AppSection';
import { MoneySection } from './MoneySection';
import { PassSummaryCard } from './PassSummaryCard';
import { PrivacySection } from './PrivacySection';
import { TripSection } from './TripSection';

/** The scroll offset at which the large title has left the screen. */
const COMPACT_HEADER_OFFSET = 44;

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { tabBar } = useBottomInsets();
  const [isHeaderCompact, setIsHeaderCompact] = useState(false);
  const title = t('common.tabs.Settings');

  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={32}
        contentContainerStyle={{ paddingBottom: tabBar }}
        onScroll={({ nativeEvent }) =>
          setIsHeaderCompact(nativeEvent.contentOffset.y > COMPACT_HEADER_OFFSET)
        }>
        <ScreenHeader title={title} caption={t('settings.caption')} />
        <View style={styles.sections}>
          <PassSummaryCard />
          <TripSection />
          <MoneySection />
          <AppSection />
          <PrivacySection />
          <AboutFooter />
        </View>
      </ScrollView>
      {isHeaderCompact && (
        <View aria-hidden style={[styles.compactHeader, { top }]}>
          <Title variant="titleMedium">{title}</Title>
        </View>
      )}
    </View>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  sections: { gap: 10, paddingHorizontal: spacing.screen, paddingTop: spacing.xs },
  compactHeader: {
    position: 'absolute',
    left: 0,
    right: 0,
    minHeight: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
  },
}));
