import type { ReactNode } from 'react';
import { useState } from 'react';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { pressTransition } from '../theme/motion';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  style?: StyleProp<ViewStyle>;
}

/** A `Pressable` with the app's press feedback. Its default role is `button`. */
export function Touchable({
  style,
  role = 'button',
  ...pressableProps
}: TouchableProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  const [isPressed, setIsPressed] = useState(false);

  return (
    <AnimatedPressable
      role={role}
      {...pressableProps}
      style={[
        pressTransition,
        styles.resting,
        style,
        isPressed && styles.dimmed,
        isPressed && !isMotionReduced && styles.scaled,
      ]}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
    />
  );
}

const styles = StyleSheet.create({
  resting: { opacity: 1, transform: [{ scale: 1 }] },
  dimmed: { opacity: 0.8 },
  scaled: { transform: [{ scale: 0.98 }] },
});
