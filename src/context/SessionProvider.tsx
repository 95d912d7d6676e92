import { focusManager, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useStore } from 'zustand';
import { useObservable } from '../hooks/useObservable';
import { ThemeProvider } from '../theme/ThemeProvider';
import type { Session } from './session';
import { SessionContext } from './SessionContext';

export interface SessionProviderProps {
  session: Session;
  children: ReactNode;
}

/** Provides the session, its query cache, its translations and its theme. */
export function SessionProvider({ session, children }: SessionProviderProps): ReactNode {
  const language = useStore(session.settingsStore, state => state.settings.language);
  const appearance = useStore(session.settingsStore, state => state.settings.appearance);
  const isOnline = useObservable(session.services.onlineState);
  const isInForeground = useObservable(session.services.foregroundState);

  useEffect(() => {
    if (session.i18n.language !== language) {
      void session.i18n.changeLanguage(language);
    }
  }, [session, language]);
  useEffect(() => session.services.device.setAppearance(appearance), [session, appearance]);
  useEffect(() => onlineManager.setOnline(isOnline), [isOnline]);
  useEffect(() => focusManager.setFocused(isInForeground), [isInForeground]);

  return (
    <SessionContext value={session}>
      <QueryClientProvider client={session.queryClient}>
        <I18nextProvider i18n={session.i18n}>
          <ThemeProvider appearance={appearance} language={language}>
            {children}
          </ThemeProvider>
        </I18nextProvider>
      </QueryClientProvider>
    </SessionContext>
  );
}
