import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, TAB_BAR_HEIGHT } from '../theme/tokens';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

export interface BottomInsets {
  /** The space that keeps content clear of the home indicator or navigation bar. */
  screen: number;
  /** The space that keeps content clear of the floating tab bar too. */
  tabBar: number;
}

/** Returns bottom paddings. Both shrink while the keyboard covers the bars. */
export function useBottomInsets(): BottomInsets {
  const safeAreaInsets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  if (isKeyboardVisible) {
    return { screen: spacing.md, tabBar: spacing.md };
  }
  const screen = Math.max(safeAreaInsets.bottom, spacing.md);
  return { screen, tabBar: screen + TAB_BAR_HEIGHT + spacing.md };
}
