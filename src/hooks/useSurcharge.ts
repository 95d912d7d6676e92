import type { Surcharge } from '../domain/feeRules';
import { resolveSurcharge } from '../domain/feeRules';
import { useFeeRules } from './useFeeRules';
import { useSetting } from './useSettings';

/** Returns the card surcharge that the user's settings select. */
export function useSurcharge(): Surcharge {
  const homeCountry = useSetting('homeCountry');
  return resolveSurcharge(useFeeRules(), homeCountry, useSetting('surchargePctOverride'));
}
