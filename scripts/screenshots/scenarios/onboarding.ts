import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'onboarding-welcome',
    startState: 'fresh',
    runSteps: ({ waitForText }) => waitForText('Start local only'),
  },
  {
    name: 'onboarding-currency',
    startState: 'fresh',
    async runSteps({ tap, waitForText }) {
      await tap('Start local only');
      await waitForText('GBP');
    },
  },
];
