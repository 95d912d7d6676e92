import type { ReactNode } from 'react';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Amount } from '../../components/Amount';
import type { ColorToken } from '../../theme/colors';

/** The mean width of a character of an amount, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.6;

export interface LargeAmountProps {
  text: string;
  color?: ColorToken;
  maxFontSize?: number;
  /** Follows the last character, as a caret does. */
  trailing?: ReactNode;
}

/** A headline amount that takes the free width of its row, at a constant height. */
export function LargeAmount({
  text,
  color,
  maxFontSize = 48,
  trailing,
}: LargeAmountProps): ReactNode {
  const [width, setWidth] = useState(Infinity);
  const fontSize = Math.min(maxFontSize, width / (text.length * CHARACTER_WIDTH_RATIO));
  const fontStyle = { fontSize, letterSpacing: fontSize * -0.03 };
  return (
    // A covered screen reports a width of 0.
    <View
      style={[styles.row, { minHeight: maxFontSize * 1.2 }]}
      onLayout={event => setWidth(event.nativeEvent.layout.width || width)}>
      <Amount maxFontSizeMultiplier={1} variant="display" color={color} style={fontStyle}>
        {text}
      </Amount>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexShrink: 1, width: 0, flexDirection: 'row', alignItems: 'center' },
});
