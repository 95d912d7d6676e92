import { Platform } from 'react-native';
import { checkMultiple, requestMultiple } from 'react-native-permissions';

import { installFakeAppState } from '../../../test/support/fakeAppState';
import { createNativePermissions } from './nativePermissions';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';
const WHEN_IN_USE = 'ios.permission.LOCATION_WHEN_IN_USE';

beforeEach(() => {
  jest.clearAllMocks();
  checkMultiple.mockResolvedValue({});
});

afterEach(() => jest.restoreAllMocks());

test.each([
  ['ios', 'location', [WHEN_IN_USE]],
  ['ios', 'camera', ['ios.permission.CAMERA']],
  ['android', 'location', [FINE, COARSE]],
  ['android', 'camera', ['android.permission.CAMERA']],
])('on %s, %s requests only foreground permissions', async (os, kind, expected) => {
  jest.replaceProperty(Platform, 'OS', os);
  requestMultiple.mockResolvedValue({});

  await createNativePermissions().requestPermission(kind);

  expect(requestMultiple).toHaveBeenLastCalledWith(expected);
});

test.each([
  ['granted', 'granted'],
  ['denied', 'undetermined'],
  ['blocked', 'denied'],
  ['unavailable', 'denied'],
])('the system status %s is reported as %s', async (systemStatus, expected) => {
  checkMultiple.mockResolvedValue({ [WHEN_IN_USE]: systemStatus });

  expect(await createNativePermissions().getStatus('location')).toBe(expected);
});

test('approximate location alone counts as granted', async () => {
  requestMultiple.mockResolvedValue({ [FINE]: 'denied', [COARSE]: 'granted' });

  expect(await createNativePermissions().requestPermission('location')).toBe('granted');
});

test('approximate location is not asked to become precise', async () => {
  checkMultiple.mockResolvedValue({ [FINE]: 'denied', [COARSE]: 'granted' });

  await createNativePermissions().requestPermission('location');

  expect(requestMultiple).not.toHaveBeenCalled();
});

test('a refusal on Android stays denied although the check reports it as requestable', async () => {
  requestMultiple.mockResolvedValue({ [FINE]: 'blocked', [COARSE]: 'blocked' });
  checkMultiple.mockResolvedValue({ [FINE]: 'denied', [COARSE]: 'denied' });
  const permissions = createNativePermissions();

  await permissions.requestPermission('location');

  expect(await permissions.getStatus('location')).toBe('denied');
});

test('subscribers are notified when the app returns from the system settings', () => {
  const appState = installFakeAppState();
  const listener = jest.fn();
  createNativePermissions().subscribe(listener);

  appState.setState('background');
  appState.setState('active');

  expect(listener).toHaveBeenCalledTimes(1);
});
