import { DeviceEventEmitter, NativeModules } from 'react-native';

import type { LocationFix } from '../../src/domain/locationFix';

/**
 * Stands in for the native half of react-native-geolocation-service, so that the library's own
 * JavaScript runs. Import this file before the library, which reads the module when it loads.
 */
export const fakeLocationModule = {
  isObserving: false,
  startObserving: jest.fn(() => {
    fakeLocationModule.isObserving = true;
  }),
  stopObserving: jest.fn(() => {
    fakeLocationModule.isObserving = false;
  }),
  addListener: jest.fn(),
  removeListeners: jest.fn(),

  emitFix({ lat, lng, accuracyM, timestamp }: LocationFix) {
    const coords = { latitude: lat, longitude: lng, accuracy: accuracyM };
    DeviceEventEmitter.emit('geolocationDidChange', { coords, timestamp });
  },

  emitError() {
    DeviceEventEmitter.emit('geolocationError', { code: 2, message: 'No location provider.' });
  },
};

NativeModules.RNFusedLocation = fakeLocationModule;
