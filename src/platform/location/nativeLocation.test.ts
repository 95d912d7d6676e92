import { installFakeAppState } from '../../../test/support/fakeAppState';
import { fakeLocationModule } from '../../../test/support/fakeLocationModule';
import { createNativeLocation } from './nativeLocation';

const fix = { lat: 28.4747, lng: -81.4511, accuracyM: 8, timestamp: 1_800_000_000_000 };

let appState;
let location;
let subscribers;

function addSubscriber() {
  const listener = jest.fn();
  const subscriber = { listener, unsubscribe: location.subscribe(listener) };
  subscribers.push(subscriber);
  return subscriber;
}

beforeEach(() => {
  jest.clearAllMocks();
  appState = installFakeAppState();
  location = createNativeLocation();
  subscribers = [];
});

afterEach(() => subscribers.forEach(({ unsubscribe }) => unsubscribe()));

test('a native position is delivered as a fix', () => {
  const { listener } = addSubscriber();

  fakeLocationModule.emitFix(fix);

  expect(listener.mock.calls).toEqual([[fix]]);
});

test('a position with a negative accuracy is discarded', () => {
  const { listener } = addSubscriber();

  fakeLocationModule.emitFix({ ...fix, accuracyM: -1 });

  expect(listener).not.toHaveBeenCalled();
});

test('a native error is delivered as unavailable', () => {
  const { listener } = addSubscriber();

  fakeLocationModule.emitError();

  expect(listener.mock.calls).toEqual([['unavailable']]);
});

test('subscribers share one native watch', () => {
  addSubscriber();
  addSubscriber();

  expect(fakeLocationModule.startObserving).toHaveBeenCalledTimes(1);
});

test('a new subscriber receives the latest fix', () => {
  addSubscriber();
  fakeLocationModule.emitFix(fix);

  expect(addSubscriber().listener.mock.calls).toEqual([[fix]]);
});

test('the watch stops when the last subscriber leaves', () => {
  const [first, second] = [addSubscriber(), addSubscriber()];

  first.unsubscribe();
  expect(fakeLocationModule.isObserving).toBe(true);

  second.unsubscribe();
  expect(fakeLocationModule.isObserving).toBe(false);
});

test('the watch stops in the background and resumes in the foreground', () => {
  addSubscriber();

  appState.setState('background');
  expect(fakeLocationModule.isObserving).toBe(false);

  appState.setState('active');
  expect(fakeLocationModule.isObserving).toBe(true);
});

test('subscribing in the background starts no watch', () => {
  appState.setState('background');

  addSubscriber();

  expect(fakeLocationModule.startObserving).not.toHaveBeenCalled();
});

test('a fix from before the background is not replayed', () => {
  addSubscriber();
  fakeLocationModule.emitFix(fix);

  appState.setState('background');
  appState.setState('active');

  expect(addSubscriber().listener).not.toHaveBeenCalled();
});
