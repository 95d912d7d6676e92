import { z } from 'zod';
import type { StoreApi } from 'zustand';
import { createStore } from 'zustand';
import { ApiError, hasErrorCode } from '../../api/ApiError';
import type { AnswerEvent, AssistantRequest } from '../../api/assistantApi';
import type { Session } from '../../context/session';
import type { Answer, Question } from '../../domain/conversation';
import { createPendingAnswer, findQuestion, getHistory } from '../../domain/conversation';
import type { ParkId } from '../../domain/parks';
import { getParkDate } from '../../domain/parks';
import { createConversationStore } from '../../storage/conversationStore';
import type { DailyLimit } from '../../storage/dailyLimitRecord';
import { dailyLimitRecordType } from '../../storage/dailyLimitRecord';

const ANSWER_TIMEOUT_MS = 30_000;

/** Where the user is at the moment of asking. */
export interface QuestionContext {
  parkId: ParkId | null;
  remainingStops: AssistantRequest['remainingStops'];
}

export interface AssistantState {
  /** The answer in progress. Tokens change only this, so that they re-render one message. */
  activeAnswer: Answer | null;
  dailyLimit: DailyLimit | null;
  /** The unsent text, which outlives the input when the user leaves the segment. */
  draft: string;
  setDraft: (draft: string) => void;
  /** Returns false, and sends nothing, while the thread is loading or an answer is in progress. */
  askQuestion: (
    question: Pick<Question, 'text' | 'isQuickPrompt'>,
    context: QuestionContext,
  ) => boolean;
  retryAnswer: (answer: Answer, context: QuestionContext) => void;
  stopAnswer: () => void;
}

function applyEvent(answer: Answer, event: AnswerEvent): Answer {
  switch (event.type) {
    case 'start':
      return { ...answer, ...event.source };
    case 'delta':
      return { ...answer, status: 'streaming', text: answer.text + event.text };
    case 'attractions':
      return { ...answer, cards: event.cards };
  }
}

/** Sends questions, and moves each finished answer into the conversation store. */
export function createAssistantStore(session: Session): StoreApi<AssistantState> {
  const { apis, records, services, settingsStore } = session;
  const conversationStore = session.getResource(createConversationStore);
  let cancelAnswer: ((errorCode: string) => void) | null = null;

  function saveDailyLimit(remainingCount: number, time: Date): void {
    const dailyLimit = { parkDate: getParkDate(time), remainingCount };
    store.setState({ dailyLimit });
    void records.writeRecord(dailyLimitRecordType, dailyLimit);
  }

  /** Dates the limit by the server's `resetsAt`, since the phone's clock may be past midnight. */
  function saveExhaustedLimit({ details }: ApiError): void {
    const { data: resetsAt } = z.iso.datetime({ offset: true }).safeParse(details.resetsAt);
    saveDailyLimit(0, resetsAt ? new Date(Date.parse(resetsAt) - 1) : services.clock.getNow());
  }

  function createRequest(question: Question, context: QuestionContext): AssistantRequest {
    const { language, partyAges, partyHeightsCm, aiConsent } = settingsStore.getState().settings;
    return {
      ...context,
      language,
      partyAges,
      partyHeightsCm: partyAges.map((_, index) => partyHeightsCm[index] ?? null),
      question: question.text,
      history: getHistory(conversationStore.getState().messages, question),
      isModelAllowed: !question.isQuickPrompt && aiConsent === 'granted',
    };
  }

  async function streamAnswer(request: AssistantRequest, pendingAnswer: Answer): Promise<void> {
    const abortController = new AbortController();
    let answer = pendingAnswer;
    let cancelCode: string | undefined;
    let remainingCount: number | undefined;
    cancelAnswer = errorCode => {
      cancelCode = errorCode;
      abortController.abort();
    };
    const timer = setTimeout(cancelAnswer, ANSWER_TIMEOUT_MS, 'timeout');
    store.setState({ activeAnswer: answer });

    function receiveEvent(event: AnswerEvent): void {
      answer = applyEvent(answer, event);
      store.setState({ activeAnswer: answer });
      if (event.type === 'start') {
        remainingCount = event.remainingMessageCount;
      }
    }

    try {
      await apis.assistant.streamAnswer(request, receiveEvent, abortController.signal);
      answer = { ...answer, status: 'done' };
    } catch (error) {
      const errorCode = cancelCode ?? (error instanceof ApiError ? error.code : 'unexpected');
      answer = { ...answer, status: 'failed', errorCode };
      if (hasErrorCode(error, 'daily_limit_reached')) {
        saveExhaustedLimit(error);
      }
    }
    // The server may not count a failed answer, in which case `remainingCount` is too low.
    if (answer.status === 'done' && remainingCount !== undefined) {
      saveDailyLimit(remainingCount, services.clock.getNow());
    }
    clearTimeout(timer);
    cancelAnswer = null;
    conversationStore.getState().replaceMessage(answer);
    store.setState({ activeAnswer: null });
  }

  const store = createStore<AssistantState>((setState, getState) => ({
    activeAnswer: null,
    dailyLimit: null,
    draft: '',
    setDraft: draft => setState({ draft }),

    askQuestion: (fields, context) => {
      const {
        status,
        conversation: storedConversation,
        appendMessages,
      } = conversationStore.getState();
      if (status !== 'ready' || getState().activeAnswer) {
        return false;
      }
      const conversation = storedConversation ?? {
        id: services.createId(),
        parkId: context.parkId,
        createdAt: services.clock.getNow().toISOString(),
        messageCount: 0,
      };
      const question: Question = {
        ...fields,
        id: services.createId(),
        conversationId: conversation.id,
        index: conversation.messageCount,
        role: 'user',
      };
      const answer = createPendingAnswer(services.createId(), question, context.parkId);
      appendMessages(conversation, [question, answer]);
      void streamAnswer(createRequest(question, context), answer);
      return true;
    },

    retryAnswer: (failedAnswer, context) => {
      const question = findQuestion(conversationStore.getState().messages, failedAnswer);
      if (question && !getState().activeAnswer) {
        const answer = createPendingAnswer(failedAnswer.id, question, context.parkId);
        void streamAnswer(createRequest(question, context), answer);
      }
    },

    stopAnswer: () => cancelAnswer?.('stopped'),
  }));

  // The server enforces the limit, so an unreadable copy only delays the notice.
  records.readRecord(dailyLimitRecordType).then(
    stored => store.setState(({ dailyLimit }) => ({ dailyLimit: dailyLimit ?? stored })),
    () => undefined,
  );
  return store;
}
