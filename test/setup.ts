import { configure } from '@testing-library/react-native';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The first render of a lazily loaded screen includes its Babel transform.
configure({ asyncUtilTimeout: 15_000 });
