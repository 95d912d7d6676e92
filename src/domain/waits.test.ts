import type { ParkWaits } from './waits';
import { getCurrentWaits, getWaitLevel, updateSnapshot } from './waits';

function toMs(time: string) {
  return Date.parse(`2027-03-16T${time}Z`);
}

function createParkWaits(time: string): ParkWaits {
  return {
    parkId: 'epcot',
    asOf: `2027-03-16T${time}Z`,
    attribution: null,
    isSample: false,
    parkStatus: 'open',
    opensAt: null,
    closesAt: null,
    waits: [{ attractionId: 'a', name: 'A', status: 'operating', waitMinutes: 5, showTimes: [] }],
  };
}

test.each([
  [20, 'short'],
  [21, 'medium'],
  [45, 'medium'],
  [46, 'long'],
])('rates %i minutes as %s', (minutes, expectedLevel) => {
  expect(getWaitLevel(minutes)).toBe(expectedLevel);
});

test.each([
  ['18:15:00', 1],
  ['18:15:01', 0],
])('at %s, keeps %i rows of waits from 18:00', (time, expectedRowCount) => {
  const snapshot = updateSnapshot(undefined, createParkWaits('18:00:00'), toMs('18:10:00'));

  expect(getCurrentWaits(snapshot, toMs(time)).waits).toHaveLength(expectedRowCount);
});

test.each([
  ['ahead', '23:00:00', '23:15:00'],
  ['behind', '09:00:00', '09:15:00'],
])('counts from the arrival when the clock of the phone is %s', (_, arrival, expectedExpiry) => {
  const snapshot = updateSnapshot(undefined, createParkWaits('18:00:00'), toMs(arrival));

  expect(snapshot.expiresAtMs).toBe(toMs(expectedExpiry));
});

test('does not extend the life of waits that arrive again', () => {
  const first = updateSnapshot(undefined, createParkWaits('18:00:00'), toMs('18:00:10'));

  const second = updateSnapshot(first, createParkWaits('18:00:00'), toMs('18:20:00'));

  expect(second.expiresAtMs).toBe(toMs('18:15:00'));
});

test('ignores a response that is older than the current one', () => {
  const current = updateSnapshot(undefined, createParkWaits('18:01:00'), toMs('18:01:00'));

  expect(updateSnapshot(current, createParkWaits('18:00:00'), toMs('18:01:01'))).toBe(current);
});

test('stops reporting a park as closed once that report is old', () => {
  const closed: ParkWaits = { ...createParkWaits('03:00:00'), asOf: null, parkStatus: 'closed' };

  const snapshot = updateSnapshot(undefined, closed, toMs('03:00:00'));

  expect(getCurrentWaits(snapshot, toMs('14:00:00')).parkStatus).toBe('unknown');
});
