import type { Attraction } from './attractions';
import { convertInchesToCm } from './height';

/** The 5th percentile of stature at 13 years (CDC 2000), which clears every ride's minimum. */
const TEENAGER = { minAge: 13, minHeightCm: 143.6 };

export interface PartyMember {
  age: number;
  heightCm: number | null;
}

/** A null minimum is unknown, and a minimum of 0 means that there is none. */
export type HeightLimits = Pick<Attraction, 'minHeightInches' | 'maxHeightInches'>;

/** `unknown` asks the party to check the height at the ride. */
export type Eligibility = 'eligible' | 'tooShort' | 'unknown';

export type PartyEligibility =
  | { status: 'eligible'; memberCount: number }
  | { status: 'tooShort'; ages: number[] }
  | { status: 'unknown' };

/** The limits of an attraction that the catalog lacks. */
export const UNKNOWN_HEIGHT_LIMITS: HeightLimits = { minHeightInches: null, maxHeightInches: null };

/** Returns whether height decides admission, as it does not for most shows and play areas. */
export function isHeightRelevant({
  kind,
  minHeightInches,
}: Pick<Attraction, 'kind' | 'minHeightInches'>): boolean {
  return kind === 'ride' || Boolean(minHeightInches);
}

/** Compares one person with a ride's limits. A child's height is never inferred from the age. */
export function getEligibility(limits: HeightLimits, member: PartyMember): Eligibility {
  const { minHeightInches, maxHeightInches } = limits;
  const isTeenagerOrAdult = member.age >= TEENAGER.minAge;
  if (minHeightInches === null) {
    return isTeenagerOrAdult ? 'eligible' : 'unknown';
  }
  const heightCm = member.heightCm ?? (isTeenagerOrAdult ? TEENAGER.minHeightCm : null);
  if (heightCm === null) {
    return minHeightInches === 0 ? 'eligible' : 'unknown';
  }
  if (heightCm < convertInchesToCm(minHeightInches)) {
    return 'tooShort';
  }
  // A children's ride admits a taller person as a companion, so the operator decides.
  const isAboveMaximum = maxHeightInches !== null && heightCm > convertInchesToCm(maxHeightInches);
  return isAboveMaximum ? 'unknown' : 'eligible';
}

/** Summarizes the party by its most restrictive member. Returns null for an empty party. */
export function getPartyEligibility(
  limits: HeightLimits,
  party: readonly PartyMember[],
): PartyEligibility | null {
  if (party.length === 0) {
    return null;
  }
  const shortMembers = party.filter(member => getEligibility(limits, member) === 'tooShort');
  if (shortMembers.length > 0) {
    const ages = [...new Set(shortMembers.map(member => member.age))].sort(
      (first, second) => first - second,
    );
    return { status: 'tooShort', ages };
  }
  return party.every(member => getEligibility(limits, member) === 'eligible')
    ? { status: 'eligible', memberCount: party.length }
    : { status: 'unknown' };
}
