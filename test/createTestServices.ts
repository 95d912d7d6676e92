import { randomUUID } from 'node:crypto';
import { FakeAssistantApi } from '../dev/fakes/FakeAssistantApi';
import { FakeCamera } from '../dev/fakes/FakeCamera';
import { FakeCatalogApi } from '../dev/fakes/FakeCatalogApi';
import { FakeClock } from '../dev/fakes/FakeClock';
import { FakeDevice } from '../dev/fakes/FakeDevice';
import { FakeFxApi } from '../dev/fakes/FakeFxApi';
import { FakeGeoApi } from '../dev/fakes/FakeGeoApi';
import { FakeLocation } from '../dev/fakes/FakeLocation';
import { FakeMap } from '../dev/fakes/FakeMap';
import { FakeOcrApi } from '../dev/fakes/FakeOcrApi';
import { FakePermissions } from '../dev/fakes/FakePermissions';
import { FakePhotoFiles } from '../dev/fakes/FakePhotoFiles';
import { FakePlannerApi } from '../dev/fakes/FakePlannerApi';
import { FakeStorage } from '../dev/fakes/FakeStorage';
import { FakeWaitsApi } from '../dev/fakes/FakeWaitsApi';
import { FakeWebPage } from '../dev/fakes/FakeWebPage';
import { FakeZonesApi } from '../dev/fakes/FakeZonesApi';
import { createObservable } from '../src/platform/observable';
import { FakePassStore } from './FakePassStore';

/** 14:06 in Orlando, on a Tuesday. */
export const TEST_NOW = new Date('2027-03-16T18:06:00Z');

/** Builds services made of fakes. Replace any member, or one of `apis`, before rendering. */
export function createTestServices() {
  const clock = new FakeClock(TEST_NOW);
  const photos = new FakePhotoFiles();
  const apis = {
    assistant: new FakeAssistantApi(clock),
    catalog: new FakeCatalogApi(),
    fx: new FakeFxApi(clock),
    geo: new FakeGeoApi(),
    ocr: new FakeOcrApi(),
    planner: new FakePlannerApi(),
    waits: new FakeWaitsApi(clock),
    zones: new FakeZonesApi(),
  };
  return {
    apis,
    camera: new FakeCamera(photos),
    clock,
    createApis: () => apis,
    createId: () => randomUUID(),
    device: new FakeDevice(),
    foregroundState: createObservable(true),
    location: new FakeLocation(clock),
    map: new FakeMap(),
    onlineState: createObservable(true),
    passStore: new FakePassStore(clock),
    permissions: new FakePermissions(),
    photos,
    storage: new FakeStorage(),
    WebPage: FakeWebPage,
  };
}

export type TestServices = ReturnType<typeof createTestServices>;
