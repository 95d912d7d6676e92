import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Amount } from '../../components/Amount';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { sumByCurrency } from '../../domain/scanRecord';
import { useSetting } from '../../hooks/useSettings';
import { useFormatters } from '../../i18n/useFormatters';
import { radii, shadows, spacing } from '../../theme/tokens';
import { createUseStyles } from '../../theme/useTheme';
import { useScanHistory } from './useScanHistory';

export interface HistoryButtonProps {
  onPress: () => void;
}

/** Opens the history, and shows its total in the home currency. */
export function HistoryButton({ onPress }: HistoryButtonProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const currency = useSetting('currency');
  const scans = useScanHistory(state => state.scans);
  const total = useMemo(
    () => sumByCurrency(scans).find(item => item.currency === currency),
    [scans, currency],
  );
  return (
    <Touchable style={styles.button} onPress={onPress}>
      <View style={styles.icon}>
        <Icon icon={ReceiptText} tone="primary" size={18} />
      </View>
      <View style={styles.texts}>
        <Text variant="label">{t('prices.history.title')}</Text>
        {total && (
          <Amount variant="bodySmall" color="textSecondary">
            {formatMoney(total.amount, currency)}
          </Amount>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  button: {
    minHeight: 48,
    maxWidth: '55%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 6,
    paddingRight: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.floatingSurface,
    boxShadow: shadows.card,
  },
  icon: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primaryContainer,
  },
  texts: { flexShrink: 1 },
}));
