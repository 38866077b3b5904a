import { spawnSync } from 'node:child_process';

import {
  buildConnectionSettings,
  connectDevice,
  createConnectedDevice,
  createHousehold,
  syncDevices,
} from '../../../../test/fakeRemote/connectDevices';
import { createFakeRemote, type FakeRemote } from '../../../../test/fakeRemote/createFakeRemote';
import { respondWithStatus, runBeforeResponse, showCaptivePortal } from '../../../../test/fakeRemote/faults';
import {
  addReceiptTransaction,
  createHouseholdWithTransaction,
  editRecord,
  expectConvergence,
  getStatus,
  listPayees,
  removeRecord,
} from '../../../../test/fakeRemote/householdRecords';
import { createTestAdapters } from '../../../../test/utils/createTestAdapters';
import { createTestDevice, launchDevice } from '../../../../test/utils/createTestDevice';
import { fileTransaction, getCashAccountId } from '../../../../test/utils/records';
import { getDefaultCategoryId } from '../../../domain/categories/defaultCategories';
import type { ConnectionProgress, ConnectionSettings } from '../../../domain/sync/connection';
import type { InspectOptions } from '../../../domain/sync/services';
import { MAX_REPLAYED_COMMIT_COUNT } from '../rebase/stageCommits';

async function inspectFromNewDevice(
  remote: FakeRemote,
  settings?: Partial<ConnectionSettings>,
  options?: InspectOptions,
) {
  const { services } = await launchDevice(createTestAdapters({ isOnline: true }));
  return services.sync.inspectRemote(buildConnectionSettings(remote, settings), options);
}

describe('inspectRemote', () => {
  it.each<[string, (remote: FakeRemote) => unknown]>([
    ['tokenRejected', (remote) => remote.setAccess(remote.token, 'none')],
    ['writeDenied', (remote) => remote.setAccess(remote.token, 'read')],
    ['repositoryPublic', (remote) => remote.setAccess(undefined, 'read')],
    ['repositoryNotFound', (remote) => (remote.url = `${remote.origin}/missing.git`)],
    ['notGitRepository', (remote) => remote.injectFault('refs', showCaptivePortal)],
    ['hostError', (remote) => remote.injectFault('refs', respondWithStatus(500))],
    ['unreachable', (remote) => remote.stopHost()],
    ['settingsInvalid', (remote) => remote.commitFiles({ 'ledger.json': '{' })],
  ])('rejects with %s', async (reason, prepareRemote) => {
    const remote = await createFakeRemote();
    await prepareRemote(remote);

    await expect(inspectFromNewDevice(remote)).rejects.toMatchObject({ code: `sync.${reason}` });
  });

  it('recognizes an empty remote', async () => {
    const preview = await inspectFromNewDevice(await createFakeRemote());

    expect(preview).toMatchObject({ content: 'empty', defaultBranch: undefined, localLedger: undefined });
  });

  it('offers the default branch when the given one is missing', async () => {
    const { remote } = await createHousehold();

    const preview = await inspectFromNewDevice(remote, { branch: 'money' });

    expect(preview).toMatchObject({ content: 'missingBranch', defaultBranch: 'main' });
  });

  it('counts unrelated files, even if the remote HEAD names a missing branch', async () => {
    const remote = await createFakeRemote();
    remote.commitFiles({ 'README.md': 'Ours', 'notes/tax.txt': 'Due soon' });
    remote.runGit('symbolic-ref', 'HEAD', 'refs/heads/master');

    expect(await inspectFromNewDevice(remote)).toMatchObject({ content: 'unrelatedFiles', unrelatedFileCount: 2 });
  });

  it('compares an existing ledger with the local one, and changes neither', async () => {
    const { remote } = await createHouseholdWithTransaction();
    const device = await createTestDevice({ homeCurrency: 'EUR', isOnline: true });

    const preview = await device.services.sync.inspectRemote(buildConnectionSettings(remote));

    expect(preview).toMatchObject({
      content: 'ledger',
      hasDifferentHomeCurrency: true,
      remoteLedger: { homeCurrency: 'GBP', recordCounts: { transaction: 1, account: 1 } },
      localLedger: { homeCurrency: 'EUR', recordCounts: { transaction: 0, account: 1 } },
    });
    expect([getStatus(device).state, listPayees(device)]).toEqual(['localOnly', []]);
  });

  it('can be cancelled during the download', async () => {
    const { remote } = await createHousehold();
    const controller = new AbortController();
    remote.injectFault(
      'fetch',
      runBeforeResponse(() => controller.abort()),
    );

    const inspection = inspectFromNewDevice(remote, {}, { signal: controller.signal });

    await expect(inspection).rejects.toMatchObject({ code: 'sync.cancelled' });
  });
});

describe('completeConnection', () => {
  it('reports each phase in order', async () => {
    const { remote } = await createHousehold();
    const { sync } = (await createTestDevice({ isOnline: true })).services;
    const phases = new Set<string>();
    const onProgress = ({ phase }: ConnectionProgress) => void phases.add(phase);

    await sync.completeConnection(
      await sync.inspectRemote(buildConnectionSettings(remote), { onProgress }),
      onProgress,
    );

    expect([...phases]).toEqual(['checkingAccess', 'downloading', 'applying', 'uploading']);
  });

  it('stores the token in the secure store only', async () => {
    const remote = await createFakeRemote();

    const { adapters, services } = await createConnectedDevice(remote);

    expect(await adapters.secureStore.getItem('sync.token')).toBe(remote.token);
    expect(JSON.stringify([await adapters.keyValueStore.getItem('sync'), services.sync.getState()])).not.toContain(
      remote.token,
    );
    expect(spawnSync('grep', ['-r', remote.token, adapters.directory]).status).toBe(1);
  });

  it('keeps unrelated files and an existing README', async () => {
    const remote = await createFakeRemote();
    remote.commitFiles({ 'README.md': 'Ours', 'notes/tax.txt': 'Due soon' });

    await connectDevice(await createTestDevice(), remote);

    expect(remote.listFiles()).toEqual(expect.arrayContaining(['ledger.json', 'notes/tax.txt']));
    expect(remote.listFiles('accounts')).toHaveLength(1);
    expect(remote.readFile('README.md')).toBe('Ours');
  });

  it('creates a missing branch with the local history', async () => {
    const { remote } = await createHousehold();
    const device = await createTestDevice();
    await fileTransaction(device.services);

    await connectDevice(device, remote, { branch: 'money/2027' });

    expect(remote.runGit('rev-list', '--count', 'money/2027')).toBe('2');
  });

  it('squashes the oldest commits of a long local history', async () => {
    const remote = await createFakeRemote();
    const device = await createTestDevice();
    for (let index = 0; index < MAX_REPLAYED_COMMIT_COUNT + 5; index++) await fileTransaction(device.services);

    await connectDevice(device, remote);

    expect(remote.runGit('rev-list', '--count', 'main')).toBe(String(MAX_REPLAYED_COMMIT_COUNT + 1));
    expect(listPayees(await createConnectedDevice(remote))).toHaveLength(MAX_REPLAYED_COMMIT_COUNT + 5);
  });

  it('takes the union with an existing ledger, and adopts its home currency', async () => {
    const { remote, first } = await createHouseholdWithTransaction({ payee: 'Baker' });
    const device = await createTestDevice({ homeCurrency: 'EUR' });
    await fileTransaction(device.services, { payee: 'Grocer' });

    await connectDevice(device, remote);
    await syncDevices(first);

    expect(listPayees(first)).toEqual(['Baker', 'Grocer']);
    expect(device.services.ledger.getSettings().homeCurrency).toBe('GBP');
    expect(remote.listFiles('accounts')).toHaveLength(2);
    expectConvergence(remote, first, device);
  });

  it('drops an unused Cash account and a default category that the remote deleted', async () => {
    const { remote, first } = await createHousehold();
    await removeRecord(first, 'category', getDefaultCategoryId('gifts'));
    await syncDevices(first);
    const device = await createTestDevice();

    await connectDevice(device, remote);

    expect(getCashAccountId(device.services)).toBe(getCashAccountId(first.services));
    expectConvergence(remote, first, device);
  });

  it('takes the edited version of a default category that the other side left untouched', async () => {
    const { remote, first } = await createHousehold();
    const device = await createTestDevice();
    await editRecord(first, 'category', getDefaultCategoryId('gifts'), { name: 'Presents' });
    await editRecord(device, 'category', getDefaultCategoryId('home'), { name: 'Flat' });
    await fileTransaction(device.services, { categoryId: getDefaultCategoryId('gifts') });
    await syncDevices(first);

    await connectDevice(device, remote);

    const names = device.services.ledger.listRecords('category').map(({ name }) => name);
    expect(names).toEqual(expect.arrayContaining(['Presents', 'Flat']));
    expect(getStatus(device).state).toBe('synced');
  });
});

describe('replaceToken', () => {
  it('resumes syncing with no new download', async () => {
    const { remote, second } = await createHousehold();
    remote.setAccess(remote.token, 'none');
    remote.setAccess('new-token', 'write');
    await fileTransaction(second.services);
    await second.services.sync.syncNow();
    remote.requests.length = 0;

    await second.services.sync.replaceToken(' new-token\n');

    expect(getStatus(second).state).toBe('synced');
    expect(remote.requests.map(({ kind }) => kind)).not.toContain('fetch');
  });

  it('keeps the old token if the new one cannot write', async () => {
    const { remote, second } = await createHousehold();
    remote.setAccess('new-token', 'read');

    await expect(second.services.sync.replaceToken('new-token')).rejects.toMatchObject({ code: 'sync.writeDenied' });

    expect(await second.adapters.secureStore.getItem('sync.token')).toBe(remote.token);
  });
});

describe('disconnectRemote', () => {
  it('deletes the token and keeps every record', async () => {
    const { second } = await createHouseholdWithTransaction({ payee: 'Baker' });
    await fileTransaction(second.services, { payee: 'Grocer' });

    await second.services.sync.disconnectRemote();

    expect(getStatus(second)).toMatchObject({ state: 'localOnly', pendingCount: 0, remote: undefined });
    expect(await second.adapters.secureStore.getItem('sync.token')).toBeNull();
    expect(listPayees(second)).toEqual(['Baker', 'Grocer']);
  });

  it('cancels a sync that is waiting for the host', async () => {
    const { remote, second } = await createHousehold();
    const request = new Promise((resolve) => remote.injectFault('refs', async (exchange) => resolve(exchange)));
    void second.services.sync.syncNow();
    await request;

    await second.services.sync.disconnectRemote();

    expect(getStatus(second)).toMatchObject({ state: 'localOnly', isSyncing: false, error: undefined });
  });

  it('lets the device connect again without bringing back a record deleted meanwhile', async () => {
    const { remote, first, second, id } = await createHouseholdWithTransaction();
    await second.services.sync.disconnectRemote();
    await fileTransaction(second.services, { payee: 'Grocer' });
    await removeRecord(first, 'transaction', id);
    await syncDevices(first);

    await connectDevice(second, remote);

    expect(listPayees(second)).toEqual(['Grocer']);
  });

  it('lets a shallow ledger move to an empty remote, with the receipts that it has', async () => {
    const { first, second } = await createHousehold();
    const { path } = await addReceiptTransaction(first);
    await addReceiptTransaction(first);
    await syncDevices(first, second);
    await second.services.sync.downloadFile(path);
    await second.services.sync.disconnectRemote();
    const newRemote = await createFakeRemote();

    await connectDevice(second, newRemote);

    expect(newRemote.listFiles('transactions')).toHaveLength(2);
    expect(newRemote.listFiles('receipts')).toEqual([path]);
  });
});
