import { createFormatters } from '../../i18n/formatters';
import { createI18n } from '../../i18n/i18n';
import { formatDistance, formatElapsedTime } from './parkingFormats';

test.each([
  [8.2, 'BR', 'en-US', '8 m'],
  [324, 'BR', 'en-US', '320 m'],
  [996, 'BR', 'en-US', '1 km'],
  [1480, 'DE', 'de-DE', '1,5 km'],
  [6_874_300, 'BR', 'en-US', '6,874 km'],
  [100, 'US', 'en-US', '330 ft'],
  [805, 'US', 'en-US', '0.5 mi'],
])('%d m for a visitor from %s in %s is "%s"', (distanceM, country, locale, expected) => {
  const text = formatDistance(distanceM, country, createFormatters(locale, true));

  expect(text).toBe(expected.replace(' ', '\u00A0'));
});

test.each([
  ['2027-03-16T17:59:30Z', 'just now'],
  ['2027-03-16T19:00:00Z', 'just now'],
  ['2027-03-16T17:01:00Z', '59 min ago'],
  ['2027-03-16T15:46:00Z', '2 h 14 min ago'],
  ['2027-03-14T15:00:00Z', '2 d 3 h ago'],
])('a spot saved at %s reads "%s" at 18:00 on 16 March', async (parkedAt, expected) => {
  const { t } = await createI18n('en');

  expect(formatElapsedTime(parkedAt, new Date('2027-03-16T18:00:00Z'), t)).toBe(expected);
});
