import type { TFunction } from 'i18next';

/** Names the `ages` that are too short for a ride: "Not for age 5". */
export function describeTooShortAges(ages: readonly number[], t: TFunction): string {
  const ageList = ages.join(t('parks.listSeparator'));
  return t('waits.eligibility.notFor', { count: ages.length, ages: ageList });
}
