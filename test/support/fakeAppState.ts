import type { AppStateStatus } from 'react-native';
import { AppState } from 'react-native';

/** Replaces the inert AppState of React Native's Jest preset with one that a test drives. */
export function installFakeAppState() {
  const listeners = new Set<(state: AppStateStatus) => void>();
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });

  return {
    setState(state: AppStateStatus) {
      AppState.currentState = state;
      [...listeners].forEach(listener => listener(state));
    },
  };
}
