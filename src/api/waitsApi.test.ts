import { createHttpClient } from './httpClient';
import { createHttpWaitsApi } from './waitsApi';

const BODY = {
  parkId: 'epcot',
  asOf: '2027-03-16T18:05:00Z',
  attribution: null,
  isSample: false,
  parkStatus: 'open',
  opensAt: null,
  closesAt: null,
  waits: [],
};

let sockets: FakeWebSocket[] = [];

class FakeWebSocket {
  onopen?: () => void;
  onmessage?: (event: { data: string }) => void;
  onclose?: () => void;
  close = jest.fn();

  constructor(
    readonly url: string,
    readonly protocols: string[],
  ) {
    sockets.push(this);
  }
}

function subscribeToWaits() {
  const session = { installId: 'install-1', signal: new AbortController().signal };
  const onWaits = jest.fn();
  const api = createHttpWaitsApi(createHttpClient('https://api.example', session));
  return { onWaits, unsubscribe: api.subscribeToWaits('epcot', onWaits) };
}

function receiveMessage(data = JSON.stringify(BODY)) {
  sockets.at(-1)!.onmessage!({ data });
}

/** Drops the connection and returns the milliseconds until the next attempt. */
function measureReconnectDelay() {
  const startMs = jest.now();
  sockets.at(-1)!.onclose!();
  jest.advanceTimersToNextTimer();
  return jest.now() - startMs;
}

beforeEach(() => {
  sockets = [];
  Object.assign(globalThis, { WebSocket: FakeWebSocket });
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0);
});

afterEach(() => {
  jest.clearAllTimers();
  jest.restoreAllMocks();
});

test('connects over TLS with the install id as the subprotocol', () => {
  subscribeToWaits();

  expect(sockets).toMatchObject([
    { url: 'wss://api.example/waits/live?parkId=epcot', protocols: ['install-1'] },
  ]);
});

test('skips a malformed message and delivers the next one', () => {
  const { onWaits } = subscribeToWaits();

  receiveMessage('<html>');
  receiveMessage();

  expect(onWaits.mock.calls).toEqual([[BODY]]);
});

test('doubles the reconnect delay up to its maximum', () => {
  subscribeToWaits();

  const delaysMs = Array.from({ length: 6 }, measureReconnectDelay);

  expect(delaysMs).toEqual([1_000, 2_000, 4_000, 8_000, 15_000, 15_000]);
});

test('resets the reconnect delay after a message', () => {
  subscribeToWaits();
  measureReconnectDelay();
  measureReconnectDelay();

  receiveMessage();

  expect(measureReconnectDelay()).toBe(1_000);
});

test('replaces a socket that goes silent without closing', () => {
  subscribeToWaits();
  receiveMessage();

  jest.advanceTimersByTime(151_000);

  expect(sockets.map(socket => socket.close.mock.calls.length)).toEqual([1, 0]);
});

test('stops reconnecting when unsubscribed', () => {
  const { unsubscribe } = subscribeToWaits();
  sockets[0]!.onclose!();

  unsubscribe();

  expect(jest.getTimerCount()).toBe(0);
});

test('closes a socket that finishes connecting after the unsubscription', () => {
  subscribeToWaits().unsubscribe();
  sockets[0]!.close.mockClear();

  sockets[0]!.onopen!();

  expect(sockets[0]!.close).toHaveBeenCalled();
});
