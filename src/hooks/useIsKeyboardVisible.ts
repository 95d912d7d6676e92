import { useKeyboardHeight } from './useKeyboardHeight';

/** False for the empty keyboard that iOS shows for an input with `showSoftInputOnFocus` off. */
export function useIsKeyboardVisible(): boolean {
  return useKeyboardHeight() > 0;
}
