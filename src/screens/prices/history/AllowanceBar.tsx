import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import type { CustomsAllowance } from '../../../domain/customsAllowance';
import { calculateAllowanceUsage } from '../../../domain/customsAllowance';
import type { ScanRecord } from '../../../domain/scanRecord';
import { useExchangeRate } from '../../../hooks/useExchangeRate';
import { useFormatters } from '../../../i18n/useFormatters';
import { useRegionNames } from '../../../i18n/useRegionNames';
import { spacing } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';

const FILL_COLORS = {
  normal: 'brandLabel',
  warning: 'warningFill',
  exceeded: 'errorFill',
} as const;
const TRACK_COLOR = '#FFFFFF29';
const WHOLE_AMOUNT_FORMAT = { minimumFractionDigits: 0, maximumFractionDigits: 0 };

export interface AllowanceBarProps {
  allowance: CustomsAllowance;
  country: string;
  scans: readonly ScanRecord[];
}

/** How much of `allowance` the saved prices use. Hidden while its currency has no rate. */
export function AllowanceBar({ allowance, country, scans }: AllowanceBarProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatMoney, formatPercent } = useFormatters();
  const { getCountryName } = useRegionNames();
  const { currency } = allowance;
  const { rate } = useExchangeRate(currency);
  if (!rate) {
    return null;
  }

  const usage = calculateAllowanceUsage(
    allowance,
    scans.map(scan => scan.subtotalUsd),
    rate.value,
  );
  const title = t('prices.allowance.title', { country: getCountryName(country) });
  const amount = formatMoney(Math.abs(usage.remainingAmount), currency);
  return (
    <View style={styles.section}>
      <View style={styles.row}>
        <Text variant="label" color="onBrandSurface" style={styles.title}>
          {title}
        </Text>
        <Text variant="numeric" color="onBrandSurface">
          {formatPercent(Math.floor(usage.usedPct))}
        </Text>
      </View>
      <ProgressBar
        label={title}
        progress={usage.usedPct / 100}
        fillColor={colors[FILL_COLORS[usage.level]]}
        trackColor={TRACK_COLOR}
      />
      <View style={styles.row}>
        <Text variant="bodySmall" color="onBrandSurfaceVariant">
          {t('prices.allowance.used', {
            used: formatMoney(usage.usedAmount, currency),
            allowance: formatMoney(allowance.amount, currency, WHOLE_AMOUNT_FORMAT),
          })}
        </Text>
        <Text variant="label" color="onBrandSurface">
          {t(
            usage.level === 'exceeded' ? 'prices.allowance.exceeded' : 'prices.allowance.remaining',
            { amount },
          )}
        </Text>
      </View>
      <Text variant="bodySmall" color="onBrandSurfaceVariant" style={styles.guide}>
        {t('prices.allowance.guide')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  title: { flex: 1 },
  guide: { fontSize: 12, lineHeight: 16 },
});
