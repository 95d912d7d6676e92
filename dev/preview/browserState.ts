import type { MutableObservable } from '../../src/platform/observable';
import { createObservable } from '../../src/platform/observable';

/** Creates a connectivity state that the panel can switch off, which also fails requests. */
export function createStubOnlineState(): MutableObservable<boolean> {
  const onlineState = createObservable(navigator.onLine);
  window.addEventListener('online', () => onlineState.setValue(true));
  window.addEventListener('offline', () => onlineState.setValue(false));

  window.XMLHttpRequest = class extends XMLHttpRequest {
    override open(method: string, url: string | URL): void {
      // A blob URL that names no blob gives a network error without leaving the page.
      super.open(method, onlineState.getValue() ? url : 'blob:offline');
    }
  };
  return onlineState;
}

/** Creates a foreground state that follows the visibility of the browser tab. */
export function createStubForegroundState(): MutableObservable<boolean> {
  const foregroundState = createObservable(!document.hidden);
  document.addEventListener('visibilitychange', () => foregroundState.setValue(!document.hidden));
  return foregroundState;
}
