import { NativeModules } from 'react-native';
import { createNativeServices } from '../../src/nativeServices';
import type { Services } from '../../src/services';
import { createPersistentPassStore } from '../fakes/createPersistentPassStore';
import { FakeClock } from '../fakes/FakeClock';

const DEVELOPMENT_API_PORT = 8000;

/** Returns the address of the development API, on the host that served this bundle. */
function getApiBaseUrl(): string {
  const { scriptURL } = NativeModules.SourceCode.getConstants() as { scriptURL: string };
  return `http://${new URL(scriptURL).hostname}:${DEVELOPMENT_API_PORT}`;
}

/** Builds a phone's real services, with a stand-in for the store. */
export function createDebugServices(): Services {
  return {
    ...createNativeServices(getApiBaseUrl()),
    passStore: createPersistentPassStore(new FakeClock()),
  };
}
