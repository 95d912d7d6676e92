import { createContext, useContext } from 'react';
import type { Apis } from '../api/apis';
import type { Services } from '../services';
import type { Session } from './session';

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = useContext(SessionContext);
  if (!session) {
    throw new Error('useSession was called outside SessionContext');
  }
  return session;
}

export function useServices(): Services {
  return useSession().services;
}

export function useApis(): Apis {
  return useSession().apis;
}

/** Returns the session's one instance of `createResource`, which must be a module-level function. */
export function useSessionResource<Resource>(
  createResource: (session: Session) => Resource,
): Resource {
  return useSession().getResource(createResource);
}
