import { useServices } from '../context/SessionContext';
import { useObservable } from './useObservable';

export function useIsOnline(): boolean {
  return useObservable(useServices().onlineState);
}

export function useIsInForeground(): boolean {
  return useObservable(useServices().foregroundState);
}
