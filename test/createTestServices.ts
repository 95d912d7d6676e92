import { randomUUID } from 'node:crypto';
import { FakeClock } from '../dev/fakes/FakeClock';
import { FakeDevice } from '../dev/fakes/FakeDevice';
import { FakeGeoApi } from '../dev/fakes/FakeGeoApi';
import { FakeStorage } from '../dev/fakes/FakeStorage';
import { FakeWebPage } from '../dev/fakes/FakeWebPage';
import { createObservable } from '../src/platform/observable';
import { FakePassStore } from './FakePassStore';

/** 14:06 in Orlando, on a Tuesday. */
export const TEST_NOW = new Date('2027-03-16T18:06:00Z');

/** Builds services made of fakes. Replace any member, or one of `apis`, before rendering. */
export function createTestServices() {
  const clock = new FakeClock(TEST_NOW);
  const apis = {
    geo: new FakeGeoApi(),
  };
  return {
    apis,
    clock,
    createApis: () => apis,
    createId: () => randomUUID(),
    device: new FakeDevice(),
    foregroundState: createObservable(true),
    onlineState: createObservable(true),
    passStore: new FakePassStore(clock),
    storage: new FakeStorage(),
    WebPage: FakeWebPage,
  };
}

export type TestServices = ReturnType<typeof createTestServices>;
