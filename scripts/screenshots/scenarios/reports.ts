import type { Scenario, StartState } from '../scenario';

interface ReportSteps {
  startState?: StartState;
  /** An export of dev/setUps/reports.ts. */
  setUp?: string;
  taps?: (string | RegExp)[];
  expectedText: string | RegExp;
  scrollsToText?: boolean;
}

function buildScenario(
  name: string,
  { startState = 'sampleLedger', setUp, taps = [], expectedText, scrollsToText }: ReportSteps,
): Scenario {
  return {
    name: `reports-${name}`,
    startState,
    async runSteps({ page, runSetUp, tap, waitForText }) {
      if (setUp) await runSetUp(`reports.${setUp}`);
      for (const control of ['Reports', ...taps]) await tap(control);
      await waitForText(expectedText);
      if (scrollsToText)
        await page.getByRole('heading', { name: expectedText }).evaluate((heading) => heading.scrollIntoView());
    },
  };
}

const EXTREME_LEDGER = { startState: 'emptyLedger', setUp: 'addExtremeFigures' } as const;

export const scenarios: Scenario[] = [
  buildScenario('empty', { startState: 'emptyLedger', expectedText: 'Nothing to report yet' }),
  buildScenario('first-month', {
    startState: 'emptyLedger',
    setUp: 'addFirstTransactions',
    expectedText: '1 awaiting a rate',
  }),
  buildScenario('spending', { expectedText: 'By category' }),
  buildScenario('duplicate', { setUp: 'addDuplicatePurchase', expectedText: 'Entered twice?' }),
  buildScenario('past-month', { taps: [/^December 2026, /], expectedText: /November 2026/ }),
  buildScenario('periods', { taps: [/^December 2026, /, /^Change the period/], expectedText: 'All of 2026' }),
  buildScenario('by-payee', { taps: ['Group by', 'By payee'], expectedText: 'By payee', scrollsToText: true }),
  buildScenario('by-tag', { taps: [/^August 2026, /, 'Group by', 'By tag'], expectedText: 'holiday' }),
  buildScenario('by-member', { taps: [/^December 2026, /, 'Group by', 'By person'], expectedText: 'Alex' }),
  buildScenario('cash-flow', { taps: ['Cash flow'], expectedText: 'Year to date' }),
  buildScenario('cash-flow-year', {
    taps: ['Cash flow', /^Change the period/, 'Previous year', 'All of 2026'],
    expectedText: 'Month by month',
  }),
  buildScenario('net-worth', { taps: ['Net worth'], expectedText: 'What you have' }),
  buildScenario('hidden-amounts', { setUp: 'hideAmounts', expectedText: 'By category' }),
  buildScenario('extreme-spending', { ...EXTREME_LEDGER, expectedText: '999% more' }),
  buildScenario('extreme-cash-flow', { ...EXTREME_LEDGER, taps: ['Cash flow'], expectedText: 'Shortfall' }),
  buildScenario('extreme-net-worth', { ...EXTREME_LEDGER, taps: ['Net worth'], expectedText: 'What you owe' }),
  {
    name: 'reports-trend-touched',
    startState: 'sampleLedger',
    async runSteps({ page, tap, waitForText }) {
      await tap('Accounts');
      await page.getByRole('slider', { name: 'Net worth over time' }).click();
      await waitForText(/ on 31 Jul 2026/);
    },
  },
];
