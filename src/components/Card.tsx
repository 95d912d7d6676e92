import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { View } from 'react-native';
import type { Tone } from '../theme/colors';
import { radii, shadows, spacing } from '../theme/tokens';
import { createUseStyles, useTheme } from '../theme/useTheme';

export interface CardProps extends ViewProps {
  /** Tints the card and removes its shadow. */
  tone?: Tone;
}

export function Card({ tone, style, ...viewProps }: CardProps): ReactNode {
  const styles = useStyles();
  const { tones } = useTheme();
  const fillStyle = tone ? { backgroundColor: tones[tone].container } : styles.raised;
  return <View {...viewProps} style={[styles.card, fillStyle, style]} />;
}

const useStyles = createUseStyles(({ colors }) => ({
  card: { padding: spacing.lg, borderRadius: radii.card },
  raised: { backgroundColor: colors.surface, boxShadow: shadows.card },
}));
