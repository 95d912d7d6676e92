import type { FxApi } from './fxApi';
import { createHttpFxApi } from './fxApi';
import type { GeoApi } from './geoApi';
import { createHttpGeoApi } from './geoApi';
import type { ApiSession } from './httpClient';
import { createHttpClient } from './httpClient';
import type { OcrApi } from './ocrApi';
import { createHttpOcrApi } from './ocrApi';
import type { ZonesApi } from './zonesApi';
import { createHttpZonesApi } from './zonesApi';

export interface Apis {
  fx: FxApi;
  geo: GeoApi;
  ocr: OcrApi;
  zones: ZonesApi;
}

/** Builds the clients of the server at `baseUrl`. */
export function createHttpApis(baseUrl: string, session: ApiSession): Apis {
  const httpClient = createHttpClient(baseUrl, session);
  return {
    fx: createHttpFxApi(httpClient),
    geo: createHttpGeoApi(httpClient),
    ocr: createHttpOcrApi(httpClient),
    zones: createHttpZonesApi(httpClient),
  };
}
