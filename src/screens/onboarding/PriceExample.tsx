import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Amount } from '../../components/Amount';
import { Card } from '../../components/Card';
import { SampleDataBadge } from '../../components/SampleDataBadge';
import { Text } from '../../components/Text';
import type { Surcharge } from '../../domain/feeRules';
import {
  calculateBreakdown,
  EXAMPLE_PRICE_USD,
  SALES_TAX_PCT,
  TAG_CURRENCY,
} from '../../domain/pricing';
import { useExchangeRate } from '../../hooks/useExchangeRate';
import { useSurchargeLabel } from '../../hooks/useSurchargeLabel';
import { useFormatters } from '../../i18n/useFormatters';
import { spacing } from '../../theme/tokens';
import { createUseStyles } from '../../theme/useTheme';

export interface PriceExampleProps {
  currency: string;
  surcharge: Surcharge;
}

/** What a $20 tag costs with the chosen currency and fee. Stays in USD until a rate is known. */
export function PriceExample({ currency, surcharge }: PriceExampleProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatMoney, formatPercent } = useFormatters();
  const getSurchargeLabel = useSurchargeLabel();
  const { rate } = useExchangeRate(currency);

  const totalCurrency = rate ? currency : TAG_CURRENCY;
  const breakdown = calculateBreakdown({
    tagPriceUsd: EXAMPLE_PRICE_USD,
    currency: totalCurrency,
    fxRate: rate?.value ?? 1,
    surchargePct: surcharge.pct,
  });

  return (
    <Card tone="primary" style={styles.card}>
      <View style={styles.row}>
        <Text variant="overline" tone="primary">
          {t('onboarding.example.title')}
        </Text>
        {rate?.isSample && <SampleDataBadge />}
      </View>
      <ExampleRow
        label={t('onboarding.example.tagPrice')}
        amount={formatMoney(EXAMPLE_PRICE_USD, TAG_CURRENCY)}
      />
      <ExampleRow
        label={t('onboarding.example.withTax', { percentage: formatPercent(SALES_TAX_PCT) })}
        amount={formatMoney(breakdown.subtotalUsd, TAG_CURRENCY)}
      />
      {totalCurrency !== TAG_CURRENCY && (
        <ExampleRow
          label={t('onboarding.example.converted', { currency })}
          amount={formatMoney(breakdown.convertedHome, currency)}
        />
      )}
      {surcharge.pct > 0 && (
        <ExampleRow
          label={getSurchargeLabel(surcharge)}
          amount={`+ ${formatMoney(breakdown.feeHome, totalCurrency)}`}
        />
      )}
      <View style={styles.divider} />
      <View accessible style={[styles.row, styles.totalRow]}>
        <Text variant="titleSmall" tone="primary">
          {t('onboarding.example.total')}
        </Text>
        <Amount variant="headline" tone="primary">
          {formatMoney(breakdown.finalHome, totalCurrency)}
        </Amount>
      </View>
      {totalCurrency !== currency && (
        <Text variant="bodySmall" tone="primary">
          {t('onboarding.example.noRate', { currency })}
        </Text>
      )}
    </Card>
  );
}

function ExampleRow({ label, amount }: { label: string; amount: string }): ReactNode {
  const styles = useStyles();
  return (
    <View accessible style={styles.row}>
      <Text variant="bodySmall" tone="primary" style={styles.rowLabel}>
        {label}
      </Text>
      <Amount variant="titleDense" tone="primary">
        {amount}
      </Amount>
    </View>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  card: { gap: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  rowLabel: { flex: 1 },
  totalRow: { flexWrap: 'wrap' },
  divider: { height: 1, marginTop: spacing.xs, backgroundColor: colors.primary, opacity: 0.25 },
}));
