import { act } from '@testing-library/react-native';

const MIN_LONG_DELAY_MS = 5000;

/**
 * Lets the calling file's tests run the app's long timeouts without waiting, and cancels those
 * still pending after each test. Jest's fake timers cannot do this in a rendered app: the Jest
 * build of Reanimated schedules frames with a zero delay, which they would run without end.
 */
export function setUpLongTimeouts() {
  const { setTimeout: setRealTimeout, clearTimeout: clearRealTimeout } = globalThis;
  const pendingTimeouts = new Map<unknown, { callback: () => void; delayMs: number }>();

  function setTrackedTimeout(callback: () => void, delayMs = 0, ...args: []) {
    const timer = setRealTimeout(() => {
      pendingTimeouts.delete(timer);
      callback(...args);
    }, delayMs);
    if (delayMs >= MIN_LONG_DELAY_MS) {
      pendingTimeouts.set(timer, { callback, delayMs });
    }
    return timer;
  }

  function clearTrackedTimeout(timer: unknown) {
    pendingTimeouts.delete(timer);
    clearRealTimeout(timer as ReturnType<typeof setTimeout>);
  }

  beforeAll(() => {
    Object.assign(globalThis, { setTimeout: setTrackedTimeout, clearTimeout: clearTrackedTimeout });
  });
  afterEach(() => [...pendingTimeouts.keys()].forEach(clearTrackedTimeout));

  /** Runs each pending long timeout whose delay is at most `maxDelayMs`. */
  return function runTimeouts(maxDelayMs: number) {
    return act(async () => {
      for (const [timer, { callback, delayMs }] of [...pendingTimeouts]) {
        if (delayMs <= maxDelayMs) {
          clearTrackedTimeout(timer);
          callback();
        }
      }
    });
  };
}
