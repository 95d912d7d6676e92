import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '../theme/colors';
import { spacing } from '../theme/tokens';
import { createUseStyles } from '../theme/useTheme';
import { Card } from './Card';
import { Text } from './Text';

export interface Statistic {
  label: string;
  value: string;
  caption?: string;
  tone?: Tone;
}

export interface StatisticsCardProps {
  statistics: readonly Statistic[];
  /** Uses the flat fill that suits a card inside a sheet. */
  isInset?: boolean;
}

/** A card split into one column per statistic. */
export function StatisticsCard({ statistics, isInset = false }: StatisticsCardProps): ReactNode {
  const styles = useStyles();
  return (
    <Card tone={isInset ? 'neutral' : undefined} style={[styles.card, isInset && styles.inset]}>
      {statistics.map(({ label, value, caption, tone }, index) => (
        <View accessible key={label} style={[styles.column, index > 0 && styles.divided]}>
          <Text variant="bodySmall" color="textSecondary">
            {label}
          </Text>
          <Text variant="titleLarge" tone={tone}>
            {value}
          </Text>
          {caption ? (
            <Text variant="caption" color="textSecondary">
              {caption}
            </Text>
          ) : null}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  card: { flexDirection: 'row', padding: 0 },
  inset: { backgroundColor: colors.surfaceVariant },
  column: { flex: 1, gap: 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.border },
}));
