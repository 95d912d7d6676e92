import type { ReactNode } from 'react';
import { memo, useCallback, useEffect, useMemo, useRef, useState } from 'react';
import type { LayoutChangeEvent, ListRenderItem } from 'react-native';
import { FlatList, StyleSheet, View } from 'react-native';
import type { Answer, Message } from '../../domain/conversation';
import { spacing } from '../../theme/tokens';
import { AnswerMessage } from './AnswerMessage';
import { QuestionBubble } from './Bubbles';
import { DailyLimitCard } from './DailyLimitCard';
import { ReportSheet } from './ReportSheet';
import { useAvailability, useConversationState } from './useAssistant';

function getMessageKey(message: Message): string {
  return message.id;
}

/** The thread, newest message at the bottom. Scrolling to the top reads earlier pages. */
export function MessageList(): ReactNode {
  const messages = useConversationState(state => state.messages);
  const loadEarlierMessages = useConversationState(state => state.loadEarlierMessages);
  const isLimited = useAvailability() === 'limited';
  const newestFirst = useMemo(() => [...messages].reverse(), [messages]);
  const newestId = newestFirst[0]?.id;
  const [reportedAnswer, setReportedAnswer] = useState<Answer | null>(null);
  const listRef = useRef<FlatList<Message>>(null);
  const viewportHeight = useRef(0);
  const isFollowingNewest = useRef(true);

  useEffect(() => {
    isFollowingNewest.current = true;
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [newestId, isLimited]);

  // When the newest item outgrows the list, its start stays in view: an answer's recommendation.
  const scrollToItemStart = useCallback(({ nativeEvent }: LayoutChangeEvent) => {
    const offset = nativeEvent.layout.height + spacing.xs - viewportHeight.current;
    if (isFollowingNewest.current && viewportHeight.current > 0 && offset > 0) {
      listRef.current?.scrollToOffset({ offset, animated: false });
    }
  }, []);

  const renderMessage = useCallback<ListRenderItem<Message>>(
    ({ item, index }) => (
      <MessageRow
        message={item}
        onLayout={index === 0 && !isLimited ? scrollToItemStart : undefined}
        onReport={setReportedAnswer}
      />
    ),
    [isLimited, scrollToItemStart],
  );

  return (
    <>
      <FlatList
        inverted
        ref={listRef}
        data={newestFirst}
        keyExtractor={getMessageKey}
        renderItem={renderMessage}
        initialNumToRender={6}
        windowSize={7}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          isLimited ? (
            <View style={styles.row} onLayout={scrollToItemStart}>
              <DailyLimitCard />
            </View>
          ) : null
        }
        onEndReached={loadEarlierMessages}
        onLayout={({ nativeEvent }) => {
          viewportHeight.current = nativeEvent.layout.height;
        }}
        onScrollBeginDrag={() => {
          isFollowingNewest.current = false;
        }}
      />
      <ReportSheet answer={reportedAnswer} onClose={() => setReportedAnswer(null)} />
    </>
  );
}

interface MessageRowProps {
  message: Message;
  onLayout?: (event: LayoutChangeEvent) => void;
  onReport: (answer: Answer) => void;
}

const MessageRow = memo(function MessageRowView({
  message,
  onLayout,
  onReport,
}: MessageRowProps): ReactNode {
  return (
    <View style={styles.row} onLayout={onLayout}>
      {message.role === 'user' ? (
        <QuestionBubble text={message.text} />
      ) : (
        <AnswerMessage storedAnswer={message} onReport={onReport} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  // The list is inverted, so `flex-end` puts a short thread at the top.
  content: { flexGrow: 1, justifyContent: 'flex-end', paddingHorizontal: spacing.screen },
  row: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
