import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Amount } from '../../components/Amount';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { radii, spacing } from '../../theme/tokens';

export interface ResultCardProps {
  title: string;
  caption: string;
  amount: string;
}

/** The live result of a form in a sheet. */
export function ResultCard({ title, caption, amount }: ResultCardProps): ReactNode {
  return (
    <Card tone="primary" style={styles.card}>
      <View style={styles.texts}>
        <Text variant="label" tone="primary">
          {title}
        </Text>
        <Text variant="caption" tone="primary">
          {caption}
        </Text>
      </View>
      <Amount variant="titleLarge" tone="primary">
        {amount}
      </Amount>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingVertical: spacing.md,
    borderRadius: radii.field,
  },
  texts: { maxWidth: '100%', gap: 2 },
});
