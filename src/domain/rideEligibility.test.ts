import { parseHeight } from './height';
import { getEligibility, getPartyEligibility } from './rideEligibility';

const SPACE_MOUNTAIN = { minHeightInches: 44, maxHeightInches: null };
const ADULT = { age: 38, heightCm: null };

test.each([
  ['a child at the minimum', 44, 5, 111.76, 'eligible'],
  ['a child just under the minimum', 44, 5, 111.7, 'tooShort'],
  ['a short adult', 54, 30, 130, 'tooShort'],
  ['an adult without a height', 54, 30, null, 'eligible'],
  ['a child without a height', 35, 12, null, 'unknown'],
  ['an infant on a ride without a minimum', 0, 0, null, 'eligible'],
  ['a tall child on a ride that the catalog lacks', null, 9, 150, 'unknown'],
])('judges %s', (_, minHeightInches, age, heightCm, expected) => {
  expect(getEligibility({ minHeightInches, maxHeightInches: null }, { age, heightCm })).toBe(
    expected,
  );
});

test.each([32, 35, 38, 40, 42, 44, 48, 51, 52, 54])('admits a height typed as %i in', inches => {
  const member = { age: 6, heightCm: parseHeight(String(inches), 'in') };

  expect(getEligibility({ minHeightInches: inches, maxHeightInches: null }, member)).toBe(
    'eligible',
  );
});

test('leaves a person above the maximum to the operator', () => {
  expect(getEligibility({ minHeightInches: 36, maxHeightInches: 56 }, ADULT)).toBe('unknown');
});

test('names each age that is too short once, before any unknown height', () => {
  const twin = { age: 5, heightCm: 108 };
  const party = [ADULT, twin, twin, { age: 9, heightCm: null }, { age: 3, heightCm: 95 }];

  expect(getPartyEligibility(SPACE_MOUNTAIN, party)).toEqual({ status: 'tooShort', ages: [3, 5] });
});

test('has no summary for an empty party', () => {
  expect(getPartyEligibility(SPACE_MOUNTAIN, [])).toBeNull();
});
