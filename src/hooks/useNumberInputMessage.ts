import { useTranslation } from 'react-i18next';
import type { NumberInputError, NumberRule } from '../domain/numberInput';
import { FEE_RULE, PRICE_RULE } from '../domain/numberInput';
import { TAG_CURRENCY } from '../domain/pricing';
import { useFormatters } from '../i18n/useFormatters';

/** Returns a function that explains an error of `parseNumberInput` in the user's language. */
export function useNumberInputMessage(): (error: NumberInputError, rule: NumberRule) => string {
  const { t } = useTranslation();
  const { formatMoney, formatNumber, formatPercent } = useFormatters();

  return (error, rule) => {
    const isPrice = rule === PRICE_RULE;
    if (error === 'ambiguous') {
      return t(isPrice ? 'prices.numberErrors.ambiguousPrice' : 'prices.numberErrors.ambiguous');
    }
    if (error === 'tooManyDecimals') {
      return t('prices.numberErrors.tooManyDecimals', { max: rule.maxFractionDigits });
    }
    if (rule === FEE_RULE) {
      return t('prices.numberErrors.feeRange', { min: rule.min, max: formatPercent(rule.max) });
    }
    const options = { minimumFractionDigits: 0, maximumFractionDigits: rule.maxFractionDigits };
    const [min, max] = [rule.min, rule.max].map(limit =>
      isPrice ? formatMoney(limit, TAG_CURRENCY, options) : formatNumber(limit, options),
    );
    return t(isPrice ? 'prices.numberErrors.priceRange' : 'prices.numberErrors.range', {
      min,
      max,
    });
  };
}
