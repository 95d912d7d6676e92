import type { GeoApi } from './geoApi';
import { createHttpGeoApi } from './geoApi';
import type { ApiSession } from './httpClient';
import { createHttpClient } from './httpClient';

export interface Apis {
  geo: GeoApi;
}

/** Builds the clients of the server at `baseUrl`. */
export function createHttpApis(baseUrl: string, session: ApiSession): Apis {
  const httpClient = createHttpClient(baseUrl, session);
  return {
    geo: createHttpGeoApi(httpClient),
  };
}
