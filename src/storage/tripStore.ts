import type { StoreApi } from 'zustand';
import { createStore } from 'zustand';
import type { Trip, TripDay } from '../domain/trip';
import { sortDays, tripDaySchema } from '../domain/trip';
import type { RecordType } from './recordFormat';
import type { RecordStore } from './RecordStore';
import type { LoadStatus } from './storeTypes';
import { TaskQueue } from './TaskQueue';

/** One record per day, so that an edit writes a few kilobytes however long the trip is. */
export const tripDayRecordType: RecordType<TripDay> = {
  name: 'tripDay',
  version: 1,
  schema: tripDaySchema,
};

export interface TripState {
  status: LoadStatus;
  trip: Trip;
  loadTrip: () => Promise<void>;
  /** Applies `update` at once and stores what it changed. Does nothing until the trip is loaded. */
  updateTrip: (update: (trip: Trip) => Trip) => void;
}

export function createTripStore({ records }: { records: RecordStore }): StoreApi<TripState> {
  const storedDays = new Map<string, TripDay>();
  const queue = new TaskQueue();

  /** Compares with what is stored, so that the next save repeats a write that failed. */
  async function saveTrip(trip: Trip): Promise<void> {
    for (const id of [...storedDays.keys()]) {
      const isRemoved = !trip.some(day => day.id === id);
      if (isRemoved && (await records.removeRecord(tripDayRecordType, id))) {
        storedDays.delete(id);
      }
    }
    const changedDays = trip.filter(day => storedDays.get(day.id) !== day);
    const daysById = Object.fromEntries(changedDays.map(day => [day.id, day]));
    if (changedDays.length > 0 && (await records.writeRecords(tripDayRecordType, daysById))) {
      changedDays.forEach(day => storedDays.set(day.id, day));
    }
  }

  const store = createStore<TripState>((setState, getState) => ({
    status: 'loading',
    trip: [],
    loadTrip: async () => {
      try {
        const days = await records.readAllRecords(tripDayRecordType);
        days.forEach(day => storedDays.set(day.id, day));
        setState({ status: 'ready', trip: sortDays(days) });
      } catch {
        setState({ status: 'failed' });
      }
    },
    updateTrip: update => {
      if (getState().status === 'ready') {
        setState({ trip: update(getState().trip) });
        void queue.enqueueTask(() => saveTrip(getState().trip));
      }
    },
  }));
  void store.getState().loadTrip();
  return store;
}
