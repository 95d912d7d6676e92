import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Flag } from '../../../components/artwork/Flag';
import { Text } from '../../../components/Text';
import { radii, spacing } from '../../../theme/tokens';
import { createUseStyles } from '../../../theme/useTheme';

export interface CurrencyPillProps {
  currency: string;
}

export function CurrencyPill({ currency }: CurrencyPillProps): ReactNode {
  // An ISO 4217 code starts with its country's code (EU for the euro), or X if it has several.
  const country = currency.startsWith('X') ? null : currency.slice(0, 2);
  return (
    <View style={useStyles().pill}>
      {country && <Flag country={country} width={22} />}
      <Text variant="label">{currency}</Text>
    </View>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceVariant,
  },
}));
