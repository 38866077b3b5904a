import { buildTapScenario, type Scenario } from '../scenario';

const CHOOSE_EURO = ['Settings', /^Home currency/, /^Euro, EUR/];

export const scenarios: Scenario[] = [
  buildTapScenario('rates-own-rate', [/^Café Lumière/, 'Edit', /^Exchange rate/]),
  {
    name: 'rates-unavailable',
    startState: 'emptyLedger',
    async runSteps({ fillField, tap, waitForText }) {
      await tap('Capture');
      await fillField('What did you spend?', '900 KPW at Station Kiosk on 3 March 2026');
      await tap('Review draft');
      await waitForText('KPW has no official rate');
      for (const name of ['File it', /^Station Kiosk/]) await tap(name);
    },
  },
  {
    name: 'rates-home-currency',
    startState: 'sampleLedger',
    async runSteps({ tap, waitForText }) {
      for (const name of CHOOSE_EURO) await tap(name);
      await waitForText('Change to EUR');
    },
  },
  {
    name: 'rates-home-currency-offline',
    startState: 'emptyLedger',
    async runSteps({ page, tap, waitForText }) {
      await page.evaluate(() => window.counterfoil.fakes.network.setOnline(false));
      for (const name of CHOOSE_EURO) await tap(name);
      await waitForText('Nothing was changed');
    },
  },
];
