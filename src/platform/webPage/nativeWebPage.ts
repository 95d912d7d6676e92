import { lazy } from 'react';
import type { WebPageComponent } from './webPage';

/** Loads react-native-webview on first use, not at startup. */
export const NativeWebPage: WebPageComponent = lazy(async () => ({
  default: (await import('./WebViewPage')).WebViewPage,
}));
