import { act, renderHook } from '@testing-library/react-native';
import { useBatchedRows } from './useBatchedRows';

const ROWS = Array.from({ length: 25 }, (_, index) => index);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the first render has ten rows', () => {
  const { result } = renderHook(() => useBatchedRows(ROWS));

  expect(result.current).toHaveLength(10);
});

test('later batches add the remaining rows in order', () => {
  const { result } = renderHook(() => useBatchedRows(ROWS));

  act(() => jest.runOnlyPendingTimers());
  act(() => jest.runOnlyPendingTimers());

  expect(result.current).toEqual(ROWS);
});
