// uuid needs this polyfill before it loads.
import 'react-native-get-random-values';

import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { v4 as createUuid } from 'uuid';
import { createHttpApis } from './api/apis';
import { nativeCamera } from './platform/camera/nativeCamera';
import { systemClock } from './platform/clock';
import { createNativeDevice } from './platform/device/nativeDevice';
import { foregroundState } from './platform/foregroundState';
import { createNativeLocation } from './platform/location/nativeLocation';
import { createNativeMap } from './platform/map/nativeMap';
import { createOnlineState } from './platform/onlineState';
import { createNativePassStore } from './platform/passStore/nativePassStore';
import { createNativePermissions } from './platform/permissions/nativePermissions';
import { nativePhotoFiles } from './platform/photos/nativePhotoFiles';
import { NativeWebPage } from './platform/webPage/nativeWebPage';
import type { Services } from './services';

/** Builds the services of a phone, for the server at `apiBaseUrl`. */
export function createNativeServices(apiBaseUrl: string): Services {
  return {
    camera: nativeCamera,
    clock: systemClock,
    createApis: session => createHttpApis(apiBaseUrl, session),
    createId: () => createUuid(),
    device: createNativeDevice(),
    foregroundState,
    location: createNativeLocation(),
    map: createNativeMap(),
    onlineState: createOnlineState(),
    passStore: createNativePassStore(systemClock),
    permissions: createNativePermissions(),
    photos: nativePhotoFiles,
    storage: createAsyncStorage('orlio'),
    WebPage: NativeWebPage,
  };
}
