import { createFormatters } from './formatters';

test.each([
  ['en-US', 1234.5, 'BRL', 'R$1,234.50'],
  ['pt-BR', 1234.5, 'BRL', 'R$\u00a01.234,50'],
  ['de-DE', 1234.5, 'EUR', '1.234,50\u00a0€'],
  ['ja-JP', 3195, 'JPY', '￥3,195'],
])('formats money in %s', (locale, amount, currency, expectedText) => {
  expect(createFormatters(locale, true).formatMoney(amount, currency)).toBe(expectedText);
});

test('formats park time in Orlando', () => {
  const { formatParkTime } = createFormatters('ja-JP', true);

  expect(formatParkTime(new Date('2027-03-17T01:00:00Z'))).toBe('21:00');
});

test('follows the phone’s 12-hour clock', () => {
  expect(createFormatters('en-US', false).formatTimeOfDay('14:05')).toMatch(/^2:05\sPM$/);
});

test('formats a calendar date as that date', () => {
  expect(createFormatters('fr-FR', true).formatCalendarDate('2027-03-01')).toBe('1 mars 2027');
});
