import '@testing-library/react-native/dont-cleanup-after-each';
import { cleanupAsync, configure } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Reanimated follows a scroll view by its native tag, which the preset's mock does not have.
jest.mocked(ScrollView.prototype.getScrollableNode).mockReturnValue(1);

// The first render of a lazily loaded screen includes its Babel transform.
configure({ asyncUtilTimeout: 15_000 });

// The library's own cleanup first yields to the event loop, where the timers of a list, a
// navigator or a query would update the mounted app outside `act`.
afterEach(() => cleanupAsync());
