import type { ReactNode } from 'react';
import type { DimensionValue } from 'react-native';
import { View } from 'react-native';
import { radii } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

export interface SkeletonProps {
  width: DimensionValue;
  height: number;
  borderRadius?: number;
}

/** A placeholder shape for content that is loading. */
export function Skeleton({ width, height, borderRadius = radii.pill }: SkeletonProps): ReactNode {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius, backgroundColor: colors.surfaceContainer }} />;
}
