import { ApiError } from '../../src/api/ApiError';
import type {
  AnswerEvent,
  AnswerReport,
  AssistantApi,
  AssistantRequest,
} from '../../src/api/assistantApi';
import type { DayOrder, DayOrderRequest } from '../../src/api/plannerApi';
import type { AnswerSource, AttractionCard } from '../../src/domain/conversation';
import type { Language } from '../../src/domain/languages';
import type { Clock } from '../../src/platform/clock';
import { createReversedDayOrder } from './FakePlannerApi';

const ANSWERS: Record<Language, string> = {
  en: 'Start with Mad Tea Party.',
  es: 'Empieza por Mad Tea Party.',
  pt: 'Comece por Mad Tea Party.',
  fr: 'Commencez par Mad Tea Party.',
  de: 'Fang mit Mad Tea Party an.',
  it: 'Inizia da Mad Tea Party.',
  ja: 'まずは Mad Tea Party がおすすめです。',
};

const CARD: AttractionCard = {
  attractionId: 'magic-kingdom--mad-tea-party',
  parkId: 'magic-kingdom',
  name: 'Mad Tea Party',
  category: 'spinner',
  status: 'operating',
  waitMinutes: 10,
  minHeightInches: 0,
  isMeasurementNeeded: false,
};

/** An answer that stays open until the test ends it, or the app aborts it. */
export interface FakeAnswerStream {
  signal: AbortSignal;
  sendStart: () => void;
  sendText: (text: string) => void;
  finish: () => void;
  fail: (code: string) => void;
}

/** Gives one fixed answer in the request's language, with waits as of the time of `clock`. */
export class FakeAssistantApi implements AssistantApi {
  /** When set, every request rejects with it, as with the 429 of `daily_limit_reached`. */
  error: ApiError | null = null;
  /** When true, an answer sends nothing by itself, which causes a timeout. See `streams`. */
  isPaused = false;
  source: Partial<AnswerSource> = {};
  cards = [CARD];
  remainingMessageCount = 59;
  readonly requests: AssistantRequest[] = [];
  readonly streams: FakeAnswerStream[] = [];
  readonly reports: AnswerReport[] = [];

  constructor(private readonly clock: Clock) {}

  async streamAnswer(
    request: AssistantRequest,
    onEvent: (event: AnswerEvent) => void,
    signal: AbortSignal,
  ): Promise<void> {
    this.requests.push(request);
    if (this.error) {
      throw this.error;
    }
    await new Promise<void>((resolve, reject) => {
      const stream: FakeAnswerStream = {
        signal,
        sendStart: () => onEvent(this.createStartEvent(request)),
        sendText: text => onEvent({ type: 'delta', text }),
        finish: () => {
          onEvent({ type: 'attractions', cards: this.cards });
          resolve();
        },
        fail: code => reject(new ApiError(code)),
      };
      this.streams.push(stream);
      signal.addEventListener('abort', () => stream.fail('cancelled'));
      if (!this.isPaused) {
        stream.sendStart();
        stream.sendText(ANSWERS[request.language]);
        stream.finish();
      }
    });
  }

  async reportAnswer(report: AnswerReport): Promise<void> {
    if (this.error) {
      throw this.error;
    }
    this.reports.push(report);
  }

  async suggestDayOrder(request: DayOrderRequest): Promise<DayOrder> {
    if (this.error) {
      throw this.error;
    }
    return createReversedDayOrder(request);
  }

  private createStartEvent({ isModelAllowed }: AssistantRequest): AnswerEvent {
    const source: AnswerSource = {
      responder: isModelAllowed ? 'model' : 'builtin',
      waitsAsOf: this.clock.getNow().toISOString(),
      areWaitsUnavailable: false,
      attribution: null,
      isSample: false,
      ...this.source,
    };
    return { type: 'start', source, remainingMessageCount: this.remainingMessageCount };
  }
}
