import { useMemo } from 'react';
import type { PartyMember } from '../domain/rideEligibility';
import { useSetting } from './useSettings';

/** Returns the party from Settings, with a stable identity. */
export function useParty(): readonly PartyMember[] {
  const ages = useSetting('partyAges');
  const heightsCm = useSetting('partyHeightsCm');
  return useMemo(
    () => ages.map((age, index) => ({ age, heightCm: heightsCm[index] ?? null })),
    [ages, heightsCm],
  );
}
