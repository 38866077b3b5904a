import type { SampleDraftName } from '../../../dev/setUps/capture';
import type { Scenario } from '../scenario';

function buildReviewScenario(name: string, draftName: SampleDraftName, setUps = ['allowHostedReading']): Scenario {
  return {
    name: `drafts-review-${name}`,
    startState: 'sampleLedger',
    async runSteps({ runSetUp, tap, waitForText }) {
      for (const setUp of setUps) await runSetUp(`capture.${setUp}`);
      await runSetUp('capture.addDrafts', [draftName]);
      await tap(/^1 draft to review/);
      await tap(/, (Queued|Reading|Ready|Failed)$/);
      await waitForText('File it');
    },
  };
}

export const scenarios: Scenario[] = [
  {
    name: 'drafts',
    startState: 'emptyLedger',
    async runSteps({ runSetUp, tap }) {
      await runSetUp('capture.addDrafts', ['reading', 'delayed', 'ready', 'failed']);
      await tap(/^4 drafts to review/);
    },
  },
  {
    name: 'drafts-empty',
    startState: 'sampleLedger',
    async runSteps(device) {
      await buildReviewScenario('ready', 'ready').runSteps(device);
      await device.tap('File it');
      await device.waitForText('No drafts waiting');
    },
  },
  buildReviewScenario('ready', 'ready'),
  buildReviewScenario('incomplete', 'incomplete'),
  buildReviewScenario('reading', 'reading'),
  buildReviewScenario('offline', 'queued', ['allowHostedReading', 'disconnectNetwork']),
  buildReviewScenario('no-reader', 'queued', ['disconnectNetwork']),
  buildReviewScenario('delayed', 'delayed'),
  buildReviewScenario('failed', 'failed', ['allowHostedReading', 'addAgent']),
];
