import { FakeClock } from '../../../dev/fakes/FakeClock';
import { FakeLocation } from '../../../dev/fakes/FakeLocation';
import { waitForFreshFix } from './waitForFreshFix';

const clock = new FakeClock(new Date('2027-01-12T15:00:00Z'));
const cachedPosition = { lat: 28.4, lng: -81.4, accuracyM: 2, ageMs: 70_000 };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a cached fix is skipped in favour of the next fresh one', async () => {
  const location = new FakeLocation(clock, cachedPosition);

  const result = waitForFreshFix(location, clock);
  location.setPosition({ lat: 28.5, lng: -81.5 });

  expect(await result).toMatchObject({ lat: 28.5, lng: -81.5 });
});

test('the wait continues after an unavailable update', async () => {
  const location = new FakeLocation(clock);

  const result = waitForFreshFix(location, clock);
  location.setPosition(null);
  location.setPosition({ lat: 28.5, lng: -81.5 });

  expect(await result).toMatchObject({ lat: 28.5, lng: -81.5 });
});

test('the result is null after 10 seconds with only a cached fix', async () => {
  const result = waitForFreshFix(new FakeLocation(clock, cachedPosition), clock);

  jest.advanceTimersByTime(10_000);

  expect(await result).toBeNull();
});

test('aborting ends the subscription', async () => {
  const location = new FakeLocation(clock);
  const controller = new AbortController();
  const result = waitForFreshFix(location, clock, controller.signal);

  controller.abort();
  await result;

  expect(location.listeners.size).toBe(0);
});
