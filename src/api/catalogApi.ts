import { z } from 'zod';
import type { ParkCatalog } from '../domain/attractions';
import { ATTRACTION_CATEGORIES } from '../domain/attractions';
import type { ParkId } from '../domain/parks';
import { PARK_IDS } from '../domain/parks';
import type { HttpClient } from './httpClient';

export interface CatalogApi {
  getCatalog: (parkId: ParkId, signal?: AbortSignal) => Promise<ParkCatalog>;
}

const attractionSchema = z.object({
  id: z.string(),
  name: z.string(),
  kind: z.enum(['ride', 'show', 'meet', 'experience']),
  // The server may add a category before the app is updated.
  category: z.enum(ATTRACTION_CATEGORIES).catch('walkthrough'),
  land: z.string().nullable(),
  minHeightInches: z.number().nullable(),
  intenseVersionMinHeightInches: z.number().nullable(),
  companionBelowInches: z.number().nullable(),
  maxHeightInches: z.number().nullable(),
  durationMinutes: z.number().nullable(),
  typicalWaitMinutes: z.number().nullable(),
  intensity: z.enum(['gentle', 'moderate', 'intense']),
  isIndoor: z.boolean().nullable(),
  cautions: z.array(z.enum(['dark', 'loud', 'scary', 'spinning', 'big_drops'])),
  aliases: z.array(z.string()),
});

const restaurantSchema = z.object({
  id: z.string(),
  name: z.string(),
  service: z.enum(['quick_service', 'table_service', 'snack', 'bar']),
  land: z.string().nullable(),
  aliases: z.array(z.string()),
});

export const parkCatalogSchema = z.object({
  parkId: z.enum(PARK_IDS),
  attractions: z.array(attractionSchema),
  restaurants: z.array(restaurantSchema),
}) satisfies z.ZodType<ParkCatalog>;

export function createHttpCatalogApi(httpClient: HttpClient): CatalogApi {
  return {
    getCatalog: (parkId, signal) =>
      httpClient.sendRequest({
        url: '/attractions',
        params: { parkId },
        schema: parkCatalogSchema,
        signal,
      }),
  };
}
