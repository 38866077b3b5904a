import { act, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { connectDevice, createConnectedDevice, syncDevices } from '../../../../test/fakeRemote/connectDevices';
import { createFakeRemote } from '../../../../test/fakeRemote/createFakeRemote';
import { stallResponse } from '../../../../test/fakeRemote/faults';
import { createTestAdapters } from '../../../../test/utils/createTestAdapters';
import { createTestDevice, launchDevice } from '../../../../test/utils/createTestDevice';
import { fileTransaction } from '../../../../test/utils/records';
import { enterText, pressControl, renderApp } from '../../../../test/utils/renderApp';

async function createRemoteWithLedger(homeCurrency = 'GBP') {
  const remote = await createFakeRemote();
  const partner = await createConnectedDevice(remote, { homeCurrency });
  await fileTransaction(partner.services, { payee: 'Millstone Bakery', currency: homeCurrency });
  await syncDevices(partner);
  return remote;
}

async function openFromWelcome({ origin }) {
  const device = await renderApp(createTestAdapters({ isOnline: true, insecureGitOrigins: [origin] }));
  await pressControl('Connect repository');
  return device;
}

async function openFromSettings({ origin }) {
  const { adapters, services } = await createTestDevice({ isOnline: true, insecureGitOrigins: [origin] });
  await fileTransaction(services);
  const device = await renderApp(adapters);
  await pressControl('Settings');
  await pressControl('Connect repository');
  return device;
}

async function submitForm({ url, token }) {
  await enterText('Repository address', url);
  await enterText('Access token', token);
  await enterText('Your name', 'Ben');
  await pressControl('Connect');
}

describe('the form', () => {
  afterEach(() => jest.restoreAllMocks());

  it('shows the HTTPS address that a pasted SSH address becomes', async () => {
    await openFromWelcome(await createFakeRemote());

    await enterText('Repository address', 'git@github.com:ada/ledger.git');

    expect(screen.getByText('Connects to https://github.com/ada/ledger.git')).toBeOnTheScreen();
  });

  it("links to the token page of the address's host", async () => {
    const { adapters } = await openFromWelcome(await createFakeRemote());
    await enterText('Repository address', 'gitlab.example.org/ada/ledger');

    await pressControl(/^Get a repository and token/);
    await pressControl('New GitLab token');

    expect(adapters.system.openedUrls).toEqual(['https://gitlab.example.org/-/user_settings/personal_access_tokens']);
  });

  it('explains a rejected token above the git error, and keeps what was typed', async () => {
    const remote = await createFakeRemote();
    await openFromWelcome(remote);

    await submitForm({ ...remote, token: 'mistyped' });

    expect(await screen.findByRole('alert')).toHaveTextContent(/didn’t accept the token.*Git error.*401/);
    expect(screen.getByLabelText('Repository address')).toHaveDisplayValue(remote.url);
    expect(screen.getByLabelText('Access token')).toHaveDisplayValue('mistyped');
  });

  it("is shown again when Android's back button is pressed on the preview", async () => {
    const remote = await createFakeRemote();
    await openFromWelcome(remote);
    jest.replaceProperty(Platform, 'OS', 'android');
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await submitForm(remote);
    await waitFor(() => expect(addEventListener).toHaveBeenCalled());

    await act(async () => (addEventListener.mock.lastCall![1] as () => boolean)());

    expect(screen.getByLabelText('Repository address')).toHaveDisplayValue(remote.url);
  });

  it('returns without an error when a stalled check is cancelled', async () => {
    const remote = await createRemoteWithLedger();
    remote.injectFault('fetch', stallResponse);
    await openFromWelcome(remote);
    await submitForm(remote);
    await screen.findByText('Downloading');

    await pressControl('Cancel');

    expect(await screen.findByLabelText('Repository address')).toHaveDisplayValue(remote.url);
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('in onboarding', () => {
  it('asks for the home currency when the remote is empty, and pushes the new ledger', async () => {
    const remote = await createFakeRemote();
    await openFromWelcome(remote);
    await submitForm(remote);

    await pressControl('Start a ledger here');
    await pressControl(/EUR/, 'radio');

    await screen.findByText('Synced');
    expect(JSON.parse(remote.readFile('ledger.json')).homeCurrency).toBe('EUR');
  });

  it('resumes at the home currency after a restart', async () => {
    const device = await launchDevice(createTestAdapters());
    await connectDevice(device, await createFakeRemote());
    device.adapters.network.setOnline(false);

    await renderApp(device.adapters);

    expect(await screen.findByRole('button', { name: 'Choose home currency' })).toBeOnTheScreen();
    expect(screen.queryByText('Start local only')).toBeNull();
  });

  it('offers the default branch for one that is missing, and opens its ledger', async () => {
    const remote = await createRemoteWithLedger();
    await openFromWelcome(remote);
    await enterText('Branch', 'master');
    await submitForm(remote);

    await pressControl('Use “main”');
    await pressControl('Open this ledger');

    await screen.findByText('Repository connected');
    expect(screen.getByRole('button', { name: /^Millstone Bakery/ })).toBeOnTheScreen();
  });
});

describe('from Settings', () => {
  it('joins the local ledger to the remote one', async () => {
    const remote = await createRemoteWithLedger();
    await openFromSettings(remote);
    await submitForm(remote);

    await pressControl('Join ledgers');

    await screen.findByRole('button', { name: 'Sync, Synced · household/ledger' });
    expect(remote.listFiles('transactions')).toHaveLength(2);
  });

  it("stays local-only when the remote's home currency is declined", async () => {
    const remote = await createRemoteWithLedger('EUR');
    const { services } = await openFromSettings(remote);
    await submitForm(remote);

    await pressControl('Go back and keep GBP');

    await waitFor(() => expect(screen.getByLabelText('Repository address')).toBeOnTheScreen());
    expect(services.sync.getState().state).toBe('localOnly');
    expect(services.ledger.getSettings().homeCurrency).toBe('GBP');
  });
});
