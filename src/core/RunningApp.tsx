import { type ReactElement, type ReactNode, useEffect } from 'react';

import { SheetProvider, ToastProvider } from '../components';
import { usePreferences } from '../hooks/usePreferences';
import { useServices } from '../hooks/useServices';
import { useToday } from '../hooks/useToday';
import { AppNavigator } from '../navigation/AppNavigator';
import { LockGate } from '../screens/lock/LockGate';
import { DisplayProviders } from './DisplayProviders';
import { ErrorBoundary } from './ErrorBoundary';
import { startServices } from './startServices';

export function RunningApp({ children }: { children?: ReactNode }): ReactElement {
  const services = useServices();
  useEffect(() => startServices(services), [services]);

  return (
    <DisplayProviders device={services} preferences={usePreferences()} today={useToday()}>
      <ErrorBoundary>
        <LockGate>
          <ToastProvider>
            <SheetProvider>
              <AppNavigator />
              {children}
            </SheetProvider>
          </ToastProvider>
        </LockGate>
      </ErrorBoundary>
    </DisplayProviders>
  );
}
