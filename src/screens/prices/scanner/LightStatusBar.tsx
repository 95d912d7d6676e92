import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StatusBar } from 'react-native';

/** Light status bar text over a photo. A screen stays mounted when covered, so it checks focus. */
export function LightStatusBar(): ReactNode {
  return useIsFocused() ? <StatusBar barStyle="light-content" /> : null;
}
