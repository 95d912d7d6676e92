import { isFreshFix, isImprecise } from './locationFix';

test.each([
  [100, false],
  [100.1, true],
])('an accuracy of %d m is imprecise: %s', (accuracyM, expected) => {
  expect(isImprecise(accuracyM)).toBe(expected);
});

test.each([
  { ageSeconds: 10, accuracyM: 8, expected: true },
  { ageSeconds: 70, accuracyM: 2, expected: false },
  { ageSeconds: 70, accuracyM: 300, expected: false },
  { ageSeconds: 600, accuracyM: 2000, expected: true },
  { ageSeconds: 3600, accuracyM: 2000, expected: false },
])('a fix aged $ageSeconds s at ±$accuracyM m is fresh: $expected', row => {
  const fix = { lat: 28.47, lng: -81.45, accuracyM: row.accuracyM, timestamp: 0 };

  expect(isFreshFix(fix, row.ageSeconds * 1000)).toBe(row.expected);
});
