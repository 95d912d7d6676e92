import { convertHeight, convertLimitToCm, parseHeight } from './height';

test.each([
  ['132', 'cm', 132],
  ['108,5', 'cm', 108.5],
  ['１３２', 'cm', 132],
  [' 132 CM ', 'in', 132],
  ['1,05', 'cm', 105],
  ['1.2 m', 'in', 120],
  ['1m20', 'cm', 120],
  ['48', 'in', 121.92],
  ['42.5"', 'cm', 107.95],
  ['3ft 11', 'cm', 119.38],
  ['4’', 'in', 121.92],
] as const)('parseHeight reads %j with default unit %s as %d cm', (text, unit, expectedHeight) => {
  expect(parseHeight(text, unit)).toBe(expectedHeight);
});

test.each([
  ['1', 'cm'],
  ['48', 'cm'],
  ['132', 'in'],
  ['4.4', 'in'],
  ['-120', 'cm'],
  ['1e2', 'cm'],
  ['tall', 'cm'],
] as const)('parseHeight rejects %j with default unit %s', (text, unit) => {
  expect(parseHeight(text, unit)).toBeNull();
});

test.each([
  [121.92, 'in', 48],
  [121.9, 'in', 47.9],
  [108, 'in', 42.5],
  [107.95, 'cm', 107.9],
] as const)('convertHeight shows %d cm in %s as %d', (heightCm, unit, expectedValue) => {
  expect(convertHeight(heightCm, unit)).toBe(expectedValue);
});

test.each([
  [44, 112],
  [48, 122],
  [50, 127],
])('shows a limit of %i in as %i cm', (inches, expectedCm) => {
  expect(convertLimitToCm(inches)).toBe(expectedCm);
});
