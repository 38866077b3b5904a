import { buildTapScenario, type Scenario } from '../scenario';

const MANUAL_ENTRY = ['New transaction', 'Add manually'];

export const scenarios: Scenario[] = [
  buildTapScenario('transaction-new', MANUAL_ENTRY),
  buildTapScenario('transaction-payee', [...MANUAL_ENTRY, /^Payee/]),
  buildTapScenario('transaction-category', [...MANUAL_ENTRY, /^Category/]),
  buildTapScenario('transaction-tags', [...MANUAL_ENTRY, /^Tags/]),
  buildTapScenario('transaction-transfer-errors', [...MANUAL_ENTRY, 'Transfer', /^To,/, /^Euro account/, 'File it']),
  buildTapScenario('transaction-detail', [/^Café Lumière/]),
  buildTapScenario('transaction-edit', [/^Café Lumière/, 'Edit']),
  buildTapScenario('transaction-delete', [/^Café Lumière/, 'Delete']),
  {
    name: 'transaction-splits',
    startState: 'sampleLedger',
    async runSteps({ fillField, tap }) {
      for (const name of MANUAL_ENTRY) await tap(name);
      await fillField('Amount', '68.29');
      for (const name of [/^Category/, 'Groceries', /^Category/, 'Split across categories']) await tap(name);
      await fillField('Amount 1', '41.30');
    },
  },
  {
    name: 'transaction-filed',
    startState: 'emptyLedger',
    async runSteps({ fillField, tap, waitForText }) {
      await tap('Capture');
      await fillField('What did you spend?', '£40 at Corner Shop');
      for (const name of ['Review draft', 'File it']) await tap(name);
      await waitForText('Filed');
    },
  },
  {
    name: 'transaction-extremes',
    startState: 'emptyLedger',
    async runSteps({ runSetUp, tap }) {
      await runSetUp('ledger.addExtremeRecords');
      await tap(/^The Royal/);
    },
  },
];
