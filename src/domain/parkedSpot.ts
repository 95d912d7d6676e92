import { z } from 'zod';
import type { Coordinates } from './geometry';

export const MAX_NOTE_LENGTH = 120;

/** In the order of `ParkedSpot.checklistDone`. */
export const CHECKLIST_ITEMS = ['seats', 'bags', 'documents', 'doors', 'photo'] as const;
export type ChecklistItem = (typeof CHECKLIST_ITEMS)[number];

const WALKING_METERS_PER_MINUTE = 80;
const MAX_WALKING_DISTANCE_M = 5000;

export const parkedSpotSchema = z.object({
  lat: z.number(),
  lng: z.number(),
  /** 0 for a pin that the user placed by hand. */
  accuracyM: z.number().nonnegative(),
  note: z.string(),
  /** A file name, not a URI, because the iOS container path changes with an app update. */
  photoFileName: z.string().nullable(),
  /** The zone that contained the spot when it was saved. */
  zoneId: z.string().nullable(),
  checklistDone: z.array(z.boolean()).length(CHECKLIST_ITEMS.length),
  parkedAt: z.iso.datetime(),
});

export type ParkedSpot = z.infer<typeof parkedSpotSchema>;

export type SpotPosition = Coordinates & Pick<ParkedSpot, 'accuracyM' | 'zoneId'>;

export function createParkedSpot(
  { lat, lng, accuracyM, zoneId }: SpotPosition,
  now: Date,
): ParkedSpot {
  return {
    lat,
    lng,
    accuracyM,
    zoneId,
    note: '',
    photoFileName: null,
    checklistDone: CHECKLIST_ITEMS.map(() => false),
    parkedAt: now.toISOString(),
  };
}

/** Returns a copy of `checklistDone` with `item` set to `isDone`. */
export function setChecklistItem(
  checklistDone: readonly boolean[],
  item: ChecklistItem,
  isDone: boolean,
): boolean[] {
  return checklistDone.map((value, index) => (CHECKLIST_ITEMS[index] === item ? isDone : value));
}

export function getDoneCount({ checklistDone }: ParkedSpot): number {
  return checklistDone.filter(Boolean).length;
}

/** Estimates the walk over a straight-line distance. Returns null when it is too far to walk. */
export function getWalkingMinutes(distanceM: number): number | null {
  return distanceM > MAX_WALKING_DISTANCE_M
    ? null
    : Math.max(1, Math.round(distanceM / WALKING_METERS_PER_MINUTE));
}
