import NetInfo from '@react-native-community/netinfo';
import type { Observable } from './observable';
import { createObservable } from './observable';

/** Creates the connectivity state, which is online until the system reports otherwise. */
export function createOnlineState(): Observable<boolean> {
  // NetInfo's reachability probe would contact a Google host that the privacy policy does not name.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const onlineState = createObservable(true);
  NetInfo.addEventListener(({ isConnected }) => onlineState.setValue(isConnected !== false));
  return onlineState;
}
