import { useStore } from 'zustand';
import { useSessionResource } from '../../context/SessionContext';
import type { Answer, Question } from '../../domain/conversation';
import { useIsOnline } from '../../hooks/useDeviceState';
import { useToday } from '../../hooks/useToday';
import { useRemainingStops } from '../../hooks/useTrip';
import type { ConversationState } from '../../storage/conversationStore';
import { createConversationStore } from '../../storage/conversationStore';
import { useParkId } from '../parks/useParkSelection';
import type { AssistantState, QuestionContext } from './assistantStore';
import { createAssistantStore } from './assistantStore';

/** Whether a question can be sent now, or else why not. */
export type Availability = 'available' | 'thinking' | 'answering' | 'offline' | 'limited';

export function useConversationState<Value>(select: (state: ConversationState) => Value): Value {
  return useStore(useSessionResource(createConversationStore), select);
}

export function useAssistantState<Value>(select: (state: AssistantState) => Value): Value {
  return useStore(useSessionResource(createAssistantStore), select);
}

/** Returns how many questions are left today in Orlando, or null before the day's first one. */
export function useRemainingQuestionCount(): number | null {
  const dailyLimit = useAssistantState(state => state.dailyLimit);
  const today = useToday();
  return dailyLimit?.parkDate === today ? dailyLimit.remainingCount : null;
}

export function useAvailability(): Availability {
  const answerStatus = useAssistantState(state => state.activeAnswer?.status);
  const isLimited = useRemainingQuestionCount() === 0;
  const isOnline = useIsOnline();
  if (answerStatus) {
    return answerStatus === 'sending' ? 'thinking' : 'answering';
  }
  if (isLimited) {
    return 'limited';
  }
  return isOnline ? 'available' : 'offline';
}

export interface QuestionActions {
  /** Returns whether the question was sent. */
  askQuestion: (question: Pick<Question, 'text' | 'isQuickPrompt'>) => boolean;
  retryAnswer: (answer: Answer) => void;
}

/** Returns actions that send the current park and the rest of today's plan with a question. */
export function useQuestionActions(): QuestionActions {
  const { askQuestion, retryAnswer } = useSessionResource(createAssistantStore).getState();
  const parkId = useParkId();
  const stops = useRemainingStops(parkId);
  const context: QuestionContext = {
    parkId,
    remainingStops: stops.map(({ title, attractionId, time }) => ({ title, attractionId, time })),
  };
  return {
    askQuestion: question => askQuestion(question, context),
    retryAnswer: answer => retryAnswer(answer, context),
  };
}
