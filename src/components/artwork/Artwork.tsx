import type { ReactNode } from 'react';
import { memo } from 'react';
import type { DimensionValue } from 'react-native';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

export interface ArtworkProps {
  xml: string;
  width: DimensionValue;
  height: DimensionValue;
  borderRadius?: number;
}

/** A decorative SVG, clipped to its frame and hidden from screen readers. */
export const Artwork = memo(function ArtworkView({ xml, ...frame }: ArtworkProps): ReactNode {
  return (
    <View aria-hidden style={[styles.frame, frame]}>
      <SvgXml xml={xml} width="100%" height="100%" />
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});
