import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ApiError } from '../../api/ApiError';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import type { Answer } from '../../domain/conversation';
import { useApiErrorMessage } from '../../hooks/useApiErrorMessage';
import { spacing } from '../../theme/tokens';
import { AnswerBubble } from './Bubbles';
import { useAvailability, useQuestionActions } from './useAssistant';

export interface FailureNoticeProps {
  answer: Answer;
  /** Draws a bubble of its own, for an answer that has no text. */
  isStandalone?: boolean;
}

/** Says why an answer is missing or incomplete, and offers Retry. */
export function FailureNotice({ answer, isStandalone = false }: FailureNoticeProps): ReactNode {
  const { t } = useTranslation();
  const availability = useAvailability();
  const { retryAnswer } = useQuestionActions();
  const getErrorMessage = useApiErrorMessage();
  const errorCode = answer.errorCode ?? '';
  const isStopped = errorCode === 'stopped';

  function getReason(): string {
    if (availability === 'offline') {
      return t('assistant.failure.offline');
    }
    if (errorCode === 'interrupted' || errorCode === 'daily_limit_reached') {
      return t(`assistant.failure.${errorCode}`);
    }
    return getErrorMessage(new ApiError(errorCode));
  }

  // The limit card below the thread already explains this answer.
  if (errorCode === 'daily_limit_reached' && availability === 'limited') {
    return null;
  }
  const failureTitle = t(isStandalone ? 'assistant.failure.missing' : 'assistant.failure.partial');
  const Frame = isStandalone ? AnswerBubble : View;
  return (
    <Frame style={styles.row}>
      <IconTile
        icon={isStopped ? CircleStop : CircleAlert}
        tone={isStopped ? 'neutral' : 'error'}
      />
      <View style={styles.texts}>
        <Text variant="titleDense">
          {isStopped ? t('assistant.failure.stopped') : failureTitle}
        </Text>
        {!isStopped && (
          <Text variant="bodySmall" color="textSecondary">
            {getReason()}
          </Text>
        )}
      </View>
      <Button
        isSmall
        variant="tonal"
        icon={RotateCw}
        label={t('common.retry')}
        isDisabled={availability !== 'available'}
        style={styles.button}
        onPress={() => retryAnswer(answer)}
      />
    </Frame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  texts: { flexGrow: 1, flexBasis: 130, gap: 2 },
  button: { marginLeft: 'auto' },
});
