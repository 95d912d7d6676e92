import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/colors';
import { radii } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Icon } from './Icon';

export interface IconTileProps {
  icon?: LucideIcon;
  tone?: Tone;
  size?: number;
  /** Content other than an icon, such as a flag. */
  children?: ReactNode;
}

/** An icon on a tinted, rounded square. */
export function IconTile({
  icon,
  tone = 'primary',
  size = 40,
  children,
}: IconTileProps): ReactNode {
  const { tones } = useTheme();
  return (
    <View
      style={[styles.tile, { width: size, height: size, backgroundColor: tones[tone].container }]}>
      {icon && <Icon icon={icon} tone={tone} size={Math.round(size / 2)} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.tile },
});
