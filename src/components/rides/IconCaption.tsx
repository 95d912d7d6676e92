import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../theme/colors';
import { Icon } from '../Icon';
import { Text } from '../Text';

export interface IconCaptionProps {
  icon: LucideIcon;
  label: string;
  tone?: Tone;
}

/** One short fact in the monospaced font, after its icon. */
export function IconCaption({ icon, label, tone = 'neutral' }: IconCaptionProps): ReactNode {
  return (
    <View style={styles.row}>
      <Icon icon={icon} tone={tone} size={14} />
      <Text variant="caption" tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 4 },
  label: { flexShrink: 1 },
});
