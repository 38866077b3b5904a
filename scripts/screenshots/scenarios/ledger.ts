import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  { name: 'ledger', startState: 'sampleLedger', runSteps: ({ waitForText }) => waitForText('Spent in January') },
  {
    name: 'ledger-empty',
    startState: 'emptyLedger',
    runSteps: ({ waitForText }) => waitForText('No transactions yet'),
  },
  {
    name: 'ledger-scrolled',
    startState: 'sampleLedger',
    async runSteps({ page, waitForText }) {
      await page.getByText('Spent in January').hover();
      await page.mouse.wheel(0, 900);
      await waitForText('Harvest Superstore');
    },
  },
  {
    name: 'ledger-swiped',
    startState: 'sampleLedger',
    async runSteps({ page }) {
      const row = page.getByRole('button', { name: /^Café Lumière/ });
      const top = (await row.boundingBox())?.y ?? 0;
      await page.mouse.move(260, top + 30);
      await page.mouse.down();
      await page.mouse.move(60, top + 30, { steps: 10 });
      await page.mouse.up();
    },
  },
  {
    name: 'ledger-extremes',
    startState: 'emptyLedger',
    async runSteps({ runSetUp, waitForText }) {
      await runSetUp('ledger.addExtremeRecords');
      await waitForText('rate pending');
    },
  },
  {
    name: 'ledger-no-results',
    startState: 'sampleLedger',
    async runSteps({ fillField, waitForText }) {
      await fillField('Search payees and notes', 'zeppelin');
      await waitForText('Nothing matches');
    },
  },
  { name: 'ledger-filter', startState: 'sampleLedger', runSteps: ({ tap }) => tap('Filter') },
  {
    name: 'ledger-filtered',
    startState: 'sampleLedger',
    async runSteps({ fillField, tap }) {
      for (const name of ['Filter', /^Category/, 'Home', 'Done']) await tap(name);
      await fillField('At least', '20');
      await tap('Apply');
    },
  },
];
