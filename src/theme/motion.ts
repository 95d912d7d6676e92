import { Easing } from 'react-native-reanimated';

const easing = Easing.bezier(0.4, 0, 0.2, 1);

/** Configurations for Reanimated's `withTiming`, which skips them under reduced motion. */
export const motion = {
  press: { duration: 120, easing },
  segment: { duration: 160, easing },
  fade: { duration: 220, easing },
  tab: { duration: 280, easing },
  sheet: { duration: 350, easing },
} as const;
