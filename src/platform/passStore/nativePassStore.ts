import { Platform } from 'react-native';
import { createAppStorePassStore } from './appStorePassStore';
import type { PassStore } from './PassStore';
import { createPlayPassStore } from './playPassStore';
import { NativePassBilling } from './specs/NativePassBilling';

/** Returns the store of the current platform. `getNow` returns milliseconds since the Unix epoch. */
export function createNativePassStore(getNow: () => number): PassStore {
  const createStore = Platform.OS === 'ios' ? createAppStorePassStore : createPlayPassStore;
  return createStore(NativePassBilling, getNow);
}
