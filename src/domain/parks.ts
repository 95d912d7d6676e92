import bundledParks from '../generated/parks.json';
import type { Coordinates, Ring } from './geometry';
import { isPointInPolygon } from './geometry';

export const PARK_IDS = [
  'magic-kingdom',
  'epcot',
  'hollywood-studios',
  'animal-kingdom',
  'universal-studios',
  'islands-of-adventure',
  'epic-universe',
  'seaworld',
] as const;

export type ParkId = (typeof PARK_IDS)[number];

export interface Park {
  id: ParkId;
  /** The English name. `useParkName` gives the name to display. */
  name: string;
  resort: 'disney' | 'universal' | 'seaworld';
  center: readonly [lat: number, lng: number];
  geofence: Ring;
}

// TypeScript widens the literals and tuples of a JSON module; the server validates this file.
export const PARKS = bundledParks as unknown as readonly Park[];

/** "Today", the daily limit and every "as of" stamp use this zone, whatever the phone is set to. */
export const PARK_TIME_ZONE = 'America/New_York';

let parkTimeFormat: Intl.DateTimeFormat | undefined;

function getParkTimeFields(time: Date): string[] {
  parkTimeFormat ??= new Intl.DateTimeFormat('en-US', {
    timeZone: PARK_TIME_ZONE,
    month: '2-digit',
    day: '2-digit',
    year: 'numeric',
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  });
  return parkTimeFormat.format(time).match(/\d+/g) ?? [];
}

/** Returns the `YYYY-MM-DD` date in Orlando at `time`. */
export function getParkDate(time: Date): string {
  const [month, day, year] = getParkTimeFields(time);
  return `${year}-${month}-${day}`;
}

/** Returns the `HH:mm` time of day in Orlando at `time`. */
export function getParkTimeOfDay(time: Date): string {
  return getParkTimeFields(time).slice(3, 5).join(':');
}

/** Returns the id of the park whose geofence contains `point`, or null outside every park. */
export function findParkAt(point: Coordinates): ParkId | null {
  return PARKS.find(park => isPointInPolygon(point, park.geofence))?.id ?? null;
}
