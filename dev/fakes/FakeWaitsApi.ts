import { ApiError } from '../../src/api/ApiError';
import type { WaitsApi } from '../../src/api/waitsApi';
import type { ParkId } from '../../src/domain/parks';
import type { AttractionWait, ParkWaits } from '../../src/domain/waits';
import type { Clock } from '../../src/platform/clock';
import type { Unsubscribe } from '../../src/platform/observable';
import { createAttraction } from './FakeCatalogApi';

/** Returns the row of an operating attraction, whose id matches `createAttraction(name)`. */
export function createWait(
  name: string,
  waitMinutes: number | null,
  overrides: Partial<AttractionWait> = {},
): AttractionWait {
  const attractionId = createAttraction(name).id;
  return { attractionId, name, status: 'operating', waitMinutes, showTimes: [], ...overrides };
}

/** Serves the same waits for every park, as of the time of `clock`. */
export class FakeWaitsApi implements WaitsApi {
  waits = [
    createWait('Space Mountain', 55),
    createWait('Big Thunder Mountain Railroad', null, { status: 'refurbishment' }),
    createWait('Mad Tea Party', 10),
    createWait('Haunted Mansion', 35),
    createWait('The Barnstormer', 25),
  ];
  overrides: Partial<ParkWaits> = {};
  /** When set, `getWaits` rejects with it. */
  errorCode: string | null = null;
  readonly subscriptions = new Set<{ parkId: ParkId; onWaits: (parkWaits: ParkWaits) => void }>();

  constructor(private readonly clock: Clock) {}

  async getWaits(parkId: ParkId): Promise<ParkWaits> {
    if (this.errorCode) {
      throw new ApiError(this.errorCode);
    }
    return this.createParkWaits(parkId);
  }

  subscribeToWaits(parkId: ParkId, onWaits: (parkWaits: ParkWaits) => void): Unsubscribe {
    const subscription = { parkId, onWaits };
    this.subscriptions.add(subscription);
    return () => this.subscriptions.delete(subscription);
  }

  /** Replaces the waits and sends them to every subscriber. */
  publishWaits(waits: AttractionWait[]): void {
    this.waits = waits;
    this.subscriptions.forEach(({ parkId, onWaits }) => onWaits(this.createParkWaits(parkId)));
  }

  private createParkWaits(parkId: ParkId): ParkWaits {
    return {
      parkId,
      asOf: this.clock.getNow().toISOString(),
      attribution: { text: 'Powered by Example Waits', url: 'https://waits.example' },
      isSample: false,
      parkStatus: 'open',
      opensAt: null,
      closesAt: null,
      waits: this.waits,
      ...this.overrides,
    };
  }
}
