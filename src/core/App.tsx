import { useFonts } from 'expo-font';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { runInBackground } from '../domain/scheduling';
import { EraseDeviceContext } from '../hooks/useEraseDevice';
import { type NativeViews, NativeViewsContext } from '../hooks/useNativeViews';
import { useObservable } from '../hooks/useObservable';
import { ServicesContext } from '../hooks/useServices';
import { FONT_SOURCES } from '../theme';
import type { Adapters } from './adapters';
import { getLauncher } from './launcher';
import { RunningApp } from './RunningApp';
import { StoppedApp } from './StoppedApp';

void preventAutoHideAsync();

interface AppProps {
  adapters: Adapters;
  views: NativeViews;
  /** Rendered above the screens, inside every provider. */
  children?: ReactNode;
}

export function App({ adapters, views, children }: AppProps): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const launcher = getLauncher(adapters);
  const state = useObservable(launcher);
  const isErasing = state?.status === 'erasing';
  const isVisible = state !== undefined && (areFontsLoaded || fontError !== null);
  useEffect(() => {
    if (isVisible) hideSplashScreen();
  }, [isVisible]);
  useEffect(() => {
    if (isErasing) runInBackground(launcher.completeErase());
  }, [isErasing, launcher]);
  if (!isVisible) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <NativeViewsContext value={views}>
            {state.status === 'running' ? (
              <ServicesContext value={state.services}>
                <EraseDeviceContext value={launcher.beginErase}>
                  <RunningApp>{children}</RunningApp>
                </EraseDeviceContext>
              </ServicesContext>
            ) : (
              <StoppedApp adapters={adapters} state={state} relaunch={launcher.relaunch} />
            )}
          </NativeViewsContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
