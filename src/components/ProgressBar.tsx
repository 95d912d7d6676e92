import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

export interface ProgressBarProps {
  /** From 0 to 1. Larger values fill the bar. */
  progress: number;
  label: string;
  fillColor?: string;
  trackColor?: string;
}

export function ProgressBar({
  progress,
  label,
  fillColor,
  trackColor,
}: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  const percentage = Math.round(Math.min(Math.max(progress, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.bar, { backgroundColor: trackColor ?? colors.surfaceContainer }]}>
      <View
        style={[
          styles.bar,
          { width: `${percentage}%`, backgroundColor: fillColor ?? colors.primary },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 10, borderRadius: radii.pill },
});
