import { type ReactElement, useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { ErrorFallback } from './components/ErrorFallback';
import { StartupGate } from './components/StartupGate';
import { ThemeProvider } from './components/ThemeProvider';
import { ToastHost } from './components/ToastHost';
import { DependenciesContext } from './hooks/useDependencies';
import { i18n } from './i18n';
import { RootNavigator } from './navigation/RootNavigator';
import type { AppDependencies } from './services/appDependencies';
import { type AppStores, createAppStores } from './store/appStores';
import { AppStoresContext } from './store/StoresContext';

export function App({
  dependencies,
}: {
  dependencies: AppDependencies;
}): ReactElement | null {
  const [stores, setStores] = useState<AppStores | null>(null);

  useEffect(() => {
    const appStores = createAppStores(dependencies);
    setStores(appStores);
    return () => {
      appStores.dispose();
    };
  }, [dependencies]);

  return (
    stores && (
      <DependenciesContext value={dependencies}>
        <AppStoresContext value={stores}>
          <I18nextProvider i18n={i18n}>
            <GestureHandlerRootView>
              <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <KeyboardProvider>
                  <ThemeProvider>
                    <ErrorBoundary
                      FallbackComponent={ErrorFallback}
                      onError={error =>
                        dependencies.logger.warn(
                          'The error boundary caught an error.',
                          { error },
                        )
                      }
                    >
                      <StartupGate>
                        <RootNavigator />
                      </StartupGate>
                    </ErrorBoundary>
                    <ToastHost />
                  </ThemeProvider>
                </KeyboardProvider>
              </SafeAreaProvider>
            </GestureHandlerRootView>
          </I18nextProvider>
        </AppStoresContext>
      </DependenciesContext>
    )
  );
}
