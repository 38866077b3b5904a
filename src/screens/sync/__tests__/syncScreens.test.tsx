import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { createConnectedDevice, createHousehold, syncDevices } from '../../../../test/fakeRemote/connectDevices';
import { createFakeRemote } from '../../../../test/fakeRemote/createFakeRemote';
import { addReceiptTransaction } from '../../../../test/fakeRemote/householdRecords';
import { renderSyncedApp } from '../../../../test/fakeRemote/renderSyncedApp';
import { createTestDevice } from '../../../../test/utils/createTestDevice';
import { buildTransactionRecord, commitRecords, fileTransaction } from '../../../../test/utils/records';
import { enterText, pressControl, renderApp } from '../../../../test/utils/renderApp';
import { getRecordPath } from '../../../domain/records/paths';

async function createDeviceWithRemote() {
  const remote = await createFakeRemote();
  return { remote, device: await createConnectedDevice(remote) };
}

function buildTransactions(count: number) {
  return Array.from({ length: count }, () => buildTransactionRecord());
}

it("brings in a partner's transaction on pull-to-refresh", async () => {
  const { first, second } = await createHousehold();
  await renderSyncedApp(second);
  await fileTransaction(first.services);
  await syncDevices(first);

  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(await screen.findByRole('button', { name: /^Corner Shop/ })).toBeOnTheScreen();
});

it('sends the pending changes once an expired token is replaced', async () => {
  const { remote, device } = await createDeviceWithRemote();
  remote.setAccess(remote.token, 'none');
  remote.setAccess('new-token', 'write');
  await fileTransaction(device.services);
  await renderSyncedApp(device);

  await pressControl('Replace token');
  await enterText('Access token', 'new-token');
  await pressControl('Check and save');

  await screen.findByText('Token replaced');
  expect(remote.listFiles('transactions')).toHaveLength(1);
});

it('changes the author name', async () => {
  const { services } = await renderSyncedApp((await createDeviceWithRemote()).device);
  await pressControl('Sync status: Synced');
  await pressControl('Your name, Ada');

  await enterText('Your name', 'Ada L');
  await pressControl('Save');

  await screen.findByRole('button', { name: 'Your name, Ada L' });
  expect(services.preferences.getState().authorName).toBe('Ada L');
});

it('downloads a missing receipt before it disconnects', async () => {
  const { first, second } = await createHousehold();
  await addReceiptTransaction(first);
  await syncDevices(first);
  const { services } = await renderSyncedApp(second);
  await pressControl('Sync status: Synced');
  await pressControl(/^Disconnect/);

  await pressControl('Download and disconnect');

  await screen.findByText('Disconnected. Your ledger is on this phone.');
  expect(services.sync.getState().state).toBe('localOnly');
  expect(await services.sync.listMissingFiles()).toEqual([]);
});

it('restores a rewritten remote from this device', async () => {
  const { remote, device } = await createDeviceWithRemote();
  await fileTransaction(device.services);
  await syncDevices(device);
  remote.runGit('update-ref', 'refs/heads/main', 'main~1');
  await renderSyncedApp(device);

  await pressControl('Choose what to do');
  await pressControl('Restore from this phone');

  await screen.findByText('Restored from this phone');
  expect(remote.listFiles('transactions')).toHaveLength(1);
});

it('accepts a mass deletion after a confirmation', async () => {
  const { remote, device } = await createDeviceWithRemote();
  await commitRecords(device.services, 'transaction', ...buildTransactions(21));
  await syncDevices(device);
  remote.commitFiles(Object.fromEntries(remote.listFiles('transactions').map((path) => [path, undefined])));
  await renderSyncedApp(device);

  await pressControl('Choose what to do');
  await pressControl('Accept the change');
  await pressControl('Accept');

  expect(await screen.findByText('No transactions yet')).toBeOnTheScreen();
});

it('lists an unreadable file with its path, field, value and remedy', async () => {
  const { remote, device } = await createDeviceWithRemote();
  const transaction = buildTransactionRecord({ amount: '40,00' });
  const path = getRecordPath('transaction', transaction);
  remote.commitFiles({ [path]: JSON.stringify(transaction) });
  await renderSyncedApp(device);
  await screen.findByText(/totals may be incomplete/);

  await pressControl('See sync issues');

  for (const text of [path, 'amount', '"40,00"', /with a dot/]) expect(await screen.findByText(text)).toBeOnTheScreen();
});

it('prompts to update for a ledger of a newer format', async () => {
  const remote = await createFakeRemote();
  const device = await createConnectedDevice(remote, { os: 'android' });
  remote.commitFiles({ 'ledger.json': '{"formatVersion": 2, "homeCurrency": "GBP"}' });
  await renderSyncedApp(device);

  await pressControl('Update Counterfoil');

  expect(device.adapters.system.openedUrls).toEqual(['https://play.google.com/store/apps/details?id=app.counterfoil']);
});

describe('a local-only ledger with some records', () => {
  async function dismissBackupNotice() {
    const { adapters, services } = await createTestDevice();
    await commitRecords(services, 'transaction', ...buildTransactions(5));
    await renderApp(adapters);
    await screen.findByText('No backup yet');
    await pressControl('Dismiss');
  }

  it('has a no-backup notice that can be dismissed', async () => {
    await dismissBackupNotice();

    expect(screen.queryByText('No backup yet')).toBeNull();
  });

  it('still says in Settings that it has no backup', async () => {
    await dismissBackupNotice();

    await pressControl('Settings');

    expect(await screen.findByText('No backup yet')).toBeOnTheScreen();
  });
});
