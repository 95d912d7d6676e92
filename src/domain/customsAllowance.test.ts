import { calculateAllowanceUsage, findCustomsAllowance } from './customsAllowance';

const BRAZIL_ALLOWANCE = { amount: 1000, currency: 'USD' };

test.each([
  ['BR', BRAZIL_ALLOWANCE],
  ['GB', { amount: 390, currency: 'GBP' }],
  ['SE', { amount: 430, currency: 'EUR' }],
  ['PE', null],
  ['US', null],
])('the allowance of %s is %j', (country, expectedAllowance) => {
  expect(findCustomsAllowance(country)).toEqual(expectedAllowance);
});

test.each([
  [799.99, 'normal', 200.01],
  [800, 'warning', 200],
  [1000, 'warning', 0],
  [1000.01, 'exceeded', -0.01],
])('%d of 1,000 has the level %s', (subtotalUsd, level, remainingAmount) => {
  expect(calculateAllowanceUsage(BRAZIL_ALLOWANCE, [subtotalUsd], 1)).toMatchObject({
    level,
    remainingAmount,
  });
});

test('a whole percentage has no floating-point error', () => {
  expect(calculateAllowanceUsage(BRAZIL_ALLOWANCE, [290], 1).usedPct).toBe(29);
});

test('subtotals are converted to the currency of the allowance', () => {
  const usage = calculateAllowanceUsage({ amount: 390, currency: 'GBP' }, [21.3, 106.5], 0.79);

  expect(usage).toMatchObject({ usedAmount: 100.96, remainingAmount: 289.04 });
});
