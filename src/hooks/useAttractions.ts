import { useMemo } from 'react';
import { parkCatalogSchema } from '../api/catalogApi';
import { useApis } from '../context/SessionContext';
import type { Attraction, Restaurant } from '../domain/attractions';
import { HOUR_MS } from '../domain/duration';
import type { ParkId } from '../domain/parks';
import { createCacheRecordType } from '../storage/cacheRecord';
import { useCachedResponse } from './useCachedResponse';

const MAX_AGE_MS = 6 * HOUR_MS;

const catalogRecordType = createCacheRecordType('parkCatalog', parkCatalogSchema);

export interface ParkAttractions {
  attractions: readonly Attraction[];
  attractionsById: ReadonlyMap<string, Attraction>;
  restaurants: readonly Restaurant[];
  isLoading: boolean;
}

/** Returns a park's catalog, stored for offline use. It is empty until a first fetch succeeds. */
export function useAttractions(parkId: ParkId): ParkAttractions {
  const { catalog } = useApis();
  const { value, isLoading } = useCachedResponse({
    recordType: catalogRecordType,
    id: parkId,
    fetchValue: signal => catalog.getCatalog(parkId, signal),
    maxAgeMs: MAX_AGE_MS,
  });
  return useMemo(() => {
    const { attractions = [], restaurants = [] } = value ?? {};
    const attractionsById = new Map(attractions.map(attraction => [attraction.id, attraction]));
    return { attractions, attractionsById, restaurants, isLoading };
  }, [value, isLoading]);
}
