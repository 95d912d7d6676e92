import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { Icon } from './Icon';
import { Text } from './Text';

export interface FieldErrorProps {
  message: string;
}

/** A validation message, which a screen reader also speaks. */
export function FieldError({ message }: FieldErrorProps): ReactNode {
  useAnnouncement(message);
  return (
    <View style={styles.row}>
      <Icon icon={CircleAlert} tone="error" size={16} />
      <Text variant="label" tone="error" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  message: { flexShrink: 1 },
});
