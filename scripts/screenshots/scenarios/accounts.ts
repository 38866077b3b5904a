import { buildTapScenario, type Scenario } from '../scenario';

const VISA_DETAIL = ['Accounts', /^Visa, Card/];

export const scenarios: Scenario[] = [
  buildTapScenario('accounts', ['Accounts']),
  buildTapScenario('accounts-hidden', ['Accounts', 'Hide amounts']),
  buildTapScenario('accounts-add', ['Accounts', 'Add account']),
  buildTapScenario('accounts-detail', VISA_DETAIL),
  buildTapScenario('accounts-edit', [...VISA_DETAIL, 'Edit account']),
  {
    name: 'accounts-reconcile',
    startState: 'sampleLedger',
    async runSteps({ fillField, tap }) {
      for (const name of [...VISA_DETAIL, 'Reconcile']) await tap(name);
      await fillField('Real balance', '150');
    },
  },
  {
    name: 'accounts-extremes',
    startState: 'emptyLedger',
    async runSteps({ runSetUp, tap }) {
      await runSetUp('ledger.addExtremeRecords');
      await tap('Accounts');
    },
  },
];
