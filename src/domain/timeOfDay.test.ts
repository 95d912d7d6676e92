import { formatTimeInput, parseTimeInput, stepTime } from './timeOfDay';

test.each([
  ['12:30', '12:30'],
  ['9', '09:00'],
  ['14', '14:00'],
  ['930', '09:30'],
  ['1230', '12:30'],
  [' 9.05 ', '09:05'],
  ['18,45', '18:45'],
  ['14h30', '14:30'],
  ['14h', '14:00'],
  ['14:30 Uhr', '14:30'],
  ['2:30 PM', '14:30'],
  ['12 a.m.', '00:00'],
  ['１２：３０', '12:30'],
  ['午後2時15分', '14:15'],
])('parseTimeInput reads "%s" as %s', (text, expected) => {
  expect(parseTimeInput(text)).toBe(expected);
});

test.each(['', 'noon', '24:00', '12:60', '12:3', '14 pm', '12345'])(
  'parseTimeInput rejects "%s"',
  text => {
    expect(parseTimeInput(text)).toBeNull();
  },
);

test.each([
  ['12:30', 15, '12:45'],
  ['12:30', -15, '12:15'],
  ['12:37', 15, '12:45'],
  ['12:37', -15, '12:30'],
  ['23:45', 15, '00:00'],
  ['00:00', -15, '23:45'],
])('stepTime moves %s by %d to %s', (time, stepMinutes, expected) => {
  expect(stepTime(time, stepMinutes)).toBe(expected);
});

test.each([
  ['00:15', '12:15 AM'],
  ['12:00', '12:00 PM'],
  ['19:30', '7:30 PM'],
])('formatTimeInput writes %s as %s on a 12-hour clock', (time, expected) => {
  expect(formatTimeInput(time, false)).toBe(expected);
});
