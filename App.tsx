import { useEffect, useState, type ReactElement } from 'react';
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { RootNavigator } from './navigation/RootNavigator';
import type { AppConfig, PlatformAdapters } from './platform/adapters';
import { PlatformContext } from './platform/PlatformContext';
import { ToastProvider } from './primitives/Toast';
import { RecoveryScreen } from './screens/recovery/RecoveryScreen';
import { createAppStore, type AppStore } from './store/createAppStore';
import { createPollingGateway } from './store/push/createPollingGateway';
import { startPush } from './store/push/startPush';
import { startSync } from './store/sync/startSync';
import { AppThemeProvider } from './theme/AppThemeProvider';

interface AppProps {
  platform: PlatformAdapters;
  config: AppConfig;
}

export function App({ platform, config }: AppProps): ReactElement {
  return (
    <PlatformContext value={platform}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <ErrorBoundary FallbackComponent={RecoveryScreen}>
            <LoadedApp platform={platform} config={config} />
          </ErrorBoundary>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </PlatformContext>
  );
}

/** Renders nothing, behind the splash screen, until the diary has been read from storage. */
function LoadedApp({ platform, config }: AppProps): ReactElement | null {
  const { showBoundary } = useErrorBoundary();
  const [store, setStore] = useState<AppStore | null>(null);

  useEffect(() => {
    createAppStore({ platform, config }).then(setStore, showBoundary);
  }, [platform, config, showBoundary]);

  useEffect(() => (store ? startSync(store) : undefined), [store]);

  useEffect(
    () => (store ? startPush(store, createPollingGateway) : undefined),
    [store],
  );

  if (store === null) {
    return null;
  }
  return (
    <Provider store={store}>
      <AppThemeProvider>
        <ToastProvider>
          <RootNavigator />
        </ToastProvider>
      </AppThemeProvider>
    </Provider>
  );
}
