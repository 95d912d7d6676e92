import type { Surcharge } from '../../domain/feeRules';
import type { ConversionTerms } from '../../domain/pricing';
import type { ExchangeRateState } from '../../hooks/useExchangeRate';
import { useExchangeRate } from '../../hooks/useExchangeRate';
import { useSetting } from '../../hooks/useSettings';
import { useSurcharge } from '../../hooks/useSurcharge';

/** Everything that turns a tag price into the user's own price. */
export interface Conversion extends ExchangeRateState {
  currency: string;
  surcharge: Surcharge;
  /** Null while there is no rate. */
  terms: ConversionTerms | null;
}

export function useConversion(): Conversion {
  const currency = useSetting('currency');
  const surcharge = useSurcharge();
  const { rate, isLoading } = useExchangeRate(currency);
  const terms = rate && { currency, fxRate: rate.value, surchargePct: surcharge.pct };
  return { currency, surcharge, rate, isLoading, terms };
}
