import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';

/** Returns the options of a stack's screens. A fade replaces `animation` under reduced motion. */
export function useStackOptions(
  animation: NativeStackNavigationOptions['animation'] = 'default',
): NativeStackNavigationOptions {
  return { headerShown: false, animation: useReducedMotion() ? 'fade' : animation };
}
