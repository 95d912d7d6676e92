import { ApiError } from '../../src/api/ApiError';
import type {
  DayEstimate,
  DayOrder,
  DayOrderRequest,
  DayPlanRequest,
  Forecast,
  ItemOrder,
  PlannerApi,
  Timeline,
} from '../../src/api/plannerApi';

const HOURS = { openTime: '09:00', closeTime: '21:00', isUsual: false, isSample: false };
const HOURLY_WAITS = [20, 35, 45, 55, 60, 55, 55, 50, 45, 40, 20, 25];

/** Starts one stop an hour from 09:00, with the same wait at every ride. */
function createTimeline(stops: DayPlanRequest['stops'], waitMinutes: number): Timeline {
  return {
    stops: stops.map((stop, index) => ({
      id: stop.id,
      status: 'scheduled',
      time: `${String((9 + index) % 24).padStart(2, '0')}:00`,
      waitMinutes: stop.kind === 'ride' ? waitMinutes : null,
    })),
    waitMinutes: stops.filter(stop => stop.kind === 'ride').length * waitMinutes,
    walkMinutes: 0,
  };
}

/** Gives the days their dates in reverse order. */
export function createReversedDayOrder({ days, freeDates = [] }: DayOrderRequest): DayOrder {
  const dates = [...days.flatMap(day => day.date ?? []), ...freeDates];
  return {
    days: [...days].reverse().map((day, index) => ({
      id: day.id,
      date: dates[index] ?? '',
      hours: HOURS,
      reason: { code: 'quieter_than_usual', percent: 12 },
    })),
  };
}

/** Estimates 50 minutes for each ride, and 20 in its optimized order, which is the reverse. */
export class FakePlannerApi implements PlannerApi {
  forecast: Forecast = {
    date: '2027-03-16',
    hours: HOURS,
    waits: HOURLY_WAITS.map((waitMinutes, index) => ({ hour: 9 + index, waitMinutes })),
    currentHour: 14,
    bestHour: { hour: 19, waitMinutes: 20 },
    isSample: false,
  };
  /** Replaces fields of the next estimates and optimized orders. */
  overrides: Partial<ItemOrder> = {};
  /** When set, every request rejects with it. */
  errorCode: string | null = null;
  readonly optimizeRequests: DayPlanRequest[] = [];

  async getForecast(): Promise<Forecast> {
    this.throwIfFailing();
    return this.forecast;
  }

  async estimateDay({ stops }: DayPlanRequest): Promise<DayEstimate> {
    this.throwIfFailing();
    return {
      hours: HOURS,
      waitsAsOf: null,
      attribution: null,
      isSample: false,
      unestimatedStops: [],
      timeline: createTimeline(stops, 50),
      ...this.overrides,
    };
  }

  async optimizeDay(request: DayPlanRequest): Promise<ItemOrder> {
    this.optimizeRequests.push(request);
    const optimizedTimeline = createTimeline([...request.stops].reverse(), 20);
    return { optimizedTimeline, ...(await this.estimateDay(request)) };
  }

  private throwIfFailing(): void {
    if (this.errorCode) {
      throw new ApiError(this.errorCode);
    }
  }
}
