import type { ReactNode } from 'react';
import type { TextProps as NativeTextProps } from 'react-native';
import { Text as NativeText, StyleSheet } from 'react-native';
import type { ColorToken, Tone } from '../theme/colors';
import type { TextVariant } from '../theme/typography';
import { getVariantMaxFontScale } from '../theme/typography';
import { useTheme } from '../theme/useTheme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
  /** Takes the tone's text colour instead of `color`. */
  tone?: Tone;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  tone,
  isCentered = false,
  style,
  ...textProps
}: TextProps): ReactNode {
  const { colors, tones, typography } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={getVariantMaxFontScale(variant)}
      {...textProps}
      style={[
        styles.base,
        typography[variant],
        { color: tone ? tones[tone].text : colors[color] },
        variant === 'overline' && styles.uppercase,
        isCentered && styles.centered,
        style,
        textProps.adjustsFontSizeToFit && styles.fitted,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  base: { includeFontPadding: false },
  centered: { textAlign: 'center' },
  // With a `lineHeight`, iOS shrinks fitted text to 4 points when its frame is rounded down.
  fitted: { lineHeight: undefined },
  uppercase: { textTransform: 'uppercase' },
});
