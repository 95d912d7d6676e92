import { z } from 'zod';
import type { components } from '../generated/api';
import { MINUTE_MS } from './duration';

export type ParkWaits = components['schemas']['ParkWaits'];
export type AttractionWait = components['schemas']['AttractionWait'];
export type Attribution = components['schemas']['Attribution'];

export const attributionSchema = z.object({ text: z.string(), url: z.string() });

export const WAIT_STATUSES = ['operating', 'down', 'closed', 'refurbishment', 'unknown'] as const;

export type WaitStatus = (typeof WAIT_STATUSES)[number];
export type WaitLevel = 'short' | 'medium' | 'long';

export const MAX_SHORT_WAIT_MINUTES = 20;
const MAX_MEDIUM_WAIT_MINUTES = 45;
const MAX_LIVE_AGE_MS = 15 * MINUTE_MS;

/** A park's waits, with the phone's time at which they stop being live. */
export interface WaitSnapshot {
  parkWaits: ParkWaits;
  expiresAtMs: number;
}

export function getWaitLevel(waitMinutes: number): WaitLevel {
  if (waitMinutes <= MAX_SHORT_WAIT_MINUTES) {
    return 'short';
  }
  return waitMinutes <= MAX_MEDIUM_WAIT_MINUTES ? 'medium' : 'long';
}

/** Returns the snapshot that follows `previous` when `parkWaits` arrives at `nowMs`. */
export function updateSnapshot(
  previous: WaitSnapshot | undefined,
  parkWaits: ParkWaits,
  nowMs: number,
): WaitSnapshot {
  if (parkWaits.asOf === null) {
    return { parkWaits, expiresAtMs: nowMs + MAX_LIVE_AGE_MS };
  }
  const asOfMs = Date.parse(parkWaits.asOf);
  const previousAsOfMs = Date.parse(previous?.parkWaits.asOf ?? '');
  if (previous && asOfMs <= previousAsOfMs) {
    // A slow response can arrive after a newer message from the socket.
    return asOfMs < previousAsOfMs ? previous : { ...previous, parkWaits };
  }
  // The server sends only live waits, so any other age means that the phone's clock is wrong.
  const isClockPlausible = asOfMs <= nowMs && nowMs - asOfMs <= MAX_LIVE_AGE_MS;
  return { parkWaits, expiresAtMs: (isClockPlausible ? asOfMs : nowMs) + MAX_LIVE_AGE_MS };
}

/** Returns the snapshot's waits, without rows, stamp or park status once they are no longer live. */
export function getCurrentWaits(snapshot: WaitSnapshot, nowMs: number): ParkWaits {
  const { parkWaits, expiresAtMs } = snapshot;
  return nowMs <= expiresAtMs
    ? parkWaits
    : { ...parkWaits, asOf: null, parkStatus: 'unknown', waits: [] };
}
