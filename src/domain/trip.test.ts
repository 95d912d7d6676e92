import fc from 'fast-check';
import { createDay, createItem } from '../../test/fixtures/trips';
import { addDays } from './calendarDate';
import type { Trip, TripDay } from './trip';
import {
  addDay,
  applyItemOrder,
  assignDates,
  findFreeDate,
  insertItem,
  moveItem,
  planDateChange,
  planDayMove,
  saveItem,
} from './trip';

const TRIP = [
  createDay('2027-03-16', 'magic-kingdom'),
  createDay('2027-03-17', 'epcot'),
  createDay('2027-03-20', 'seaworld'),
];
const LUNCH = createItem('Lunch', { kind: 'meal', time: '12:30', isFixedTime: true });
const DAY = createDay('2027-03-16', 'epcot', [
  createItem('A', { time: '09:00' }),
  LUNCH,
  createItem('B'),
]);

const describeTrip = (trip: Trip) => trip.map(day => `${day.date.slice(8)} ${day.parkId}`);
const listTitles = (day: TripDay) => day.items.map(item => item.title);

test('moving a day leaves the dates in place', () => {
  const trip = assignDates(TRIP, planDayMove(TRIP, 2, 0));

  expect(describeTrip(trip)).toEqual(['16 seaworld', '17 magic-kingdom', '20 epcot']);
});

test('changing to a taken date swaps the two days', () => {
  const trip = assignDates(TRIP, planDateChange(TRIP, TRIP[0]!, '2027-03-20'));

  expect(describeTrip(trip)).toEqual(['16 seaworld', '17 epcot', '20 magic-kingdom']);
});

test('an assignment that puts two days on one date is ignored', () => {
  expect(assignDates(TRIP, [{ id: TRIP[0]!.id, date: '2027-03-17' }])).toBe(TRIP);
});

test('a second day on one date is refused', () => {
  expect(addDay(TRIP, createDay('2027-03-17', 'seaworld'))).toBe(TRIP);
});

test('the 31st day is refused', () => {
  const trip = Array.from({ length: 30 }, (_, index) =>
    createDay(addDays('2027-03-01', index), 'epcot'),
  );

  expect(addDay(trip, createDay('2027-05-01', 'epcot'))).toHaveLength(30);
});

test('the first free date skips taken ones', () => {
  expect(findFreeDate(TRIP, '2027-03-16')).toBe('2027-03-18');
});

test('inserting an item twice adds it once', () => {
  expect(listTitles(insertItem(DAY, LUNCH, 0))).toEqual(['A', 'Lunch', 'B']);
});

test.each([
  [null, ['A', 'Lunch', 'B', 'New']],
  ['10:00', ['A', 'New', 'Lunch', 'B']],
  ['13:00', ['A', 'Lunch', 'New', 'B']],
  ['18:00', ['A', 'Lunch', 'B', 'New']],
  ['00:30', ['A', 'Lunch', 'B', 'New']],
])('a new item at %s is ordered by own and expected times', (time, expectedTitles) => {
  const estimates = new Map([['B', { time: '14:00' }]]);

  expect(listTitles(saveItem(DAY, createItem('New', { time }), estimates))).toEqual(expectedTitles);
});

test('a renamed item keeps its position', () => {
  expect(listTitles(saveItem(DAY, { ...LUNCH, title: 'Brunch' }))).toEqual(['A', 'Brunch', 'B']);
});

test('an item of a full day can still be edited', () => {
  const items = Array.from({ length: 40 }, (_, index) => createItem(String(index)));

  const day = saveItem({ ...DAY, items }, { ...items[0]!, title: 'First' });

  expect(day.items[0]?.title).toBe('First');
});

test.each([
  [0, null],
  [1, '12:30'],
])('moving item %d leaves it with the time %s', (fromIndex, expectedTime) => {
  expect(moveItem(DAY, fromIndex, 2).items[2]?.time).toBe(expectedTime);
});

test('an applied order sets every time but a fixed one', () => {
  const stops = [
    { id: 'B', time: '09:05' },
    { id: 'Lunch', time: '12:45' },
    { id: 'A', time: '13:30' },
  ];

  const { items } = applyItemOrder(DAY, stops);

  expect(items.map(item => `${item.title} ${item.time}`)).toEqual([
    'B 09:05',
    'Lunch 12:30',
    'A 13:30',
  ]);
});

test('an applied order neither loses nor duplicates an item, whatever it lists', () => {
  const stops = fc.array(
    fc.record({ id: fc.constantFrom('A', 'B', 'Lunch', 'Gone'), time: fc.constant(null) }),
  );

  fc.assert(
    fc.property(stops, order => {
      expect(listTitles(applyItemOrder(DAY, order)).sort()).toEqual(['A', 'B', 'Lunch']);
    }),
    { seed: 1 },
  );
});
