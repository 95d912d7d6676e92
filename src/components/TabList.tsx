import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { Platform, View } from 'react-native';

/** The container of a set of tabs. React Native maps neither `tab` nor `tablist` to an iOS trait. */
export function TabList(viewProps: ViewProps): ReactNode {
  return Platform.OS === 'ios' ? (
    <View accessibilityRole="tabbar" {...viewProps} />
  ) : (
    <View role="tablist" {...viewProps} />
  );
}
