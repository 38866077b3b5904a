import type { SetUpContext } from '../browser/pageApi';
import { loadSampleLedger } from '../sampleLedger/loadSampleLedger';

export function loadLedger({ services }: SetUpContext): Promise<void> {
  return loadSampleLedger(services);
}
