import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/ErrorBoundary';
import { ErrorScreen } from './components/ErrorScreen';
import { SheetQueue } from './components/sheet/SheetQueue';
import { ToastProvider } from './components/toast/ToastProvider';
import { SessionProvider } from './context/SessionProvider';
import { useSessionLifecycle } from './context/useSessionLifecycle';
import { usePurchaseSynchronization } from './hooks/usePurchaseSynchronization';
import { useStorageFailureToast } from './hooks/useStorageFailureToast';
import { RootNavigator } from './navigation/RootNavigator';
import type { Services } from './services';
import { ThemeProvider } from './theme/ThemeProvider';

export interface AppProps {
  services: Services;
}

export function App({ services }: AppProps): ReactNode {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <AppContent services={services} />
    </SafeAreaProvider>
  );
}

/** The app without its safe-area provider, for an entry point that supplies its own insets. */
export function AppContent({ services }: AppProps): ReactNode {
  const [state, reopenSession] = useSessionLifecycle(services);
  return (
    <GestureHandlerRootView>
      {state.status === 'failed' && (
        <I18nextProvider i18n={state.i18n}>
          <ThemeProvider appearance="system" language={state.language}>
            <ErrorScreen onRetry={reopenSession} />
          </ThemeProvider>
        </I18nextProvider>
      )}
      {state.status === 'open' && (
        <SessionProvider session={state.session}>
          <ErrorBoundary>
            <ToastProvider>
              <SessionRoot />
            </ToastProvider>
          </ErrorBoundary>
        </SessionProvider>
      )}
    </GestureHandlerRootView>
  );
}

function SessionRoot(): ReactNode {
  useStorageFailureToast();
  usePurchaseSynchronization();
  return (
    <SheetQueue>
      <RootNavigator />
    </SheetQueue>
  );
}
