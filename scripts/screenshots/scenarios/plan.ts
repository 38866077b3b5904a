import type { SimulatedState, StoreBehavior } from '../../../dev/fakes/createFakeStoreClient';
import type { Scenario } from '../scenario';

const PLAN_PANEL = /^Your plan, /;

const TEXT_BY_STATE: Record<SimulatedState, RegExp> = {
  trial: /^Free until/,
  monthly: /^Renews on/,
  yearly: /^Renews on/,
  cancelled: /^Ends on/,
  grace: /^AI stays on until/,
  on_hold: /^AI reading is off/,
  expired: /^Your AI plan has ended/,
};

interface PlanSteps {
  state?: string;
  behavior?: StoreBehavior;
  /** Tapped in turn, starting in Settings. */
  controlNames?: (string | RegExp)[];
  expectedText: RegExp;
}

function buildScenario(name: string, { state, behavior, controlNames = [], expectedText }: PlanSteps): Scenario {
  return {
    name: `plan-${name.replace('_', '-')}`,
    startState: 'emptyLedger',
    // The store simulator dates a subscription by the real clock.
    query: { now: new Date().toISOString() },
    async runSteps({ page, runSetUp, tap }) {
      if (state) await runSetUp('plan.setSubscriptionState', state);
      if (behavior) await runSetUp('plan.setStoreBehavior', behavior);
      for (const controlName of ['Settings', ...controlNames]) await tap(controlName);
      await page.getByText(expectedText).filter({ visible: true }).first().scrollIntoViewIfNeeded();
    },
  };
}

export const scenarios: Scenario[] = [
  buildScenario('panel-free', { expectedText: /^See AI plans/ }),
  buildScenario('free', { controlNames: [PLAN_PANEL], expectedText: /^Start free trial/ }),
  buildScenario('free-terms', { controlNames: [PLAN_PANEL, /^Monthly, /], expectedText: /^A plan is billed/ }),
  ...Object.entries(TEXT_BY_STATE).flatMap(([state, expectedText]) => [
    buildScenario(`panel-${state}`, { state, expectedText }),
    buildScenario(state, { state, controlNames: [PLAN_PANEL], expectedText }),
  ]),
  buildScenario('change', { state: 'monthly', controlNames: [PLAN_PANEL, /^Yearly, /], expectedText: /^Switch to/ }),
  buildScenario('pending', {
    behavior: 'pending',
    controlNames: [PLAN_PANEL, 'Start free trial'],
    expectedText: /^Your purchase is pending/,
  }),
  buildScenario('store-unavailable', { behavior: 'unavailable', controlNames: [PLAN_PANEL], expectedText: /^Prices/ }),
  buildScenario('delete-data', { controlNames: [PLAN_PANEL, /^Delete my data/], expectedText: /^This erases/ }),
];
