import { act, renderHook } from '@testing-library/react-native';
import { createTestServices, TEST_NOW } from '../../test/createTestServices';
import { createPassEntry } from '../../test/fixtures/purchases';
import { openSession } from '../context/session';
import { SessionContext } from '../context/SessionContext';
import { systemClock } from '../platform/clock';
import { useEntitlement } from './useEntitlement';

afterEach(() => jest.useRealTimers());

test('the pass expires at its exact time while the app stays open', async () => {
  const services = createTestServices();
  await services.storage.setMany(createPassEntry(TEST_NOW, 29));
  const session = await openSession({ ...services, clock: systemClock });
  jest.useFakeTimers({ now: new Date('2027-03-17T18:05:15Z') });
  const { result } = renderHook(useEntitlement, {
    wrapper: ({ children }) => <SessionContext value={session}>{children}</SessionContext>,
  });

  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(() => jest.advanceTimersByTimeAsync(44_999));
  expect(result.current?.state).toBe('active');

  await act(() => jest.advanceTimersByTimeAsync(1));
  expect(result.current?.state).toBe('expired');
});
