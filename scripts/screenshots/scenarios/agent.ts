import type { BrowserDevice } from '../../../test/browser/harness/openDevice';
import type { Scenario } from '../scenario';

const TEST_ANSWER = { amount: '-4.20', currency: 'GBP', payee: 'Corner Bakery', date: '2027-01-19' };

async function openAgent({ tap, waitForText }: BrowserDevice): Promise<void> {
  await tap('Settings');
  await tap(/^Your own AI agent/);
  await waitForText('Endpoint');
}

async function openSavedAgent(device: BrowserDevice): Promise<void> {
  await device.runSetUp('capture.addAgent');
  await openAgent(device);
}

async function runAgentTest(device: BrowserDevice, status: number, expectedText: RegExp): Promise<void> {
  const json = { choices: [{ message: { content: JSON.stringify(TEST_ANSWER) } }] };
  await device.page.route('**/chat/completions', (route) => route.fulfill({ status, json }));
  await openSavedAgent(device);
  await device.tap('Test');
  await device.waitForText(expectedText);
}

export const scenarios: Scenario[] = [
  { name: 'agent', startState: 'emptyLedger', runSteps: openSavedAgent },
  { name: 'agent-empty', startState: 'emptyLedger', runSteps: openAgent },
  { name: 'agent-test-passed', startState: 'emptyLedger', runSteps: (device) => runAgentTest(device, 200, /works/) },
  { name: 'agent-test-failed', startState: 'emptyLedger', runSteps: (device) => runAgentTest(device, 401, /accept/) },
  {
    name: 'agent-insecure',
    startState: 'emptyLedger',
    async runSteps(device) {
      await openAgent(device);
      await device.tap('Counterfoil API');
      await device.fillField('Endpoint', 'http://agent.example/read');
      await device.tap('Save');
    },
  },
  {
    name: 'agent-settings-rows',
    startState: 'emptyLedger',
    async runSteps({ runSetUp, tap }) {
      await runSetUp('capture.allowHostedReading');
      await runSetUp('capture.addAgent');
      await tap('Settings');
    },
  },
];
