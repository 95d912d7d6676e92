import { useQuery } from '@tanstack/react-query';
import { useSession } from '../context/SessionContext';
import { HOUR_MS } from '../domain/duration';
import { TAG_CURRENCY } from '../domain/pricing';
import { fetchedRateRecordType, manualRateRecordType } from '../storage/rateRecords';
import { useCachedResponse } from './useCachedResponse';

const MAX_AGE_MS = 6 * HOUR_MS;

export interface ExchangeRate {
  /** Units of the currency per USD. */
  value: number;
  /** `cached` is a fetched rate while the server is unreachable; `identity` is USD to USD. */
  source: 'live' | 'cached' | 'manual' | 'identity';
  /** Null for a manual or identity rate. */
  fetchedAt: Date | null;
  isSample: boolean;
}

export interface ExchangeRateState {
  /** Null while loading, and when the user has to type a rate. */
  rate: ExchangeRate | null;
  isLoading: boolean;
}

const IDENTITY_RATE: ExchangeRate = {
  value: 1,
  source: 'identity',
  fetchedAt: null,
  isSample: false,
};

function getManualRateQueryKey(currency: string): string[] {
  return [manualRateRecordType.name, currency];
}

/** Returns the rate of `currency`: the last fetched one, or else the one that the user typed. */
export function useExchangeRate(currency: string): ExchangeRateState {
  const { apis, records } = useSession();
  const isEnabled = currency !== TAG_CURRENCY;
  const fetched = useCachedResponse({
    recordType: fetchedRateRecordType,
    id: currency,
    fetchValue: signal => apis.fx.getRate(currency, signal),
    maxAgeMs: MAX_AGE_MS,
    isEnabled,
  });
  const manual = useQuery({
    queryKey: getManualRateQueryKey(currency),
    queryFn: () => records.readRecord(manualRateRecordType, currency),
    enabled: isEnabled,
    staleTime: Infinity,
  });

  if (!isEnabled) {
    return { rate: IDENTITY_RATE, isLoading: false };
  }
  if (fetched.value) {
    const { rate: value, fetchedAt, isSample } = fetched.value;
    const source = fetched.isUnreachable ? 'cached' : 'live';
    return { rate: { value, source, fetchedAt: new Date(fetchedAt), isSample }, isLoading: false };
  }
  if (manual.data) {
    return { rate: { ...IDENTITY_RATE, value: manual.data, source: 'manual' }, isLoading: false };
  }
  return { rate: null, isLoading: fetched.isLoading || manual.isPending };
}

/** Returns a function that sets the manual rate of a currency. It applies even if not stored. */
export function useSetManualRate(): (currency: string, rate: number) => void {
  const { queryClient, records } = useSession();
  return (currency, rate) => {
    queryClient.setQueryData(getManualRateQueryKey(currency), rate);
    void records.writeRecord(manualRateRecordType, rate, currency);
  };
}
