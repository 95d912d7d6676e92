import { useQuery } from '@tanstack/react-query';
import { useSession } from '../context/SessionContext';
import type { CacheEntry } from '../storage/cacheRecord';
import type { RecordType } from '../storage/recordFormat';
import { useIsOnline } from './useDeviceState';

/** How often a mounted screen checks the age of its copy, and so retries after a failure. */
const CHECK_INTERVAL_MS = 60_000;

export interface CachedResponseOptions<Value> {
  recordType: RecordType<CacheEntry<Value>>;
  id?: string;
  fetchValue: (signal: AbortSignal) => Promise<Value>;
  /** No request is made while the stored copy is younger than this. */
  maxAgeMs: number;
  isEnabled?: boolean;
}

export interface CachedResponse<Value> {
  value: Value | null;
  /** True until there is a value, or the first attempt to get one has failed. */
  isLoading: boolean;
  /** True while offline or after a failed refresh, when `value` may be out of date. */
  isUnreachable: boolean;
}

/** Returns the stored copy of a response at once, and replaces it when it is older than allowed. */
export function useCachedResponse<Value>({
  recordType,
  id,
  fetchValue,
  maxAgeMs,
  isEnabled = true,
}: CachedResponseOptions<Value>): CachedResponse<Value> {
  const { queryClient, records, services } = useSession();
  const isOnline = useIsOnline();
  const storedQueryKey = [recordType.name, id, 'stored'];

  const stored = useQuery({
    queryKey: storedQueryKey,
    queryFn: () => records.readRecord(recordType, id),
    enabled: isEnabled,
    staleTime: Infinity,
    gcTime: Infinity,
  });

  async function refreshIfExpired(signal: AbortSignal): Promise<null> {
    const now = services.clock.getNow();
    const storedEntry = queryClient.getQueryData<CacheEntry<Value> | null>(storedQueryKey);
    // The absolute value also expires a copy after the phone's clock was set back.
    if (!storedEntry || Math.abs(now.getTime() - Date.parse(storedEntry.receivedAt)) >= maxAgeMs) {
      const entry = { value: await fetchValue(signal), receivedAt: now.toISOString() };
      queryClient.setQueryData(storedQueryKey, entry);
      await records.writeRecord(recordType, entry, id);
    }
    return null;
  }

  const refresh = useQuery({
    queryKey: [recordType.name, id, 'refresh'],
    queryFn: ({ signal }) => refreshIfExpired(signal),
    enabled: isEnabled && isOnline && !stored.isPending,
    refetchInterval: CHECK_INTERVAL_MS,
    // A query without data resets `isError` during each retry, which would flicker the screen.
    initialData: null,
  });

  const value = stored.data?.value ?? null;
  const isUnreachable = !isOnline || refresh.isError;
  return {
    value,
    isLoading: isEnabled && value === null && (stored.isPending || !isUnreachable),
    isUnreachable,
  };
}
