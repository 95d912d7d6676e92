import { useWindowDimensions } from 'react-native';

const NARROW_SCREEN_WIDTH = 360;

/** Returns whether the screen, in units of the user's text size, is too narrow for decoration. */
export function useIsNarrowScreen(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_SCREEN_WIDTH;
}
