import { initializeLedger } from '../../src/domain/ledger/initializeLedger';
import type { SetUpContext } from '../browser/pageApi';
import { loadSampleLedger } from '../sampleLedger/loadSampleLedger';

export async function createEmptyLedger({ services }: SetUpContext): Promise<void> {
  await initializeLedger(services, 'GBP');
}

export async function createSampleLedger({ services }: SetUpContext): Promise<void> {
  await loadSampleLedger(services);
  await services.preferences.updateState({ isBackupNoticeDismissed: true });
}
