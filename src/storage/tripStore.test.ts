import { FakeStorage } from '../../dev/fakes/FakeStorage';
import { createDay } from '../../test/fixtures/trips';
import { addDay, removeDay } from '../domain/trip';
import { RecordStore } from './RecordStore';
import { createTripStore } from './tripStore';

const FIRST_DAY = createDay('2027-03-16', 'epcot');
const SECOND_DAY = createDay('2027-03-17', 'seaworld');

function flushPromises() {
  return new Promise<void>(resolve => setImmediate(resolve));
}

async function openStore(storage: FakeStorage) {
  await flushPromises();
  const store = createTripStore({ records: new RecordStore(storage) });
  await flushPromises();
  return store.getState();
}

test('a day that is deleted and restored at once stays stored', async () => {
  const storage = new FakeStorage();
  const { updateTrip } = await openStore(storage);

  updateTrip(trip => addDay(trip, FIRST_DAY));
  await flushPromises();
  updateTrip(trip => removeDay(trip, FIRST_DAY.id));
  updateTrip(trip => addDay(trip, FIRST_DAY));

  expect((await openStore(storage)).trip).toEqual([FIRST_DAY]);
});

test('the next edit stores a day whose write failed', async () => {
  const storage = new FakeStorage();
  const { updateTrip } = await openStore(storage);
  jest.spyOn(storage, 'setMany').mockRejectedValueOnce(new Error('disk full'));
  updateTrip(trip => addDay(trip, FIRST_DAY));
  await flushPromises();

  updateTrip(trip => addDay(trip, SECOND_DAY));

  expect((await openStore(storage)).trip).toEqual([FIRST_DAY, SECOND_DAY]);
});

test('nothing is written while the stored trip cannot be read', async () => {
  const storage = new FakeStorage();
  jest.spyOn(storage, 'getAllKeys').mockRejectedValueOnce(new Error('locked'));
  const { updateTrip } = await openStore(storage);

  updateTrip(trip => addDay(trip, FIRST_DAY));

  expect((await openStore(storage)).trip).toEqual([]);
});
