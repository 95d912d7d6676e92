import { useTranslation } from 'react-i18next';
import type { Surcharge } from '../../domain/feeRules';
import type { PriceInput } from '../../domain/pricing';
import { calculateBreakdown, SALES_TAX_PCT, TAG_CURRENCY } from '../../domain/pricing';
import { useSurchargeLabel } from '../../hooks/useSurchargeLabel';
import { useFormatters } from '../../i18n/useFormatters';

const RATE_FORMAT = { minimumFractionDigits: 2, maximumFractionDigits: 6 };

export interface PriceTexts {
  formatTagPrice: (amountUsd: number) => string;
  formatFinalPrice: (input: PriceInput) => string;
  formatRate: (rate: number) => string;
  /** "US$1 = R$5.00" */
  describeRate: (rate: number, currency: string) => string;
  /** "IOF 3.5%" */
  describeSurcharge: (surcharge: Surcharge) => string;
  /** "40% off" at index 0, then "Extra 20% off" */
  describeDiscount: (pct: number, index: number) => string;
  /** "Tax 6.5%" */
  taxText: string;
}

/** Returns the phrases that several price screens share. */
export function usePriceTexts(): PriceTexts {
  const { t } = useTranslation();
  const { formatMoney, formatNumber, formatPercent } = useFormatters();
  const describeSurcharge = useSurchargeLabel();
  return {
    formatTagPrice: amountUsd => formatMoney(amountUsd, TAG_CURRENCY),
    formatFinalPrice: input => formatMoney(calculateBreakdown(input).finalHome, input.currency),
    formatRate: rate => formatNumber(rate, RATE_FORMAT),
    describeRate: (rate, currency) =>
      t('prices.rate.equation', { amount: formatMoney(rate, currency, RATE_FORMAT) }),
    describeSurcharge,
    describeDiscount: (pct, index) =>
      t(index === 0 ? 'prices.discount.first' : 'prices.discount.extra', {
        percent: formatPercent(pct),
      }),
    taxText: t('prices.terms.tax', { percent: formatPercent(SALES_TAX_PCT) }),
  };
}
