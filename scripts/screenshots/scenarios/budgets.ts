import { buildTapScenario, type Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  { ...buildTapScenario('budgets-empty', ['Budgets']), startState: 'emptyLedger' },
  buildTapScenario('budgets-month', ['Budgets']),
  buildTapScenario('budgets-past-month', ['Budgets', 'Previous month']),
  {
    name: 'budgets-unbudgeted',
    startState: 'sampleLedger',
    async runSteps({ tap, page }) {
      await tap('Budgets');
      await page.getByText('Without a budget').evaluate((heading) => heading.scrollIntoView({ block: 'center' }));
    },
  },
  {
    name: 'budgets-awaiting-rate',
    startState: 'emptyLedger',
    async runSteps({ runSetUp, tap }) {
      await runSetUp('budgets.addUnconvertedBudget');
      await tap('Budgets');
    },
  },
  buildTapScenario('budgets-detail', ['Budgets', /^Groceries, £/]),
  buildTapScenario('budgets-edit', ['Budgets', /^Groceries, £/, 'Edit budget']),
  { ...buildTapScenario('budgets-add-errors', ['Budgets', 'Add budget', 'Save']), startState: 'emptyLedger' },
  { ...buildTapScenario('budgets-month-start', ['Settings', /^Month starts on/]), startState: 'emptyLedger' },
];
