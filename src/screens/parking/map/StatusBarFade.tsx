import type { ReactNode } from 'react';
import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useMapPalette } from './useMapPalette';

/** Fades the map out under the status bar, so that the clock and icons stay legible. */
export function StatusBarFade({ height }: { height: number }): ReactNode {
  const gradientId = useId();
  const { land } = useMapPalette();
  return (
    <View style={styles.fade}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0.4} stopColor={land} stopOpacity={0.85} />
            <Stop offset={1} stopColor={land} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
