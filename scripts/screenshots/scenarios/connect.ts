import type { BrowserDevice } from '../../../test/browser/harness/openDevice';
import { submitConnectionForm, type TemporaryGitHost } from '../../../test/browser/harness/runWithGitHost';
import { buildGitHostScenario, EARLIER_PURCHASES, type GitHostSteps, JOINT_ACCOUNT, toFiles } from '../gitHostScenario';
import type { Scenario, StartState } from '../scenario';

function addRemoteLedger(host: TemporaryGitHost, homeCurrency = 'GBP'): void {
  host.commitFiles({
    ...toFiles('settings', { formatVersion: 1, homeCurrency }),
    ...toFiles('account', JOINT_ACCOUNT),
    ...toFiles('transaction', ...EARLIER_PURCHASES),
  });
}

/** Starts on the form, which a fresh install reaches from Welcome and a ledger from Settings. */
function buildFormScenario(name: string, startState: StartState, runSteps: GitHostSteps): Scenario {
  async function openForm(device: BrowserDevice, host: TemporaryGitHost): Promise<void> {
    if (startState !== 'fresh') await device.tap('Settings');
    await device.tap('Connect repository');
    await runSteps(device, host);
  }
  return buildGitHostScenario(`connect-${name}`, openForm, startState);
}

export const scenarios: Scenario[] = [
  buildFormScenario('form', 'fresh', ({ fillField }) => fillField('Repository address', 'git@github.com:alex/ledger')),
  buildFormScenario('invalid', 'fresh', async ({ tap, waitForText }) => {
    await tap('Connect');
    await waitForText('Enter an access token.');
  }),
  buildFormScenario('guide', 'fresh', ({ tap }) => tap(/^Get a repository/)),
  buildFormScenario('progress', 'fresh', async (device, { origin, url }) => {
    await device.page.route(`${origin}/**`, () => undefined);
    await submitConnectionForm(device, { url });
    await device.waitForText('Checking the repository');
  }),
  buildFormScenario('failure', 'fresh', async (device, { url }) => {
    await submitConnectionForm(device, { url, token: 'expired' });
    await device.waitForText('Git error');
  }),
  buildFormScenario('empty-remote', 'fresh', async (device, host) => {
    await submitConnectionForm(device, host);
    await device.waitForText('Ready for a new ledger');
  }),
  buildFormScenario('missing-branch', 'fresh', async (device, host) => {
    addRemoteLedger(host);
    await device.fillField('Branch', 'money');
    await submitConnectionForm(device, host);
    await device.waitForText('No branch called');
  }),
  buildFormScenario('existing-ledger', 'fresh', async (device, host) => {
    addRemoteLedger(host);
    await submitConnectionForm(device, host);
    await device.waitForText('Ledger found');
  }),
  buildFormScenario('unrelated-files', 'sampleLedger', async (device, host) => {
    host.commitFiles({ 'README.md': '# Household', 'notes/insurance.md': 'Renews in May' });
    await submitConnectionForm(device, host);
    await device.waitForText('Ready for your ledger');
  }),
  buildFormScenario('join', 'sampleLedger', async (device, host) => {
    addRemoteLedger(host);
    await submitConnectionForm(device, host);
    await device.waitForText('Join the two ledgers');
  }),
  buildFormScenario('other-currency', 'sampleLedger', async (device, host) => {
    addRemoteLedger(host, 'EUR');
    await submitConnectionForm(device, host);
    await device.waitForText('Join and use EUR');
  }),
  buildFormScenario('unfinished', 'fresh', async (device, host) => {
    await submitConnectionForm(device, host);
    await device.tap('Start a ledger here');
    await device.waitForText('Suggested');
    await device.restartApp();
    await device.waitForText('One step left');
  }),
];
