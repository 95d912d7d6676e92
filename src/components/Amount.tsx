import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { TextProps } from './Text';
import { Text } from './Text';

/** A formatted amount of money on one line, in tabular figures, shrunk to fit. */
export function Amount({ variant = 'titleSmall', style, ...textProps }: TextProps): ReactNode {
  return (
    <Text
      adjustsFontSizeToFit
      numberOfLines={1}
      variant={variant}
      style={[styles.amount, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  amount: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
