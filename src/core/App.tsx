import { useFonts } from 'expo-font';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { EraseDeviceContext } from '../hooks/useEraseDevice';
import { type NativeViews, NativeViewsContext } from '../hooks/useNativeViews';
import { ServicesContext } from '../hooks/useServices';
import { FONT_SOURCES } from '../theme';
import type { Adapters } from './adapters';
import { RunningApp } from './RunningApp';
import { StoppedApp } from './StoppedApp';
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
  const { state, relaunch, eraseDevice } = useLaunch(adapters);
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
                <EraseDeviceContext value={eraseDevice}>
                  <RunningApp>{children}</RunningApp>
                </EraseDeviceContext>
              </ServicesContext>
            ) : (
              <StoppedApp adapters={adapters} state={state} relaunch={relaunch} />
            )}
          </NativeViewsContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
