import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { v4 as createUuid } from 'uuid';
import { createHttpApis } from '../../src/api/apis';
import type { MutableObservable } from '../../src/platform/observable';
import type { Services } from '../../src/services';
import type { FakePassStore } from '../../test/FakePassStore';
import { createPersistentPassStore } from '../fakes/createPersistentPassStore';
import { FakeClock } from '../fakes/FakeClock';
import { FakeDevice } from '../fakes/FakeDevice';
import { createStubForegroundState, createStubOnlineState } from './browserState';
import { StubCameraView } from './camera/StubCameraView';
import { stubPhotoFiles } from './camera/stubPhotoFiles';
import { StubWebPage } from './webPage/StubWebPage';

/** The services, typed as the stand-ins that the panel and the browser tests control. */
export interface PreviewServices extends Services {
  clock: FakeClock;
  foregroundState: MutableObservable<boolean>;
  onlineState: MutableObservable<boolean>;
  passStore: FakePassStore;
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
    onlineState: createStubOnlineState(),
    passStore: createPersistentPassStore(clock),
    photos: stubPhotoFiles,
    storage: createAsyncStorage('orlio'),
    WebPage: StubWebPage,
  };
}
