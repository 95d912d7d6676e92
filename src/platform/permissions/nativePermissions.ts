import { AppState, Platform } from 'react-native';
import type { Permission, PermissionStatus as SystemStatus } from 'react-native-permissions';
import {
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
} from 'react-native-permissions';

import type { PermissionKind, Permissions, PermissionStatus } from './permissions';

function getSystemPermissions(kind: PermissionKind): Permission[] {
  const { ANDROID, IOS } = PERMISSIONS;
  if (Platform.OS === 'ios') {
    return kind === 'camera' ? [IOS.CAMERA] : [IOS.LOCATION_WHEN_IN_USE];
  }
  // Android 12 and later prompt for both accuracies together, and may grant the coarse one alone.
  return kind === 'camera'
    ? [ANDROID.CAMERA]
    : [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION];
}

/** Creates the adapter over react-native-permissions. */
export function createNativePermissions(): Permissions {
  const listeners = new Set<() => void>();
  // Android's check reports a refused permission and a never-requested one alike.
  const refusedKinds = new Set<PermissionKind>();

  function toStatus(kind: PermissionKind, results: SystemStatus[]): PermissionStatus {
    if (results.includes(RESULTS.GRANTED)) {
      return 'granted';
    }
    const isRequestable = results.includes(RESULTS.DENIED) && !refusedKinds.has(kind);
    return isRequestable ? 'undetermined' : 'denied';
  }

  async function getStatus(kind: PermissionKind): Promise<PermissionStatus> {
    return toStatus(kind, Object.values(await checkMultiple(getSystemPermissions(kind))));
  }

  return {
    getStatus,

    async requestPermission(kind) {
      // With approximate location granted, Android would prompt for precise location each time.
      if ((await getStatus(kind)) === 'granted') {
        return 'granted';
      }
      const results = Object.values(await requestMultiple(getSystemPermissions(kind)));
      if (!results.includes(RESULTS.GRANTED)) {
        refusedKinds.add(kind);
      }
      listeners.forEach(listener => listener());
      return toStatus(kind, results);
    },

    openSettings() {
      // The user may choose "Ask every time" there, which makes a permission requestable again.
      refusedKinds.clear();
      return openSettings('application');
    },

    subscribe(listener) {
      listeners.add(listener);
      const appStateSubscription = AppState.addEventListener('change', state => {
        if (state === 'active') {
          listener();
        }
      });
      return () => {
        listeners.delete(listener);
        appStateSubscription.remove();
      };
    },
  };
}
