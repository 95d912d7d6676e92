import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { findCustomsAllowance } from '../../../domain/customsAllowance';
import type { ScanRecord } from '../../../domain/scanRecord';
import { sumByCurrency } from '../../../domain/scanRecord';
import { useSetting } from '../../../hooks/useSettings';
import { useFormatters } from '../../../i18n/useFormatters';
import { radii, spacing } from '../../../theme/tokens';
import { createUseStyles } from '../../../theme/useTheme';
import { LargeAmount } from '../LargeAmount';
import { AllowanceBar } from './AllowanceBar';

export interface TripTotalCardProps {
  scans: readonly ScanRecord[];
}

/** One total per currency, the newest record's first, and the customs allowance used. */
export function TripTotalCard({ scans }: TripTotalCardProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const country = useSetting('homeCountry');
  const allowance = findCustomsAllowance(country);
  const totals = sumByCurrency(scans).map(({ amount, currency }) => formatMoney(amount, currency));
  const title = t('prices.history.total', { count: scans.length });
  return (
    <View style={styles.card}>
      <View accessible role="group" aria-label={`${title}, ${totals.join(' + ')}`}>
        <Text variant="overline" color="brandLabel">
          {title}
        </Text>
        {totals.map((total, index) => (
          <View key={total} style={styles.row}>
            <LargeAmount
              text={index === 0 ? total : `+ ${total}`}
              color="onBrandSurface"
              maxFontSize={index === 0 ? 48 : 24}
            />
          </View>
        ))}
      </View>
      {allowance && <AllowanceBar allowance={allowance} country={country} scans={scans} />}
    </View>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.screen,
    borderRadius: radii.card,
    backgroundColor: colors.brandSurface,
  },
  row: { flexDirection: 'row' },
}));
