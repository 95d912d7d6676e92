import { lazy } from 'react';

import type { Camera } from './camera';

/** Importing react-native-vision-camera enumerates the cameras, so it loads on first render. */
export const nativeCamera: Camera = {
  View: lazy(async () => ({ default: (await import('./NativeCameraView')).NativeCameraView })),
};
