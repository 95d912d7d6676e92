import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { v4 as createUuid } from 'uuid';
import { createHttpApis } from '../../src/api/apis';
import type { MutableObservable } from '../../src/platform/observable';
import type { Services } from '../../src/services';
import type { FakePassStore } from '../../test/FakePassStore';
import { createPersistentPassStore } from '../fakes/createPersistentPassStore';
import { FakeClock } from '../fakes/FakeClock';
import { FakeDevice } from '../fakes/FakeDevice';
import { FakeLocation } from '../fakes/FakeLocation';
import type { FakePermissions } from '../fakes/FakePermissions';
import { SAMPLE_POSITIONS } from '../fakes/samplePositions';
import { createStubForegroundState, createStubOnlineState } from './browserState';
import { StubCameraView } from './camera/StubCameraView';
import { stubPhotoFiles } from './camera/stubPhotoFiles';
import { stubMap } from './map/stubMap';
import { createStubPermissions } from './stubPermissions';
import { StubWebPage } from './webPage/StubWebPage';

/** The services, typed as the stand-ins that the panel and the browser tests control. */
export interface PreviewServices extends Services {
  clock: FakeClock;
  foregroundState: MutableObservable<boolean>;
  location: FakeLocation;
  onlineState: MutableObservable<boolean>;
  passStore: FakePassStore;
  permissions: FakePermissions;
}

/** Builds services that use the real server at `apiBaseUrl`, with stand-ins for device parts. */
export function createPreviewServices(apiBaseUrl: string): PreviewServices {
  const clock = new FakeClock();
  const device = new FakeDevice(navigator.language);
  device.openUrl = async url => {
    window.open(url, '_blank', 'noopener');
  };
  return {
    camera: { View: StubCameraView },
    clock,
    createApis: session => createHttpApis(apiBaseUrl, session),
    createId: () => createUuid(),
    device,
    foregroundState: createStubForegroundState(),
    location: new FakeLocation(clock, SAMPLE_POSITIONS.highZone),
    map: stubMap,
    onlineState: createStubOnlineState(),
    passStore: createPersistentPassStore(clock),
    permissions: createStubPermissions(),
    photos: stubPhotoFiles,
    storage: createAsyncStorage('orlio'),
    WebPage: StubWebPage,
  };
}
