import type { i18n as I18n } from 'i18next';
import { useCallback, useEffect, useState } from 'react';
import type { Language } from '../domain/languages';
import { findPreferredLanguage } from '../domain/languages';
import { createI18n } from '../i18n/i18n';
import type { Services } from '../services';
import type { Session } from './session';
import { openSession } from './session';

type SessionState =
  | { status: 'opening' }
  | { status: 'open'; session: Session }
  | { status: 'failed'; i18n: I18n; language: Language };

async function tryOpenSession(services: Services): Promise<SessionState> {
  try {
    return { status: 'open', session: await openSession(services) };
  } catch {
    const language = findPreferredLanguage(services.device.locales);
    return { status: 'failed', i18n: await createI18n(language), language };
  }
}

/** Opens a session at launch, and another whenever the current one ends or `reopen` is called. */
export function useSessionLifecycle(services: Services): [SessionState, reopen: () => void] {
  const [state, setState] = useState<SessionState>({ status: 'opening' });
  const reopenSession = useCallback(() => setState({ status: 'opening' }), []);

  useEffect(() => {
    if (state.status === 'opening') {
      void tryOpenSession(services).then(setState);
    }
    if (state.status !== 'open') {
      return undefined;
    }
    const { session } = state;
    session.signal.addEventListener('abort', reopenSession);
    return () => session.signal.removeEventListener('abort', reopenSession);
  }, [services, state, reopenSession]);

  return [state, reopenSession];
}
