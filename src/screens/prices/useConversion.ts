import type { Surcharge } from '../../domain/feeRules';
import { resolveSurcharge } from '../../domain/feeRules';
import type { ConversionTerms } from '../../domain/pricing';
import type { ExchangeRateState } from '../../hooks/useExchangeRate';
import { useExchangeRate } from '../../hooks/useExchangeRate';
import { useFeeRules } from '../../hooks/useFeeRules';
import { useSetting } from '../../hooks/useSettings';

/** Everything that turns a tag price into the user's own price. */
export interface Conversion extends ExchangeRateState {
  currency: string;
  surcharge: Surcharge;
  /** Null while there is no rate. */
  terms: ConversionTerms | null;
}

export function useConversion(): Conversion {
  const currency = useSetting('currency');
  const surcharge = resolveSurcharge(
    useFeeRules(),
    useSetting('homeCountry'),
    useSetting('surchargePctOverride'),
  );
  const { rate, isLoading } = useExchangeRate(currency);
  const terms = rate && { currency, fxRate: rate.value, surchargePct: surcharge.pct };
  return { currency, surcharge, rate, isLoading, terms };
}
