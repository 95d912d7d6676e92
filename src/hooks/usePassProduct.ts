import type { UseQueryResult } from '@tanstack/react-query';
import { useQuery } from '@tanstack/react-query';
import { useServices } from '../context/SessionContext';
import { MINUTE_MS } from '../domain/duration';
import type { PassProduct } from '../platform/passStore/PassStore';
import { withTimeout } from '../platform/passStore/withTimeout';

/** Loads the pass with the store's localized price. */
export function usePassProduct(): UseQueryResult<PassProduct> {
  const { passStore } = useServices();
  return useQuery({
    queryKey: ['passProduct'],
    queryFn: () => withTimeout(passStore.getProduct()),
    staleTime: 10 * MINUTE_MS,
  });
}
