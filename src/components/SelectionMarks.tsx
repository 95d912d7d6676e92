import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { motion } from '../theme/motion';
import { radii } from '../theme/tokens';
import { createUseStyles } from '../theme/useTheme';
import { Icon } from './Icon';

/** Marks only draw a state. The row around one is the control, with the role and the target. */
export interface SelectionMarkProps {
  isChecked: boolean;
}

function CheckMark({
  isChecked,
  borderRadius,
}: SelectionMarkProps & { borderRadius: number }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.box, { borderRadius }, isChecked && styles.checked]}>
      {isChecked && <Icon icon={Check} color="onPrimary" size={16} strokeWidth={3} />}
    </View>
  );
}

export function RadioMark({ isChecked }: SelectionMarkProps): ReactNode {
  return <CheckMark isChecked={isChecked} borderRadius={radii.pill} />;
}

export function CheckboxMark({ isChecked }: SelectionMarkProps): ReactNode {
  return <CheckMark isChecked={isChecked} borderRadius={8} />;
}

export function SwitchMark({ isChecked }: SelectionMarkProps): ReactNode {
  const styles = useStyles();
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isChecked ? 20 : 0, motion.segment) }],
  }));
  return (
    <View style={[styles.track, isChecked && styles.checked]}>
      <Animated.View style={[styles.thumb, positionStyle]} />
    </View>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  box: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.borderStrong,
  },
  track: {
    width: 52,
    height: 32,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong,
  },
  thumb: {
    width: 26,
    height: 26,
    borderRadius: radii.pill,
    backgroundColor: colors.onBrandSurface,
  },
  checked: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
