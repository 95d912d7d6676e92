import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { darkColors } from '../../../theme/colors';
import { radii } from '../../../theme/tokens';

const CORNER_PATHS = [
  'M2 50V24Q2 2 24 2H50',
  'M230 2H256Q278 2 278 24V50',
  'M278 290V316Q278 338 256 338H230',
  'M50 338H24Q2 338 2 316V290',
];

/** Marks where to hold the tag, and dims the rest of the camera image. */
export function ScanFrame(): ReactNode {
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox="0 0 280 340">
        <Path
          d={CORNER_PATHS.join('')}
          fill="none"
          stroke={darkColors.onPrimaryContainer}
          strokeWidth={4}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: '54%',
    aspectRatio: 280 / 340,
    borderRadius: radii.card,
    boxShadow: `0 0 0 600px ${darkColors.scrim}`,
  },
});
