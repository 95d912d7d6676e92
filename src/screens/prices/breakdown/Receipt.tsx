import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Amount } from '../../../components/Amount';
import { DashedDivider } from '../../../components/DashedDivider';
import { SampleDataBadge } from '../../../components/SampleDataBadge';
import { Text } from '../../../components/Text';
import type { Surcharge } from '../../../domain/feeRules';
import type { PriceInput } from '../../../domain/pricing';
import { calculateBreakdown, SALES_TAX_PCT, TAG_CURRENCY } from '../../../domain/pricing';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import type { ExchangeRate } from '../../../hooks/useExchangeRate';
import { useFormatters } from '../../../i18n/useFormatters';
import type { Tone } from '../../../theme/colors';
import { radii, spacing } from '../../../theme/tokens';
import { createUseStyles } from '../../../theme/useTheme';
import { LargeAmount } from '../LargeAmount';
import { usePriceTexts } from '../usePriceTexts';
import { useRateOrigin } from '../useRateOrigin';
import { SerratedEdge } from './SerratedEdge';

export interface ReceiptProps {
  input: PriceInput;
  rate: ExchangeRate;
  surcharge: Surcharge;
}

/** The total and every step that leads to it. A step that changes nothing has no row. */
export function Receipt({ input, rate, surcharge }: ReceiptProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatMoney, formatPercent } = useFormatters();
  const { describeDiscount, describeSurcharge, formatRate, formatTagPrice } = usePriceTexts();
  const rateOrigin = useRateOrigin(rate);
  const { currency } = input;
  const breakdown = calculateBreakdown(input);
  const total = formatMoney(breakdown.finalHome, currency);
  const hasFee = surcharge.pct > 0;
  useAnnouncement(`${t('prices.youPay')} ${total}`);

  function describeTotal(): string {
    if (breakdown.discounts.length > 0) {
      return t('prices.breakdown.savings', {
        amount: formatTagPrice(breakdown.savingsUsd),
        percent: formatPercent(breakdown.totalDiscountPct),
      });
    }
    const amount = formatMoney(breakdown.taxAndFeeHome, currency);
    return t(hasFee ? 'prices.breakdown.includesTaxAndFee' : 'prices.breakdown.includesTax', {
      amount,
    });
  }

  return (
    <View style={styles.receipt}>
      <View style={styles.paper}>
        <View>
          <View style={styles.row}>
            <Text variant="overline" tone="primary">
              {t('prices.youPay')}
            </Text>
            {rate.isSample && <SampleDataBadge />}
          </View>
          <View style={styles.row}>
            <LargeAmount text={total} />
          </View>
          <Text variant="bodySmall" color="textSecondary">
            {describeTotal()}
          </Text>
        </View>
        <DashedDivider />
        <ReceiptRow label={t('prices.tagPrice')} amount={formatTagPrice(input.tagPriceUsd)} />
        {breakdown.discounts.map(({ pct, amountUsd }, index) => (
          <ReceiptRow
            key={index}
            tone="primary"
            label={describeDiscount(pct, index)}
            amount={`− ${formatTagPrice(amountUsd)}`}
          />
        ))}
        <ReceiptRow
          label={t('prices.breakdown.salesTax', { percent: formatPercent(SALES_TAX_PCT) })}
          amount={`+ ${formatTagPrice(breakdown.taxUsd)}`}
        />
        <ReceiptRow
          isSum
          label={t('prices.breakdown.subtotal')}
          amount={formatTagPrice(breakdown.subtotalUsd)}
        />
        <DashedDivider />
        {currency !== TAG_CURRENCY && (
          <ReceiptRow
            label={t('prices.breakdown.exchangeRate', { rate: formatRate(rate.value) })}
            caption={rateOrigin}
            amount={formatMoney(breakdown.convertedHome, currency)}
          />
        )}
        {hasFee && (
          <ReceiptRow
            label={describeSurcharge(surcharge)}
            amount={`+ ${formatMoney(breakdown.feeHome, currency)}`}
          />
        )}
        <ReceiptRow isSum label={t('prices.breakdown.total', { currency })} amount={total} />
      </View>
      <SerratedEdge />
    </View>
  );
}

interface ReceiptRowProps {
  label: string;
  amount: string;
  caption?: string;
  tone?: Tone;
  isSum?: boolean;
}

function ReceiptRow({ label, amount, caption, tone, isSum = false }: ReceiptRowProps): ReactNode {
  const styles = useStyles();
  return (
    <View accessible role="group" aria-label={[label, amount, caption].filter(Boolean).join(', ')}>
      <View style={styles.row}>
        <Text variant={isSum ? 'titleSmall' : 'body'} tone={tone} style={styles.label}>
          {label}
        </Text>
        <Amount tone={tone}>{amount}</Amount>
      </View>
      {caption && (
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
      )}
    </View>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  receipt: { flexGrow: 1 },
  paper: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: 6,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.surface,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  label: { flex: 1 },
}));
