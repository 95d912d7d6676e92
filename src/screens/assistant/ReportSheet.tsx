import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { AnswerReport } from '../../api/assistantApi';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { SelectionRow } from '../../components/SelectionRow';
import { Sheet } from '../../components/sheet/Sheet';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useToast } from '../../components/toast/useToast';
import { useApis } from '../../context/SessionContext';
import type { Answer } from '../../domain/conversation';
import { countCharacters } from '../../domain/textLength';
import { useApiErrorMessage } from '../../hooks/useApiErrorMessage';
import { useSetting } from '../../hooks/useSettings';
import { useConversationState } from './useAssistant';

const REASONS = ['incorrect', 'unsafe', 'offensive', 'other'] as const;
const MAX_COMMENT_LENGTH = 500;

export interface ReportSheetProps {
  /** The sheet is open while this is not null. */
  answer: Answer | null;
  onClose: () => void;
}

export function ReportSheet({ answer, onClose }: ReportSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={answer !== null} onClose={onClose} title={t('assistant.report.title')}>
      {answer && <ReportForm answer={answer} onSent={onClose} />}
    </Sheet>
  );
}

function ReportForm({ answer, onSent }: { answer: Answer; onSent: () => void }): ReactNode {
  const { t } = useTranslation();
  const { assistant } = useApis();
  const language = useSetting('language');
  const showToast = useToast();
  const getErrorMessage = useApiErrorMessage();
  const replaceMessage = useConversationState(state => state.replaceMessage);
  const [reason, setReason] = useState<AnswerReport['reason']>('incorrect');
  const [comment, setComment] = useState('');
  const isCommentTooLong = countCharacters(comment) > MAX_COMMENT_LENGTH;

  const submission = useMutation({
    mutationFn: () =>
      assistant.reportAnswer({
        answer: answer.text,
        reason,
        comment: comment || null,
        responder: answer.responder,
        language,
        parkId: answer.parkId,
      }),
    onSuccess: () => {
      replaceMessage({ ...answer, isReported: true });
      onSent();
      showToast({ message: t('assistant.report.sent') });
    },
  });

  return (
    <>
      <Text variant="bodySmall" color="textSecondary">
        {t('assistant.report.note')}
      </Text>
      <View role="radiogroup" aria-label={t('assistant.report.title')}>
        {REASONS.map(item => (
          <SelectionRow
            key={item}
            role="radio"
            title={t(`assistant.report.reasons.${item}`)}
            isChecked={item === reason}
            onChange={() => setReason(item)}
          />
        ))}
      </View>
      <TextField
        label={t('assistant.report.comment')}
        errorMessage={
          isCommentTooLong ? t('assistant.report.tooLong', { limit: MAX_COMMENT_LENGTH }) : null
        }
        onChangeText={text => setComment(text.trim())}
      />
      {submission.isError && <FieldError message={getErrorMessage(submission.error)} />}
      <Button
        label={t('assistant.report.send')}
        isDisabled={isCommentTooLong}
        isLoading={submission.isPending}
        onPress={() => submission.mutate()}
      />
    </>
  );
}
