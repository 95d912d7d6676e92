import type { Apis } from './api/apis';
import type { ApiSession } from './api/httpClient';
import type { Camera } from './platform/camera/camera';
import type { Clock } from './platform/clock';
import type { Device } from './platform/device/device';
import type { LocationService } from './platform/location/location';
import type { MapService } from './platform/map/map';
import type { Observable } from './platform/observable';
import type { PassStore } from './platform/passStore/PassStore';
import type { Permissions } from './platform/permissions/permissions';
import type { PhotoFiles } from './platform/photos/photoFiles';
import type { WebPageComponent } from './platform/webPage/webPage';
import type { KeyValueStorage } from './storage/RecordStore';

/** Everything that touches the device, the network or the clock. The entry point hands it in. */
export interface Services {
  camera: Camera;
  clock: Clock;
  createApis: (session: ApiSession) => Apis;
  /** Returns a new UUID. */
  createId: () => string;
  device: Device;
  foregroundState: Observable<boolean>;
  location: LocationService;
  map: MapService;
  onlineState: Observable<boolean>;
  passStore: PassStore;
  permissions: Permissions;
  photos: PhotoFiles;
  storage: KeyValueStorage;
  WebPage: WebPageComponent;
}
