import Check from 'lucide-react-native/icons/check';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { FeedCredit } from '../../components/rides/FeedCredit';
import { SampleDataBadge } from '../../components/SampleDataBadge';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { Answer } from '../../domain/conversation';
import { splitByNames } from '../../domain/conversation';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { MIN_TOUCH_TARGET, spacing } from '../../theme/tokens';
import { useParksActions } from '../parks/ParksActions';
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
  const { status, text, isReported } = answer;
  // Only an answer that ends on screen is spoken, not each stored one that scrolls into view.
  const [wasInProgress, setWasInProgress] = useState(false);
  if (!wasInProgress && (status === 'sending' || status === 'streaming')) {
    setWasInProgress(true);
  }
  const failureMessage =
    status === 'failed' && answer.errorCode !== 'stopped' ? t('assistant.failure.missing') : null;
  const resultMessage = status === 'done' ? text : failureMessage;
  useAnnouncement(wasInProgress ? resultMessage : null);

  if (status === 'sending') {
    return <TypingIndicator />;
  }
  if (status === 'failed' && text === '') {
    return <FailureNotice answer={answer} isStandalone />;
  }
  return (
    <AnswerBubble aria-busy={status === 'streaming'}>
      <View style={styles.header}>
        <View style={styles.source}>
          <AnswerHeader>
            {answer.responder === 'builtin' && (
              <Text variant="caption" color="textSecondary">
                {t('assistant.builtIn')}
              </Text>
            )}
            {answer.waitsAsOf && <WaitStamp asOf={answer.waitsAsOf} />}
          </AnswerHeader>
        </View>
        <Touchable
          aria-label={t(isReported ? 'assistant.report.done' : 'assistant.report.title')}
          disabled={isReported || status === 'streaming'}
          style={styles.reportButton}
          onPress={() => onReport(answer)}>
          <Icon icon={isReported ? Check : Flag} color="textSecondary" size={16} />
        </Touchable>
      </View>
      <AnswerText answer={answer} />
      <AttractionCardList cards={answer.cards} onOpen={openRide} />
      {answer.areWaitsUnavailable && (
        <Badge icon={ClockAlert} tone="warning" label={t('assistant.waitsUnavailable')} />
      )}
      {answer.isSample && <SampleDataBadge />}
      {status === 'failed' && <FailureNotice answer={answer} />}
      {answer.attribution && <FeedCredit attribution={answer.attribution} style={styles.credit} />}
    </AnswerBubble>
  );
}

/** The answer's plain text, with the names of its rides in bold and a cursor while it streams. */
function AnswerText({ answer: { text, cards, status } }: { answer: Answer }): ReactNode {
  const segments = splitByNames(
    text,
    cards.map(card => card.name),
  );
  return (
    <Text selectable={status === 'done'}>
      {segments.map((segment, index) =>
        segment.isName ? (
          <Text key={index} variant="titleSmall" style={styles.name}>
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
      {status === 'streaming' && (
        <Text aria-hidden color="primary">
          {' ●'}
        </Text>
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start' },
  source: { flex: 1 },
  // The negative margins keep the full touch target without making the header taller.
  reportButton: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: -10,
    marginRight: -14,
  },
  name: { lineHeight: 23 },
  credit: { marginTop: -spacing.sm, marginBottom: -spacing.md },
});
