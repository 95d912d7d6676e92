import { z } from 'zod';
import { addDays } from './calendarDate';
import { PARK_IDS } from './parks';
import { isLaterInParkDay } from './timeOfDay';

export const MAX_DAY_COUNT = 30;
export const MAX_ITEM_COUNT = 40;
export const MAX_TITLE_LENGTH = 80;
export const ITEM_KINDS = ['ride', 'meal', 'show', 'other'] as const;

const planItemSchema = z.object({
  id: z.string(),
  kind: z.enum(ITEM_KINDS),
  title: z.string(),
  /** The catalog's attraction or restaurant, or null for a typed title. */
  attractionId: z.string().nullable(),
  /** `HH:mm` in Orlando. */
  time: z.string().nullable(),
  isFixedTime: z.boolean(),
  isDone: z.boolean(),
});

/** A day's order is that of its date, and an item's order is its index in `items`. */
export const tripDaySchema = z.object({
  id: z.string(),
  date: z.iso.date(),
  parkId: z.enum(PARK_IDS),
  items: z.array(planItemSchema),
});

export type ItemKind = (typeof ITEM_KINDS)[number];
export type PlanItem = z.infer<typeof planItemSchema>;
export type TripDay = z.infer<typeof tripDaySchema>;
/** The days in date order, at most one for each date. */
export type Trip = readonly TripDay[];

export interface DayAssignment {
  id: string;
  date: string;
}

export function sortDays(days: readonly TripDay[]): TripDay[] {
  return [...days].sort((first, second) => first.date.localeCompare(second.date));
}

export function hasFixedTime(day: TripDay): boolean {
  return day.items.some(item => item.isFixedTime);
}

export function listRemainingItems(day: TripDay): PlanItem[] {
  return day.items.filter(item => !item.isDone);
}

function moveElement<Element>(list: readonly Element[], from: number, to: number): Element[] {
  const result = [...list];
  result.splice(to, 0, ...result.splice(from, 1));
  return result;
}

/** Adds `day`, unless the trip is full or already has that day or its date. */
export function addDay(trip: Trip, day: TripDay): Trip {
  const isOccupied = trip.some(other => other.id === day.id || other.date === day.date);
  return isOccupied || trip.length >= MAX_DAY_COUNT ? trip : sortDays([...trip, day]);
}

export function removeDay(trip: Trip, dayId: string): Trip {
  return trip.filter(day => day.id !== dayId);
}

export function updateDay(trip: Trip, dayId: string, update: (day: TripDay) => TripDay): Trip {
  return trip.map(day => (day.id === dayId ? update(day) : day));
}

/** Gives days their new dates. Returns `trip` if that would put two days on one date. */
export function assignDates(trip: Trip, assignments: readonly DayAssignment[]): Trip {
  const days = trip.map(day => {
    const date = assignments.find(({ id }) => id === day.id)?.date ?? day.date;
    return date === day.date ? day : { ...day, date };
  });
  return new Set(days.map(day => day.date)).size === days.length ? sortDays(days) : trip;
}

/** Returns the date changes that move a day within the list. The dates keep their positions. */
export function planDayMove(trip: Trip, fromIndex: number, toIndex: number): DayAssignment[] {
  const movedDays = moveElement(trip, fromIndex, toIndex);
  return trip.flatMap(({ date }, index) => {
    const day = movedDays[index];
    return day && day.date !== date ? [{ id: day.id, date }] : [];
  });
}

/** Returns the date changes that move `day` to `date`, swapping it with a day that is there. */
export function planDateChange(trip: Trip, day: TripDay, date: string): DayAssignment[] {
  if (date === day.date) {
    return [];
  }
  const displacedDays = trip.filter(other => other.date === date);
  return [{ id: day.id, date }, ...displacedDays.map(({ id }) => ({ id, date: day.date }))];
}

/** Returns the days with a fixed time that `assignments` would move to another date. */
export function listMovedFixedDays(trip: Trip, assignments: readonly DayAssignment[]): TripDay[] {
  return trip.filter(
    day =>
      hasFixedTime(day) && assignments.some(({ id, date }) => id === day.id && date !== day.date),
  );
}

/** Returns the first date from `firstDate` on that has no day. */
export function findFreeDate(trip: Trip, firstDate: string): string {
  const isOccupied = trip.some(day => day.date === firstDate);
  return isOccupied ? findFreeDate(trip, addDays(firstDate, 1)) : firstDate;
}

export function createPlanItem(
  fields: Pick<PlanItem, 'id' | 'kind' | 'title' | 'attractionId'>,
): PlanItem {
  return { ...fields, time: null, isFixedTime: false, isDone: false };
}

/** Inserts `item` at `index`, unless the day is full or already has it. */
export function insertItem(day: TripDay, item: PlanItem, index: number): TripDay {
  if (day.items.length >= MAX_ITEM_COUNT || day.items.some(({ id }) => id === item.id)) {
    return day;
  }
  return { ...day, items: [...day.items.slice(0, index), item, ...day.items.slice(index)] };
}

export function removeItem(day: TripDay, itemId: string): TripDay {
  return { ...day, items: day.items.filter(item => item.id !== itemId) };
}

/**
 * Adds or replaces `item`. An item with a new time goes before the first item that starts later.
 * `estimates` supplies the times of items that have none of their own.
 */
export function saveItem(
  day: TripDay,
  item: PlanItem,
  estimates?: ReadonlyMap<string, { time: string | null }>,
): TripDay {
  const { time } = item;
  const currentIndex = day.items.findIndex(({ id }) => id === item.id);
  const otherItems = removeItem(day, item.id);
  let index = currentIndex;
  if (time !== null && time !== day.items[currentIndex]?.time) {
    index = otherItems.items.findIndex(other => {
      const otherTime = other.time ?? estimates?.get(other.id)?.time;
      return otherTime ? isLaterInParkDay(otherTime, time) : false;
    });
  }
  return insertItem(otherItems, item, index === -1 ? otherItems.items.length : index);
}

/** Moves an item. A time that is not fixed belonged to the old position, so it is cleared. */
export function moveItem(day: TripDay, fromIndex: number, toIndex: number): TripDay {
  if (fromIndex === toIndex) {
    return day;
  }
  const items = day.items.map((item, index) =>
    index === fromIndex && !item.isFixedTime ? { ...item, time: null } : item,
  );
  return { ...day, items: moveElement(items, fromIndex, toIndex) };
}

export function toggleItemDone(day: TripDay, itemId: string): TripDay {
  const items = day.items.map(item =>
    item.id === itemId ? { ...item, isDone: !item.isDone } : item,
  );
  return { ...day, items };
}

/**
 * Orders the items like `stops` and gives the flexible ones their suggested times. Finished items
 * that `stops` omits go first and any others last, so the day keeps exactly the items that it had.
 */
export function applyItemOrder(
  day: TripDay,
  stops: readonly { id: string; time: string | null }[],
): TripDay {
  const rankedItems = day.items.map(item => {
    const index = stops.findIndex(({ id }) => id === item.id);
    const stop = stops[index];
    if (!stop) {
      return { item, rank: item.isDone ? -1 : stops.length };
    }
    return { item: item.isFixedTime ? item : { ...item, time: stop.time }, rank: index };
  });
  rankedItems.sort((first, second) => first.rank - second.rank);
  return { ...day, items: rankedItems.map(({ item }) => item) };
}
