import { resolveSurcharge } from './feeRules';

const RULES = [
  { country: 'BR', feeName: 'IOF', defaultPct: 3.5 },
  { country: 'GB', feeName: 'Foreign-exchange fee', defaultPct: 3 },
];

test('uses the default of the home country', () => {
  expect(resolveSurcharge(RULES, 'BR', null)).toEqual({ pct: 3.5, name: 'IOF' });
});

test('leaves a generic fee unnamed so that it is translated', () => {
  expect(resolveSurcharge(RULES, 'GB', null)).toEqual({ pct: 3, name: null });
});

test.each(['CH', null])('charges nothing for the country %s, which has no rule', country => {
  expect(resolveSurcharge(RULES, country, null).pct).toBe(0);
});

test.each([0, 5.38])('prefers an override of %d to the default', override => {
  expect(resolveSurcharge(RULES, 'BR', override)).toEqual({ pct: override, name: null });
});
