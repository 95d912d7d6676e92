import { feeRulesSchema } from '../api/fxApi';
import { useApis } from '../context/SessionContext';
import { DAY_MS } from '../domain/duration';
import type { CountryFeeRule } from '../domain/feeRules';
import bundledFeeRules from '../generated/feeRules.json';
import { createCacheRecordType } from '../storage/cacheRecord';
import { useCachedResponse } from './useCachedResponse';

const MAX_AGE_MS = DAY_MS;

const feeRulesRecordType = createCacheRecordType('feeRules', feeRulesSchema);

/** Returns the last rules from the server, or the bundled ones until there are any. */
export function useFeeRules(): readonly CountryFeeRule[] {
  const { fx } = useApis();
  const { value } = useCachedResponse({
    recordType: feeRulesRecordType,
    fetchValue: signal => fx.getFeeRules(signal),
    maxAgeMs: MAX_AGE_MS,
  });
  return value ?? bundledFeeRules;
}
