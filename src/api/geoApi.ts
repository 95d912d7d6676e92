import { z } from 'zod';
import type { HttpClient } from './httpClient';

export interface GeoApi {
  /** Resolves with the ISO 3166-1 code of the caller's IP address, or null when unknown. */
  guessCountry: (signal?: AbortSignal) => Promise<string | null>;
}

const schema = z.object({ country: z.string().nullable() });

export function createHttpGeoApi(httpClient: HttpClient): GeoApi {
  return {
    guessCountry: async signal => {
      const body = await httpClient.sendRequest({ url: '/geo', schema, signal });
      return body.country;
    },
  };
}
