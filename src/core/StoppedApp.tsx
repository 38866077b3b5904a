import type { ReactElement } from 'react';

import { SheetProvider, ToastProvider } from '../components';
import { toLocalDate } from '../domain/dates/calendar';
import { ErasingScreen, RepairScreen } from '../screens/recovery/ProgressScreens';
import { RecoveryScreen } from '../screens/recovery/RecoveryScreen';
import type { Adapters } from './adapters';
import { DisplayProviders } from './DisplayProviders';
import { recoverLedger } from './storage';
import type { LaunchState } from './launcher';

interface StoppedAppProps {
  adapters: Adapters;
  state: Exclude<LaunchState, { status: 'running' }>;
  relaunch(): Promise<void>;
}

/** The screens that show while the ledger is not open. */
export function StoppedApp({ adapters, state, relaunch }: StoppedAppProps): ReactElement {
  return (
    <DisplayProviders device={adapters} preferences={state.preferences} today={toLocalDate(adapters.clock.getNow())}>
      <ToastProvider>
        <SheetProvider>
          {state.status === 'repairing' && <RepairScreen progress={state.progress} />}
          {state.status === 'erasing' && <ErasingScreen />}
          {state.status === 'failed' && (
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
  );
}
