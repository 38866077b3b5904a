import { useFonts } from 'expo-font';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { SheetProvider, ToastProvider } from '../components';
import { type NativeViews, NativeViewsContext } from '../hooks/useNativeViews';
import { ServicesContext } from '../hooks/useServices';
import { RecoveryScreen } from '../screens/recovery/RecoveryScreen';
import { RepairScreen } from '../screens/recovery/RepairScreen';
import { FONT_SOURCES } from '../theme';
import { toLocalDate } from '../domain/dates/calendar';
import type { Adapters } from './adapters';
import { DisplayProviders } from './DisplayProviders';
import { RunningApp } from './RunningApp';
import { recoverLedger } from './storage';
import { useLaunch } from './useLaunch';

void preventAutoHideAsync();

interface AppProps {
  adapters: Adapters;
  views: NativeViews;
  /** Rendered above the screens, inside every provider. */
  children?: ReactNode;
}

export function App({ adapters, views, children }: AppProps): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const { state, relaunch } = useLaunch(adapters);
  const isVisible = state !== undefined && (areFontsLoaded || fontError !== null);
  useEffect(() => {
    if (isVisible) hideSplashScreen();
  }, [isVisible]);
  if (!isVisible) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <NativeViewsContext value={views}>
            {state.status === 'running' ? (
              <ServicesContext value={state.services}>
                <RunningApp>{children}</RunningApp>
              </ServicesContext>
            ) : (
              <DisplayProviders
                device={adapters}
                preferences={state.preferences}
                today={toLocalDate(adapters.clock.getNow())}
              >
                <ToastProvider>
                  <SheetProvider>
                    {state.status === 'repairing' ? (
                      <RepairScreen progress={state.progress} />
                    ) : (
                      <RecoveryScreen
                        error={state.error}
                        onRetry={relaunch}
                        onRecoverLedger={() => recoverLedger(adapters).then(relaunch)}
                        onRebuildIndex={() => adapters.databaseDriver.deleteDatabase().then(relaunch)}
                      />
                    )}
                  </SheetProvider>
                </ToastProvider>
              </DisplayProviders>
            )}
          </NativeViewsContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
