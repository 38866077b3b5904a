import { screen } from '@testing-library/react-native';

import { syncDevices } from '../fakeRemote/connectDevices';
import { createHouseholdWithTransaction, editRecord } from '../fakeRemote/householdRecords';
import { renderSyncedApp } from '../fakeRemote/renderSyncedApp';
import { pressControl } from '../utils/renderApp';

async function openSecondDeviceAfterBothEdit() {
  const { remote, first, second, id, path } = await createHouseholdWithTransaction();
  await editRecord(first, 'transaction', id, { amount: '-45.00' });
  await editRecord(second, 'transaction', id, { amount: '-42.00' });
  await syncDevices(first);
  await renderSyncedApp(second);
  return { remote, path };
}

it('shows a conflict on the second device to sync', async () => {
  await openSecondDeviceAfterBothEdit();

  expect(await screen.findByRole('button', { name: 'Sync status: Conflict' })).toBeOnTheScreen();
});

it('resolves the conflict with Keep theirs', async () => {
  const { remote, path } = await openSecondDeviceAfterBothEdit();

  await pressControl('Sync status: Conflict');
  await pressControl('Keep theirs');

  expect(await screen.findByRole('button', { name: 'Sync status: Synced' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Corner Shop.*−£45.00$/ })).toBeOnTheScreen();
  expect(JSON.parse(remote.readFile(path)).amount).toBe('-45.00');
});
