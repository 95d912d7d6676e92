import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { RetryButton } from '../../components/RetryButton';
import { useIsOnline } from '../../hooks/useDeviceState';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { spacing } from '../../theme/tokens';
import { AssistantWelcome } from './AssistantWelcome';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { QuickPromptRow } from './QuickPromptRow';
import { useConversationState, useRemainingQuestionCount } from './useAssistant';

export function AssistantSegment(): ReactNode {
  const { t } = useTranslation();
  const status = useConversationState(state => state.status);
  const hasMessages = useConversationState(state => state.messages.length > 0);
  const loadConversation = useConversationState(state => state.loadConversation);
  const isOnline = useIsOnline();
  const isKeyboardVisible = useIsKeyboardVisible();
  const canAsk = useRemainingQuestionCount() !== 0 && isOnline;

  if (status === 'loading') {
    return null;
  }
  if (status === 'failed') {
    return (
      <View style={styles.banner}>
        <Banner
          icon={CircleAlert}
          tone="error"
          title={t('assistant.loadFailed')}
          action={<RetryButton onRetry={loadConversation} />}
        />
      </View>
    );
  }
  return (
    <>
      {!isOnline && (
        <View style={styles.banner}>
          <Banner icon={WifiOff} title={t('common.offline')} message={t('assistant.offlineHint')} />
        </View>
      )}
      {hasMessages ? <MessageList /> : <AssistantWelcome />}
      <View style={styles.footer}>
        {hasMessages && canAsk && !isKeyboardVisible && <QuickPromptRow />}
        <Composer />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.screen, paddingVertical: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingTop: spacing.xs },
});
