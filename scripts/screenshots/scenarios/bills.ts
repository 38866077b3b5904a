import { buildTapScenario, type Scenario } from '../scenario';

const RENT_ROW = /^Oak Lettings, .*Monthly/;

export const scenarios: Scenario[] = [
  { ...buildTapScenario('bills-empty', ['Bills']), startState: 'emptyLedger' },
  buildTapScenario('bills-list', ['Bills']),
  {
    name: 'bills-notifications-denied',
    startState: 'sampleLedger',
    async runSteps({ runSetUp, tap }) {
      await runSetUp('bills.denyNotifications');
      await tap('Bills');
    },
  },
  buildTapScenario('bills-detail', ['Bills', RENT_ROW]),
  buildTapScenario('bills-edit', ['Bills', RENT_ROW, 'Edit bill']),
  {
    name: 'bills-add-errors',
    startState: 'emptyLedger',
    async runSteps({ fillField, tap }) {
      await tap('Bills');
      await tap('Add bill');
      await fillField('Remind me, days before', '15');
      await tap('Save');
    },
  },
];
