import { z } from 'zod';
import { ATTRACTION_CATEGORIES } from './attractions';
import { PARK_IDS } from './parks';
import { attributionSchema, WAIT_STATUSES } from './waits';

export const MAX_QUESTION_LENGTH = 2_000;
export const DAILY_MESSAGE_LIMIT = 60;
const MAX_HISTORY_EXCHANGES = 3;

export const attractionCardSchema = z.object({
  attractionId: z.string(),
  parkId: z.enum(PARK_IDS),
  name: z.string(),
  category: z.enum(ATTRACTION_CATEGORIES).catch('walkthrough'),
  status: z.enum(WAIT_STATUSES).catch('unknown'),
  waitMinutes: z.number().nullable(),
  minHeightInches: z.number().nullable(),
  isMeasurementNeeded: z.boolean(),
});

/** Who wrote an answer, and from which data. */
export const answerSourceSchema = z.object({
  responder: z.enum(['model', 'builtin']),
  waitsAsOf: z.iso.datetime({ offset: true }).nullable(),
  areWaitsUnavailable: z.boolean(),
  attribution: attributionSchema.nullable(),
  isSample: z.boolean(),
});

const messageFields = {
  id: z.string(),
  conversationId: z.string(),
  /** Position in the conversation. An answer directly follows its question. */
  index: z.int().nonnegative(),
  text: z.string(),
};

const questionSchema = z.object({
  ...messageFields,
  role: z.literal('user'),
  /** A quick prompt never goes to a language model. */
  isQuickPrompt: z.boolean(),
});

const answerSchema = z.object({
  ...messageFields,
  ...answerSourceSchema.shape,
  role: z.literal('assistant'),
  status: z.enum(['sending', 'streaming', 'done', 'failed']),
  parkId: z.enum(PARK_IDS).nullable(),
  cards: z.array(attractionCardSchema),
  /** Why the answer failed: an API error code, `stopped` or `interrupted`. */
  errorCode: z.string().nullable(),
  isReported: z.boolean(),
});

export const messageSchema = z.discriminatedUnion('role', [questionSchema, answerSchema]);

export const conversationSchema = z.object({
  id: z.string(),
  parkId: z.enum(PARK_IDS).nullable(),
  createdAt: z.iso.datetime(),
  messageCount: z.int().nonnegative(),
});

export type AttractionCard = z.infer<typeof attractionCardSchema>;
export type AnswerSource = z.infer<typeof answerSourceSchema>;
export type Question = z.infer<typeof questionSchema>;
export type Answer = z.infer<typeof answerSchema>;
export type Message = Question | Answer;
export type Conversation = z.infer<typeof conversationSchema>;
export type Turn = Pick<Message, 'role' | 'text'>;

/** Returns the empty answer to `question`, as it is before the first event. */
export function createPendingAnswer(
  id: string,
  question: Question,
  parkId: Answer['parkId'],
): Answer {
  return {
    id,
    conversationId: question.conversationId,
    index: question.index + 1,
    role: 'assistant',
    text: '',
    status: 'sending',
    parkId,
    responder: 'builtin',
    waitsAsOf: null,
    areWaitsUnavailable: false,
    attribution: null,
    isSample: false,
    cards: [],
    errorCode: null,
    isReported: false,
  };
}

export function isUnfinished(message: Message): message is Answer {
  return message.role === 'assistant' && ['sending', 'streaming'].includes(message.status);
}

/** Returns the question that `answer` replies to, if it is among `messages`. */
export function findQuestion(messages: readonly Message[], answer: Answer): Question | undefined {
  const message = messages.find(({ index }) => index === answer.index - 1);
  return message?.role === 'user' ? message : undefined;
}

/** Returns the last answered questions before `question` with their answers, oldest first. */
export function getHistory(messages: readonly Message[], question: Question): Turn[] {
  return messages
    .filter(message => message.role === 'assistant')
    .filter(answer => answer.index < question.index && answer.status === 'done')
    .slice(-MAX_HISTORY_EXCHANGES)
    .flatMap(answer => [findQuestion(messages, answer) ?? [], answer].flat())
    .map(({ role, text }) => ({ role, text }));
}

/** Splits `text` around each literal occurrence of one of `names`, preferring the longest. */
export function splitByNames(
  text: string,
  names: readonly string[],
): { text: string; isName: boolean }[] {
  const patterns = names
    .filter(Boolean)
    .sort((first, second) => second.length - first.length)
    .map(name => name.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&'));
  const segments = patterns.length > 0 ? text.split(new RegExp(`(${patterns.join('|')})`)) : [text];
  return segments.map((segment, index) => ({ text: segment, isName: index % 2 === 1 }));
}
