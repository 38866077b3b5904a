import { createStore } from 'zustand/vanilla';

import { createApiClient } from '../data/api/apiClient';
import { createDraftStore } from '../data/drafts/createDraftStore';
import { buildSignature } from '../data/git/commits';
import { createLedger } from '../data/ledger/createLedger';
import { openLedgerStore } from '../data/ledger/ledgerStore';
import { createAccountQueries } from '../data/queries/accountQueries';
import { createTransactionQueries } from '../data/queries/transactionQueries';
import { toLocalDate } from '../domain/dates/calendar';
import type { Clock } from '../domain/platform/device';
import type { ProgressListener } from '../domain/scheduling';
import type { BaseServices, Services } from '../domain/services';
import type { Adapters } from './adapters';
import { createActivityServices } from './features/activity';
import { createBackupServices } from './features/backup';
import { createBudgetServices } from './features/budgets';
import { createCaptureServices } from './features/capture';
import type { FeatureContext } from './features/featureContext';
import { createPlanServices } from './features/plan';
import { createRateServices } from './features/rates';
import { createReminderServices } from './features/reminders';
import { createReportServices } from './features/reports';
import { createStatementServices } from './features/statements';
import { createSyncServices } from './features/sync';
import { openPreferences, openStorage } from './storage';

function createToday(clock: Clock): BaseServices['today'] {
  const { getState, setState, subscribe } = createStore(() => ({ date: toLocalDate(clock.getNow()) }));
  return {
    getState,
    subscribe,
    refreshDate() {
      const date = toLocalDate(clock.getNow());
      if (date !== getState().date) setState({ date });
    },
  };
}

/** Builds one device, after repairing its storage. Nothing runs in the background until `startServices`. */
export async function createServices(adapters: Adapters, onRepairProgress?: ProgressListener): Promise<Services> {
  const preferences = await openPreferences(adapters);
  const store = await openLedgerStore(await openStorage(adapters), onRepairProgress);
  const { database, fileSystem } = store;
  const ledger = createLedger(store, () => buildSignature(preferences.getState().authorName, adapters.clock.getNow()));
  const services: BaseServices = {
    ...adapters,
    accounts: createAccountQueries(database, ledger),
    drafts: createDraftStore(database),
    fileSystem,
    ledger,
    preferences,
    today: createToday(adapters.clock),
    transactions: createTransactionQueries(database),
  };

  const context: FeatureContext = { adapters, api: createApiClient(adapters), services, store };
  return {
    ...services,
    ...createActivityServices(context),
    ...createBackupServices(context),
    ...createBudgetServices(context),
    ...createRateServices(context),
    ...createReminderServices(context),
    ...createReportServices(context),
    ...createStatementServices(context),
    ...(await createCaptureServices(context)),
    ...(await createPlanServices(context)),
    ...(await createSyncServices(context)),
  };
}
