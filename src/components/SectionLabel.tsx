import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../theme/tokens';
import { Text } from './Text';

export interface SectionLabelProps {
  children: string;
}

/** The small green heading above a group of cards. */
export function SectionLabel({ children }: SectionLabelProps): ReactNode {
  return (
    <Text role="heading" variant="overline" tone="primary" style={styles.label}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: spacing.xs, paddingHorizontal: spacing.xs },
});
