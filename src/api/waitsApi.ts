import { z } from 'zod';
import type { ParkId } from '../domain/parks';
import { PARK_IDS } from '../domain/parks';
import type { ParkWaits } from '../domain/waits';
import { attributionSchema, WAIT_STATUSES } from '../domain/waits';
import type { Unsubscribe } from '../platform/observable';
import type { HttpClient } from './httpClient';
import { parseJson } from './parseJson';
import { openReconnectingSocket } from './reconnectingSocket';

export interface WaitsApi {
  getWaits: (parkId: ParkId, signal?: AbortSignal) => Promise<ParkWaits>;
  /** Calls `onWaits` on each connection and each change, and reconnects until unsubscribed. */
  subscribeToWaits: (parkId: ParkId, onWaits: (parkWaits: ParkWaits) => void) => Unsubscribe;
}

const timeSchema = z.iso.datetime({ offset: true });

const parkWaitsSchema = z.object({
  parkId: z.enum(PARK_IDS),
  asOf: timeSchema.nullable(),
  attribution: attributionSchema.nullable(),
  isSample: z.boolean(),
  parkStatus: z.enum(['open', 'closed', 'unknown']),
  opensAt: timeSchema.nullable(),
  closesAt: timeSchema.nullable(),
  waits: z.array(
    z.object({
      attractionId: z.string(),
      name: z.string(),
      status: z.enum(WAIT_STATUSES).catch('unknown'),
      waitMinutes: z.number().nullable(),
      showTimes: z.array(timeSchema),
    }),
  ),
}) satisfies z.ZodType<ParkWaits>;

export function createHttpWaitsApi(httpClient: HttpClient): WaitsApi {
  const socketBaseUrl = httpClient.baseUrl.replace(/^http/, 'ws');
  return {
    getWaits: (parkId, signal) =>
      httpClient.sendRequest({
        url: '/waits',
        params: { parkId },
        schema: parkWaitsSchema,
        signal,
      }),
    subscribeToWaits: (parkId, onWaits) =>
      openReconnectingSocket({
        url: `${socketBaseUrl}/waits/live?parkId=${parkId}`,
        protocol: httpClient.session.installId,
        onMessage: text => {
          const result = parkWaitsSchema.safeParse(parseJson(text));
          if (result.success) {
            onWaits(result.data);
          }
        },
      }),
  };
}
