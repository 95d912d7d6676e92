import type { Coordinates } from '../../src/domain/geometry';
import type { Clock } from '../../src/platform/clock';
import type { LocationListener, LocationService } from '../../src/platform/location/location';

export interface FakePosition extends Coordinates {
  /** Defaults to 8 m. */
  accuracyM?: number;
  /** How old each delivered fix is. Defaults to 0. */
  ageMs?: number;
}

/** A position that a test or the preview panel sets. Null means that no fix ever arrives. */
export class FakeLocation implements LocationService {
  readonly listeners = new Set<LocationListener>();

  constructor(
    private readonly clock: Clock,
    private position: FakePosition | null = null,
  ) {}

  /** Sets the position. Subscribers receive it, or `unavailable` when it is null. */
  setPosition(position: FakePosition | null): void {
    this.position = position;
    this.listeners.forEach(listener =>
      position ? this.sendFix(listener) : listener('unavailable'),
    );
  }

  subscribe(listener: LocationListener): () => void {
    this.listeners.add(listener);
    this.sendFix(listener);
    return () => this.listeners.delete(listener);
  }

  private sendFix(listener: LocationListener): void {
    if (this.position) {
      const { lat, lng, accuracyM = 8, ageMs = 0 } = this.position;
      listener({ lat, lng, accuracyM, timestamp: this.clock.getNow().getTime() - ageMs });
    }
  }
}
