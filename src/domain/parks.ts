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

/** "Today", the daily limit and every "as of" stamp use this zone, whatever the phone is set to. */
export const PARK_TIME_ZONE = 'America/New_York';
