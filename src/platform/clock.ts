import { AppState } from 'react-native';
import type { Unsubscribe } from './observable';

export interface Clock {
  getNow: () => Date;
  /** Calls `onJump` when the time may have changed without timers running, as after a resume. */
  subscribe: (onJump: () => void) => Unsubscribe;
}

export const systemClock: Clock = {
  getNow: () => new Date(),
  subscribe: onJump => {
    const subscription = AppState.addEventListener('change', onJump);
    return () => subscription.remove();
  },
};
