import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { motion } from '../theme/motion';
import { radii, spacing } from '../theme/tokens';
import { createUseStyles } from '../theme/useTheme';

const ITEM_PADDING = 16;
const ICON_SIZE = 22;
const COLLAPSED_WIDTH = ICON_SIZE + 2 * ITEM_PADDING;
const MAX_LABEL_WIDTH = 160;

export interface TabBarItemProps {
  icon: LucideIcon;
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

/** An icon that expands, when selected, into a pill as wide as its measured label. */
export function TabBarItem({ icon, label, isSelected, onPress }: TabBarItemProps): ReactNode {
  const styles = useStyles();
  const [labelWidth, setLabelWidth] = useState(0);
  const width = isSelected ? COLLAPSED_WIDTH + spacing.sm + labelWidth : COLLAPSED_WIDTH;
  const widthStyle = useAnimatedStyle(() => ({ width: withTiming(width, motion.tab) }));

  return (
    <Touchable role="tab" aria-label={label} aria-selected={isSelected} onPress={onPress}>
      <Animated.View style={[styles.pill, isSelected && styles.selectedPill, widthStyle]}>
        <Icon icon={icon} size={ICON_SIZE} color={isSelected ? 'onPrimary' : 'textSecondary'} />
        <View aria-hidden style={[styles.labelFrame, !isSelected && styles.hidden]}>
          <Text
            variant="titleDense"
            color="onPrimary"
            maxFontSizeMultiplier={1}
            numberOfLines={1}
            onLayout={({ nativeEvent }) => setLabelWidth(nativeEvent.layout.width)}>
            {label}
          </Text>
        </View>
      </Animated.View>
    </Touchable>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  pill: {
    height: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: ITEM_PADDING,
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  selectedPill: { backgroundColor: colors.primary },
  labelFrame: { width: MAX_LABEL_WIDTH, alignItems: 'flex-start' },
  hidden: { opacity: 0 },
}));
