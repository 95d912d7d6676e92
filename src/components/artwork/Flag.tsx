import * as flags from 'country-flag-icons/string/3x2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/useTheme';
import { Artwork } from './Artwork';

const flagsByCountry: Record<string, string | undefined> = flags;

export interface FlagProps {
  /** An ISO 3166-1 code, or `EU`. */
  country: string;
  width?: number;
}

export function Flag({ country, width = 30 }: FlagProps): ReactNode {
  const { colors } = useTheme();
  const xml = flagsByCountry[country];
  const borderRadius = width / 6;
  return (
    <View style={[styles.outline, { borderRadius, borderColor: colors.border }]}>
      {xml && <Artwork xml={xml} width={width} height={width / 1.5} borderRadius={borderRadius} />}
    </View>
  );
}

const styles = StyleSheet.create({
  outline: { borderWidth: StyleSheet.hairlineWidth },
});
