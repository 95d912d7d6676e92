import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useState } from 'react';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useServices } from '../context/SessionContext';
import { motion } from '../theme/motion';
import { radii, shadows, spacing } from '../theme/tokens';
import { createUseStyles } from '../theme/useTheme';
import { Icon } from './Icon';
import { TabList } from './TabList';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TRACK_PADDING = 4;

export interface Segment<Value> {
  value: Value;
  label: string;
  icon?: LucideIcon;
}

export interface SegmentedControlProps<Value> {
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const { device } = useServices();
  const [trackWidth, setTrackWidth] = useState<number | null>(null);

  function selectSegment(segment: Segment<Value>): void {
    device.playHaptic('selection');
    onChange(segment.value);
  }

  return (
    <TabList
      style={styles.track}
      onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}>
      {trackWidth ? (
        <Thumb
          index={segments.findIndex(segment => segment.value === value)}
          width={(trackWidth - 2 * TRACK_PADDING) / segments.length}
        />
      ) : null}
      {segments.map(segment => {
        const isSelected = segment.value === value;
        const color = isSelected ? 'onPrimaryContainer' : 'textSecondary';
        return (
          <Touchable
            key={segment.value}
            role="tab"
            aria-selected={isSelected}
            style={styles.segment}
            onPress={() => selectSegment(segment)}>
            {segment.icon && <Icon icon={segment.icon} color={color} size={14} />}
            <Text
              adjustsFontSizeToFit
              numberOfLines={1}
              variant="label"
              color={color}
              style={styles.label}>
              {segment.label}
            </Text>
          </Touchable>
        );
      })}
    </TabList>
  );
}

function Thumb({ index, width }: { index: number; width: number }): ReactNode {
  const styles = useStyles();
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(index * width, motion.segment) }],
  }));
  return <Animated.View style={[styles.thumb, { width }, positionStyle]} />;
}

const useStyles = createUseStyles(({ colors, isDark }) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: TRACK_PADDING,
    borderRadius: radii.pill,
    backgroundColor: isDark ? colors.surfaceVariant : colors.surfaceContainer,
  },
  thumb: {
    position: 'absolute',
    top: TRACK_PADDING,
    bottom: TRACK_PADDING,
    left: TRACK_PADDING,
    borderRadius: radii.pill,
    backgroundColor: isDark ? colors.floatingBorder : colors.surface,
    boxShadow: shadows.card,
  },
  segment: {
    flex: 1,
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: spacing.xs,
  },
  label: { flexShrink: 1 },
}));
