import { parseAge } from './party';

test.each([
  ['0', 0],
  ['４', 4],
  ['4.5', null],
  ['121', null],
  ['', null],
])('parseAge reads %j as %s', (text, expectedAge) => {
  expect(parseAge(text)).toBe(expectedAge);
});
