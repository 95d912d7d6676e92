import { findParkAt, getParkDate, getParkTimeOfDay, PARK_IDS, PARKS } from './parks';

test('bundles every park', () => {
  expect(PARKS.map(park => park.id)).toEqual(PARK_IDS);
});

test.each(PARKS)('detects $name at its centre', ({ id, center: [lat, lng] }) => {
  expect(findParkAt({ lat, lng })).toBe(id);
});

test('detects no park at the airport', () => {
  expect(findParkAt({ lat: 28.4312, lng: -81.3081 })).toBeNull();
});

test.each([
  ['2027-03-17T01:00:00Z', '2027-03-16', '21:00'],
  ['2027-03-17T04:00:00Z', '2027-03-17', '00:00'],
  ['2027-01-01T04:59:00Z', '2026-12-31', '23:59'],
])('reads %s as %s %s in Orlando', (time, expectedDate, expectedTime) => {
  expect([getParkDate(new Date(time)), getParkTimeOfDay(new Date(time))]).toEqual([
    expectedDate,
    expectedTime,
  ]);
});
