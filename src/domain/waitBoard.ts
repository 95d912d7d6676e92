import type { Attraction } from './attractions';
import type { PartyMember } from './rideEligibility';
import { getPartyEligibility, UNKNOWN_HEIGHT_LIMITS } from './rideEligibility';
import type { AttractionWait } from './waits';
import { MAX_SHORT_WAIT_MINUTES } from './waits';

export const WAIT_FILTERS = ['all', 'short', 'party', 'thrill', 'indoor'] as const;
const SECTION_NAMES = ['open', 'shows', 'unknown', 'closed'] as const;

export type WaitFilter = (typeof WAIT_FILTERS)[number];
export type SectionName = (typeof SECTION_NAMES)[number];

/** A feed row with its catalog record, if the catalog has one. */
export interface BoardRow extends AttractionWait {
  attraction?: Attraction;
}

export interface BoardSection {
  name: SectionName;
  rows: BoardRow[];
}

export interface BoardSummary {
  /** Null when no open ride posts a wait. */
  averageMinutes: number | null;
  openCount: number;
  closedCount: number;
}

/** A walk-through or a play area posts a wait of 0, but is no ride. */
function isRide({ attraction, showTimes }: BoardRow): boolean {
  return attraction ? attraction.kind === 'ride' : showTimes.length === 0;
}

function getSectionName(row: BoardRow): SectionName {
  if (row.status === 'operating') {
    return isRide(row) ? 'open' : 'shows';
  }
  return row.status === 'unknown' ? 'unknown' : 'closed';
}

function matchesFilter(row: BoardRow, filter: WaitFilter, party: readonly PartyMember[]): boolean {
  const { attraction, waitMinutes } = row;
  switch (filter) {
    case 'all':
      return true;
    case 'short':
      return getSectionName(row) === 'open' && (waitMinutes ?? Infinity) <= MAX_SHORT_WAIT_MINUTES;
    case 'party':
      return getPartyEligibility(attraction ?? UNKNOWN_HEIGHT_LIMITS, party)?.status === 'eligible';
    case 'thrill':
      return (
        attraction?.kind === 'ride' &&
        (attraction.intensity !== 'gentle' || attraction.category === 'coaster')
      );
    case 'indoor':
      return attraction?.isIndoor === true;
  }
}

function compareRows(first: BoardRow, second: BoardRow): number {
  const firstMinutes = first.waitMinutes ?? Number.MAX_SAFE_INTEGER;
  const secondMinutes = second.waitMinutes ?? Number.MAX_SAFE_INTEGER;
  return firstMinutes - secondMinutes || (first.name < second.name ? -1 : 1);
}

/** Groups the rows that match `filter`: shortest wait first, closed last, no empty section. */
export function getBoardSections(
  rows: readonly BoardRow[],
  filter: WaitFilter,
  party: readonly PartyMember[],
): BoardSection[] {
  const matchingRows = rows.filter(row => matchesFilter(row, filter, party)).sort(compareRows);
  return SECTION_NAMES.map(name => ({
    name,
    rows: matchingRows.filter(row => getSectionName(row) === name),
  })).filter(section => section.rows.length > 0);
}

/** Summarizes the rides among `rows`. */
export function summarizeBoard(rows: readonly BoardRow[]): BoardSummary {
  const rides = rows.filter(isRide);
  const openRides = rides.filter(row => getSectionName(row) === 'open');
  const waits = openRides.flatMap(row => row.waitMinutes ?? []);
  const totalMinutes = waits.reduce((sum, minutes) => sum + minutes, 0);
  return {
    averageMinutes: waits.length > 0 ? Math.round(totalMinutes / waits.length) : null,
    openCount: openRides.length,
    closedCount: rides.filter(row => getSectionName(row) === 'closed').length,
  };
}
