import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import type { PlatformAdapters } from '../domain/platform/adapters';
import type { DeviceLocale } from '../domain/platform/device';
import { subscribeToForeground } from '../domain/platform/events';
import type { Preferences } from '../domain/preferences/preferences';
import { isSameValue } from '../domain/records/userFields';
import { LocalizationProvider } from '../localization/LocalizationProvider';
import { ThemeProvider, useTheme } from '../theme';

type Device = Pick<PlatformAdapters, 'lifecycle' | 'system'>;

interface DisplayProvidersProps {
  device: Device;
  preferences: Preferences;
  today: string;
  children: ReactNode;
}

/** Android keeps the app running while the user changes the system's language or region. */
function useDeviceLocale({ lifecycle, system }: Device): DeviceLocale {
  const [locale, setLocale] = useState(system.getLocale);
  useEffect(
    () =>
      subscribeToForeground(lifecycle, () => {
        if (!isSameValue(locale, system.getLocale())) setLocale(system.getLocale());
      }),
    [lifecycle, locale, system],
  );
  return locale;
}

function ThemedStatusBar(): ReactElement {
  return <StatusBar style={useTheme().colorScheme === 'dark' ? 'light' : 'dark'} />;
}

/** Theme and language. Neither needs the ledger, so the recovery screen has them too. */
export function DisplayProviders({ device, preferences, today, children }: DisplayProvidersProps): ReactElement {
  useEffect(() => device.system.setAppearance(preferences.appearance), [device.system, preferences.appearance]);
  return (
    <ThemeProvider appearance={preferences.appearance}>
      <ThemedStatusBar />
      <LocalizationProvider preferences={preferences} deviceLocale={useDeviceLocale(device)} today={today}>
        {children}
      </LocalizationProvider>
    </ThemeProvider>
  );
}
