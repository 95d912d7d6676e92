import { notifyManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Reanimated follows a scroll view by its native tag, which the preset's mock does not have.
jest.mocked(ScrollView.prototype.getScrollableNode).mockReturnValue(1);

// The first render of a lazily loaded screen includes its Babel transform.
configure({ asyncUtilTimeout: 15_000 });

// TanStack Query notifies components from a timer, which runs outside the test's own `act` calls.
notifyManager.setNotifyFunction(notify => act(notify));

// Lists and navigators also set their state from timers. Reanimated's frames have no delay.
const setNativeTimeout = globalThis.setTimeout;
Object.assign(globalThis, {
  setTimeout: (callback: (...args: unknown[]) => void, delayMs = 0, ...args: unknown[]) => {
    const runInAct = () => act(() => void callback(...args));
    return setNativeTimeout(delayMs > 0 ? runInAct : callback, delayMs, ...args);
  },
});
