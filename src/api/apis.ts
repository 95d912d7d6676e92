import type { AssistantApi } from './assistantApi';
import { createHttpAssistantApi } from './assistantApi';
import type { CatalogApi } from './catalogApi';
import { createHttpCatalogApi } from './catalogApi';
import type { FxApi } from './fxApi';
import { createHttpFxApi } from './fxApi';
import type { GeoApi } from './geoApi';
import { createHttpGeoApi } from './geoApi';
import type { ApiSession } from './httpClient';
import { createHttpClient } from './httpClient';
import type { OcrApi } from './ocrApi';
import { createHttpOcrApi } from './ocrApi';
import type { PlannerApi } from './plannerApi';
import { createHttpPlannerApi } from './plannerApi';
import type { WaitsApi } from './waitsApi';
import { createHttpWaitsApi } from './waitsApi';
import type { ZonesApi } from './zonesApi';
import { createHttpZonesApi } from './zonesApi';

export interface Apis {
  assistant: AssistantApi;
  catalog: CatalogApi;
  fx: FxApi;
  geo: GeoApi;
  ocr: OcrApi;
  planner: PlannerApi;
  waits: WaitsApi;
  zones: ZonesApi;
}

/** Builds the clients of the server at `baseUrl`. */
export function createHttpApis(baseUrl: string, session: ApiSession): Apis {
  const httpClient = createHttpClient(baseUrl, session);
  return {
    assistant: createHttpAssistantApi(httpClient),
    catalog: createHttpCatalogApi(httpClient),
    fx: createHttpFxApi(httpClient),
    geo: createHttpGeoApi(httpClient),
    ocr: createHttpOcrApi(httpClient),
    planner: createHttpPlannerApi(httpClient),
    waits: createHttpWaitsApi(httpClient),
    zones: createHttpZonesApi(httpClient),
  };
}
