import type { Clock } from '../../src/platform/clock';
import type { Unsubscribe } from '../../src/platform/observable';
import { createObservable } from '../../src/platform/observable';

/** A movable clock. It stands still at `startTime`, or follows the system time without one. */
export class FakeClock implements Clock {
  private readonly offsetMs = createObservable(0);

  constructor(private readonly startTime?: Date) {}

  getNow = (): Date =>
    new Date((this.startTime?.getTime() ?? Date.now()) + this.offsetMs.getValue());

  subscribe = (onJump: () => void): Unsubscribe => this.offsetMs.subscribe(onJump);

  advanceBy(durationMs: number): void {
    this.offsetMs.setValue(this.offsetMs.getValue() + durationMs);
  }

  setNow(time: Date): void {
    this.advanceBy(time.getTime() - this.getNow().getTime());
  }
}
