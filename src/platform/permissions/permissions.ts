import type { Unsubscribe } from '../observable';

export type PermissionKind = 'camera' | 'location';

/** `undetermined` can be requested; `denied` is changed in the system settings. */
export type PermissionStatus = 'granted' | 'undetermined' | 'denied';

/** The device's runtime permissions. `location` means while the app is in use, at any accuracy. */
export interface Permissions {
  getStatus(kind: PermissionKind): Promise<PermissionStatus>;
  /** Shows the system prompt, if the system still allows one. */
  requestPermission(kind: PermissionKind): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
  /** Calls `listener` whenever a status may have changed. */
  subscribe(listener: () => void): Unsubscribe;
}
