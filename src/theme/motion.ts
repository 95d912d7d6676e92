import { cubicBezier, Easing, ReduceMotion } from 'react-native-reanimated';

const CONTROL_POINTS = [0.4, 0, 0.2, 1] as const;

const easing = Easing.bezier(...CONTROL_POINTS);

/** Configurations for Reanimated's `withTiming`. Under reduced motion, only `fade` runs. */
export const motion = {
  segment: { duration: 160, easing },
  fade: { duration: 220, easing, reduceMotion: ReduceMotion.Never },
  tab: { duration: 280, easing },
  sheet: { duration: 350, easing },
} as const;

/** The Reanimated CSS transition between a control's resting and pressed styles. */
export const pressTransition = {
  transitionProperty: ['opacity' as const, 'transform' as const],
  transitionDuration: 120,
  transitionTimingFunction: cubicBezier(...CONTROL_POINTS),
};
