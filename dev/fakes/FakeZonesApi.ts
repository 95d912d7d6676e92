import type { ZonesApi } from '../../src/api/zonesApi';
import { riskZonesSchema } from '../../src/api/zonesApi';
import type { RiskZone } from '../../src/domain/riskZones';
import bundledZones from '../../src/generated/zones.json';

/** Answers with a fixed list, by default the bundled one, or rejects with a fixed error. */
export class FakeZonesApi implements ZonesApi {
  constructor(public result: RiskZone[] | Error = riskZonesSchema.parse(bundledZones)) {}

  getZones = async (): Promise<RiskZone[]> => {
    if (this.result instanceof Error) {
      throw this.result;
    }
    return this.result;
  };
}
