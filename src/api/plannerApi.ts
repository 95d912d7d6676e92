import { z } from 'zod';
import type { ParkId } from '../domain/parks';
import { attributionSchema } from '../domain/waits';
import type { components } from '../generated/api';
import type { HttpClient } from './httpClient';

type Schemas = components['schemas'];
export type Forecast = Schemas['ForecastResponse'];
export type DayPlanRequest = Schemas['DayPlanRequest'];
export type DayEstimate = Schemas['TimelineResponse'];
export type ItemOrder = Schemas['ItemOrderResponse'];
export type Timeline = Schemas['Timeline'];
export type StopEstimate = Schemas['StopEstimate'];
export type DayOrderRequest = Schemas['DayOrderRequest'];
export type DayOrder = Schemas['DayOrderResponse'];

export interface PlannerApi {
  /** Resolves with today's estimated waits of one ride. */
  getForecast: (parkId: ParkId, attractionId: string, signal?: AbortSignal) => Promise<Forecast>;
  estimateDay: (request: DayPlanRequest, signal?: AbortSignal) => Promise<DayEstimate>;
  optimizeDay: (request: DayPlanRequest, signal?: AbortSignal) => Promise<ItemOrder>;
}

/** Covers the wait in the server's optimizer queue. */
const OPTIMIZE_TIMEOUT_MS = 20_000;

const timeSchema = z.iso.time({ precision: -1 });
const hoursSchema = z
  .object({
    openTime: timeSchema,
    closeTime: timeSchema,
    isUsual: z.boolean(),
    isSample: z.boolean(),
  })
  .nullable();
const hourlyWaitSchema = z.object({ hour: z.int(), waitMinutes: z.int() });

const forecastSchema = z.object({
  date: z.iso.date(),
  hours: hoursSchema,
  waits: z.array(hourlyWaitSchema),
  currentHour: z.int().nullable(),
  bestHour: hourlyWaitSchema.nullable(),
  isSample: z.boolean(),
}) satisfies z.ZodType<Forecast>;

const timelineSchema = z.object({
  stops: z.array(
    z.object({
      id: z.string(),
      status: z.enum(['scheduled', 'after_closing', 'fixed_time_missed', 'closed']),
      time: timeSchema.nullable(),
      waitMinutes: z.int().nullable(),
    }),
  ),
  waitMinutes: z.int(),
  walkMinutes: z.int(),
});

const dayEstimateSchema = z.object({
  hours: hoursSchema,
  waitsAsOf: z.iso.datetime({ offset: true }).nullable(),
  attribution: attributionSchema.nullable(),
  isSample: z.boolean(),
  unestimatedStops: z.array(
    z.object({ id: z.string(), walkMinutes: z.int().nullable(), durationMinutes: z.int() }),
  ),
  timeline: timelineSchema,
}) satisfies z.ZodType<DayEstimate>;

const itemOrderSchema = dayEstimateSchema.extend({
  optimizedTimeline: timelineSchema.nullable(),
}) satisfies z.ZodType<ItemOrder>;

const reasonCodeSchema = z.enum([
  'past',
  'today',
  'fixed_time',
  'park_closed',
  'avoids_closed_date',
  'closes_later',
  'quieter_than_before',
  'quietest_date',
  'quieter_than_usual',
  'usual_crowds',
  'busier_than_usual',
  'no_crowd_history',
]);

const dayOrderSchema = z.object({
  days: z.array(
    z.object({
      id: z.string(),
      date: z.iso.date(),
      hours: hoursSchema,
      reason: z.object({ code: reasonCodeSchema, percent: z.int().nullable() }),
    }),
  ),
}) satisfies z.ZodType<DayOrder>;

/** Implements `AssistantApi.suggestDayOrder`. */
export function requestDayOrder(
  httpClient: HttpClient,
  data: DayOrderRequest,
  signal?: AbortSignal,
): Promise<DayOrder> {
  return httpClient.sendRequest({
    method: 'POST',
    url: '/plans/day-order',
    data,
    schema: dayOrderSchema,
    signal,
  });
}

export function createHttpPlannerApi({ sendRequest }: HttpClient): PlannerApi {
  return {
    getForecast: (parkId, attractionId, signal) =>
      sendRequest({
        url: '/forecast',
        params: { parkId, attractionId },
        schema: forecastSchema,
        signal,
      }),
    estimateDay: (data, signal) =>
      sendRequest({
        method: 'POST',
        url: '/plans/timeline',
        data,
        schema: dayEstimateSchema,
        signal,
      }),
    optimizeDay: (data, signal) =>
      sendRequest({
        method: 'POST',
        url: '/plans/item-order',
        data,
        schema: itemOrderSchema,
        signal,
        timeout: OPTIMIZE_TIMEOUT_MS,
      }),
  };
}
