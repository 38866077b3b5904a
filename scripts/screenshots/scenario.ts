import type { PreviewQuery } from '../../dev/browser/previewParameters';
import type { BrowserDevice } from '../../test/browser/harness/openDevice';

export type StartState = 'fresh' | 'emptyLedger' | 'sampleLedger';

/** Each file in scenarios/ exports `scenarios: Scenario[]`. */
export interface Scenario {
  /** Starts with the feature's name, as in `ledger-empty`. The files are `<name>-<theme>.png`. */
  name: string;
  startState: StartState;
  query?: PreviewQuery;
  /** Drives the English UI to the state to save, and waits until that state shows. */
  runSteps(device: BrowserDevice): Promise<void>;
}

/** A scenario that starts from the sample ledger, runs the set-up if there is one, and taps each of `controlNames`. */
export function buildTapScenario(name: string, controlNames: (string | RegExp)[], setUpName?: string): Scenario {
  return {
    name,
    startState: 'sampleLedger',
    async runSteps({ runSetUp, tap }) {
      if (setUpName) await runSetUp(setUpName);
      for (const controlName of controlNames) await tap(controlName);
    },
  };
}
