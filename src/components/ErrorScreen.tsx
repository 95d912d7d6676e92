import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet } from 'react-native';
import { spacing } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

export interface ErrorScreenProps {
  onRetry: () => void;
}

/** Replaces the app after a render error or a failed launch. */
export function ErrorScreen({ onRetry }: ErrorScreenProps): ReactNode {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  return (
    <Screen isScrollable={false} contentStyle={styles.content}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <EmptyState
        illustration="waitsUnavailable"
        title={t('common.crash.title')}
        message={t('common.crash.message')}>
        <Button icon={RefreshCw} label={t('common.tryAgain')} onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen, paddingTop: spacing.md },
});
