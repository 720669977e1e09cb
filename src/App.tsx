import * as SplashScreen from 'expo-splash-screen';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { AppearanceProvider } from './components/AppearanceProvider';
import { CrashScreen, StartupFailureScreen } from './components/FailureScreens';
import { EngineContext } from './hooks/useEngine';
import { useEngineStartup } from './hooks/useEngineStartup';
import { ViewsContext } from './ui/useViews';
import { RootNavigator } from './navigation/RootNavigator';
import type { Views } from './ports/views';
import { LockGate } from './screens/security/LockGate';
import type { Engine } from './services/engine';
import { clearDialogs } from './ui/dialogs';

void SplashScreen.preventAutoHideAsync();

export function App({ engine, views }: { engine: Engine; views: Views }) {
  const { status, retryStartup } = useEngineStartup(engine);
  if (status === 'starting') return null;

  return (
    <EngineContext value={engine}>
      <ViewsContext value={views}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <AppearanceProvider>
              {status === 'ready' ? (
                <ErrorBoundary
                  FallbackComponent={CrashScreen}
                  onReset={clearDialogs}
                  onError={(error) => engine.ports.reportCrash(error)}
                >
                  {views.PdfReaderHost && <views.PdfReaderHost />}
                  <LockGate>
                    <RootNavigator />
                  </LockGate>
                </ErrorBoundary>
              ) : (
                <StartupFailureScreen isRetrying={status === 'retrying'} onRetry={retryStartup} />
              )}
            </AppearanceProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </ViewsContext>
    </EngineContext>
  );
}
