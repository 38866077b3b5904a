import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'ledger-empty',
    startState: 'emptyLedger',
    runSteps: ({ waitForText }) => waitForText('Ledger'),
  },
  {
    name: 'ledger-list',
    startState: 'sampleLedger',
    runSteps: ({ waitForText }) => waitForText('January 2027'),
  },
  {
    name: 'ledger-filters',
    startState: 'sampleLedger',
    async runSteps({ tap, page }) {
      await tap(/^Filter/);
      await page.getByRole('heading', { name: /^Filter/ }).waitFor();
    },
  },
];
