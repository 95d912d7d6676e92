import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import type { Answer } from '../../domain/conversation';
import { isUnfinished } from '../../domain/conversation';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { MIN_TOUCH_TARGET, spacing } from '../../theme/tokens';
import { useParksActions } from '../parks/ParksActions';
import { FeedCredit } from '../waits/FeedCredit';
import { AttractionCardList } from './AttractionCardList';
import { AnswerBubble, AnswerHeader } from './Bubbles';
import { FailureNotice } from './FailureNotice';
import { TypingIndicator } from './TypingIndicator';
import { useAssistantState } from './useAssistant';
import { WaitStamp } from './WaitStamp';

export interface AnswerMessageProps {
  storedAnswer: Answer;
  onReport: (answer: Answer) => void;
}

/** One answer, in any state. It is the only component that a streamed token re-renders. */
export function AnswerMessage({ storedAnswer, onReport }: AnswerMessageProps): ReactNode {
  const { t } = useTranslation();
  const { openRide } = useParksActions();
  const answer = useAssistantState(({ activeAnswer }) =>
    activeAnswer?.id === storedAnswer.id ? activeAnswer : storedAnswer,
  );
  const { status, text } = answer;
  const [wasDoneOnMount] = useState(status === 'done');
  useAnnouncement(status === 'done' && !wasDoneOnMount ? text : null);

  if (status === 'sending') {
    return <TypingIndicator />;
  }
  if (status === 'failed' && text === '') {
    return <FailureNotice answer={answer} isStandalone />;
  }
  return (
    <AnswerBubble aria-busy={status === 'streaming'}>
      <AnswerHeader>
        {answer.responder === 'builtin' && (
          <Text variant="caption" color="textSecondary">
            {t('assistant.builtIn')}
          </Text>
        )}
        {answer.waitsAsOf && <WaitStamp asOf={answer.waitsAsOf} />}
      </AnswerHeader>
      <Text selectable={status === 'done'}>
        {text}
        {status === 'streaming' && (
          <Text aria-hidden color="primary" style={styles.cursor}>
            {' ●'}
          </Text>
        )}
      </Text>
      <AttractionCardList cards={answer.cards} onOpen={openRide} />
      {answer.areWaitsUnavailable && (
        <Badge icon={ClockAlert} tone="warning" label={t('assistant.waitsUnavailable')} />
      )}
      {status === 'failed' && <FailureNotice answer={answer} />}
      <View style={styles.footer}>
        <View style={styles.credit}>
          <FeedCredit attribution={answer.attribution} isSample={answer.isSample} />
        </View>
        {answer.isReported ? (
          <Text variant="caption" color="textSecondary" style={styles.reported}>
            {t('assistant.report.done')}
          </Text>
        ) : (
          <IconButton
            icon={Flag}
            variant="plain"
            label={t('assistant.report.title')}
            isDisabled={isUnfinished(answer)}
            onPress={() => onReport(answer)}
          />
        )}
      </View>
    </AnswerBubble>
  );
}

const styles = StyleSheet.create({
  cursor: { fontSize: 13 },
  footer: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -spacing.sm,
    marginRight: -10,
    marginBottom: -10,
  },
  credit: { flex: 1 },
  reported: { paddingHorizontal: 10 },
});
