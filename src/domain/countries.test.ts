import { chooseHomeCountry, getDefaultCurrency } from './countries';

test.each([
  ['BR', 'BRL'],
  ['BG', 'EUR'],
  ['HR', 'EUR'],
  ['SE', 'SEK'],
  ['PL', 'PLN'],
  ['CH', 'CHF'],
  ['EC', 'USD'],
])('gives %s the currency %s', (country, expectedCurrency) => {
  expect(getDefaultCurrency(country)).toBe(expectedCurrency);
});

test.each([
  ['US', 'BR', 'BR'],
  ['US', '419', 'US'],
  ['DE', 'BR', 'DE'],
  [null, 'BR', null],
  ['XX', 'BR', null],
])('with IP country %s and region %s prefills %s', (ipCountry, region, expectedCountry) => {
  expect(chooseHomeCountry(ipCountry, region)).toBe(expectedCountry);
});
