import { AppState } from 'react-native';
import type { Observable } from './observable';

/** True unless the app is in the background. iOS reports `inactive` under a permission dialog. */
export const foregroundState: Observable<boolean> = {
  getValue: () => AppState.currentState !== 'background',
  subscribe: onChange => {
    const subscription = AppState.addEventListener('change', onChange);
    return () => subscription.remove();
  },
};
