import { z } from 'zod';
import type { AnswerSource, AttractionCard } from '../domain/conversation';
import { answerSourceSchema, attractionCardSchema } from '../domain/conversation';
import type { components } from '../generated/api';
import { ApiError } from './ApiError';
import { postEventStream } from './eventStream';
import type { HttpClient } from './httpClient';
import { parseBody } from './httpClient';
import type { DayOrder, DayOrderRequest } from './plannerApi';
import { requestDayOrder } from './plannerApi';

type Schemas = components['schemas'];

export type AssistantRequest = Required<Schemas['AssistantRequest']>;
export type AnswerReport = Schemas['ReportRequest'];

export type AnswerEvent =
  | { type: 'start'; source: AnswerSource; remainingMessageCount: number }
  | { type: 'delta'; text: string }
  | { type: 'attractions'; cards: AttractionCard[] };

export interface AssistantApi {
  /** Resolves when the answer is complete. Rejects with an `ApiError` if it fails or is cut off. */
  streamAnswer: (
    request: AssistantRequest,
    onEvent: (event: AnswerEvent) => void,
    signal: AbortSignal,
  ) => Promise<void>;
  reportAnswer: (report: AnswerReport, signal?: AbortSignal) => Promise<void>;
  /** Does not count towards the daily message limit. */
  suggestDayOrder: (request: DayOrderRequest, signal?: AbortSignal) => Promise<DayOrder>;
}

const startSchema = answerSourceSchema.extend({
  remainingMessageCount: z.int(),
}) satisfies z.ZodType<Omit<Schemas['StartEvent'], 'intent'>>;
const deltaSchema = z.object({ text: z.string() }) satisfies z.ZodType<Schemas['DeltaEvent']>;
const attractionsSchema = z.object({ items: z.array(attractionCardSchema) }) satisfies z.ZodType<{
  items: Omit<Schemas['AttractionCard'], 'minHeightCm'>[];
}>;
const errorSchema = z.object({ code: z.string() });

/** Returns null for an event that carries no content, or that a later server added. */
function parseEvent(name: string | undefined, data: unknown): AnswerEvent | null {
  switch (name) {
    case 'start': {
      const { remainingMessageCount, ...source } = parseBody(startSchema, data);
      return { type: 'start', source, remainingMessageCount };
    }
    case 'delta':
      return { type: 'delta', text: parseBody(deltaSchema, data).text };
    case 'attractions':
      return { type: 'attractions', cards: parseBody(attractionsSchema, data).items };
    case 'error':
      throw new ApiError(parseBody(errorSchema, data).code);
    default:
      return null;
  }
}

export function createHttpAssistantApi(httpClient: HttpClient): AssistantApi {
  return {
    streamAnswer: async (request, onEvent, signal) => {
      const eventNames = new Set<string | undefined>();
      await postEventStream(httpClient, {
        url: '/assistant',
        data: request,
        signal,
        onEvent: (name, data) => {
          eventNames.add(name);
          const event = parseEvent(name, data);
          if (event) {
            onEvent(event);
          }
        },
      });
      if (!eventNames.has('done')) {
        // A body without any event is not the server's, as on a Wi-Fi sign-in page.
        throw new ApiError(eventNames.size === 0 ? 'invalid_response' : 'network');
      }
    },
    suggestDayOrder: (request, signal) => requestDayOrder(httpClient, request, signal),
    reportAnswer: async (report, signal) => {
      await httpClient.sendRequest({
        url: '/assistant/reports',
        method: 'POST',
        data: report,
        schema: z.unknown(),
        signal,
      });
    },
  };
}
