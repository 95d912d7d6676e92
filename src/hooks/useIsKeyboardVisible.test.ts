import { act, renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

test.each([
  [336, true],
  [0, false],
])('reports a keyboard of height %i as visible: %s', (height, expectedVisibility) => {
  const { result } = renderHook(useIsKeyboardVisible);

  act(() => DeviceEventEmitter.emit('keyboardWillShow', { endCoordinates: { height } }));

  expect(result.current).toBe(expectedVisibility);
});
