import { Platform } from 'react-native';
import type { Clock } from '../clock';
import { createAppStorePassStore } from './appStorePassStore';
import type { PassStore } from './PassStore';
import { createPlayPassStore } from './playPassStore';
import { NativePassBilling } from './specs/NativePassBilling';

/** Returns the store of the current platform. */
export function createNativePassStore(clock: Clock): PassStore {
  const createStore = Platform.OS === 'ios' ? createAppStorePassStore : createPlayPassStore;
  return createStore(NativePassBilling, clock);
}
