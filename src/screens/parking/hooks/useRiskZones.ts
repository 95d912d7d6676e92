import { ApiError } from '../../../api/ApiError';
import type { ZonesApi } from '../../../api/zonesApi';
import { riskZonesSchema } from '../../../api/zonesApi';
import { useApis, useSessionResource } from '../../../context/SessionContext';
import { HOUR_MS } from '../../../domain/duration';
import type { Coordinates } from '../../../domain/geometry';
import type { RiskZone, ZoneCheck } from '../../../domain/riskZones';
import { createZoneChecker } from '../../../domain/riskZones';
import bundledZones from '../../../generated/zones.json';
import { useCachedResponse } from '../../../hooks/useCachedResponse';
import { createCacheRecordType } from '../../../storage/cacheRecord';

const MAX_AGE_MS = HOUR_MS;

const zonesRecordType = createCacheRecordType<RiskZone[]>('riskZones', riskZonesSchema);

export interface RiskZones {
  zones: readonly RiskZone[];
  checkZone: (point: Coordinates) => ZoneCheck;
}

const preparedZonesByList = new WeakMap<readonly RiskZone[], RiskZones>();

/** Prepares each list once, however many components check against it. */
function prepareZones(zones: readonly RiskZone[]): RiskZones {
  const preparedZones = preparedZonesByList.get(zones) ?? {
    zones,
    checkZone: createZoneChecker(zones),
  };
  preparedZonesByList.set(zones, preparedZones);
  return preparedZones;
}

function parseBundledZones(): RiskZone[] {
  return riskZonesSchema.parse(bundledZones);
}

async function fetchZones(zonesApi: ZonesApi, signal: AbortSignal): Promise<RiskZone[]> {
  const zones = await zonesApi.getZones(signal);
  // A server with nothing imported must not replace a usable copy.
  if (zones.length === 0) {
    throw new ApiError('invalid_response');
  }
  return zones;
}

/** Returns the server's zones, else the cached copy, else the list bundled with the app. */
export function useRiskZones(): RiskZones {
  const zonesApi = useApis().zones;
  const fallbackZones = useSessionResource(parseBundledZones);
  const { value } = useCachedResponse({
    recordType: zonesRecordType,
    fetchValue: signal => fetchZones(zonesApi, signal),
    maxAgeMs: MAX_AGE_MS,
  });
  return prepareZones(value ?? fallbackZones);
}
