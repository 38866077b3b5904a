import fs from 'node:fs';

import { connectDevice, createHousehold, syncDevices } from '../../../../test/fakeRemote/connectDevices';
import type { FakeRemote } from '../../../../test/fakeRemote/createFakeRemote';
import {
  addReceiptTransaction,
  createHouseholdWithTransaction,
  editRecord,
  expectConvergence,
  getStatus,
  listPayees,
  removeRecord,
} from '../../../../test/fakeRemote/householdRecords';
import { createTestAdapters, type TestAdapters } from '../../../../test/utils/createTestAdapters';
import { createTestDevice, launchDevice, type TestDevice } from '../../../../test/utils/createTestDevice';
import { expectConsistentStorage } from '../../../../test/utils/expectConsistentStorage';
import { interruptWrites } from '../../../../test/utils/interruptWrites';
import { fileTransaction } from '../../../../test/utils/records';
import { recoverLedger } from '../../../core/storage';
import { getRefPath } from '../../git/refs';
import { BASE_REF, REMOTE_REF } from '../syncRefs';

jest.setTimeout(600_000);

async function copyAdapters(source: TestAdapters): Promise<TestAdapters> {
  const copy = createTestAdapters({ isOnline: true });
  await source.databaseDriver.closeDatabase();
  fs.cpSync(source.directory, copy.directory, { recursive: true });
  await copy.keyValueStore.setItem('sync', (await source.keyValueStore.getItem('sync')) ?? '{}');
  return { ...copy, secureStore: source.secureStore };
}

/** Yields a copy of `source` for every `stride`th write at which `action` can stop, with the remote as it was at the start. */
async function* stopAtWrites(
  remote: FakeRemote,
  source: TestDevice,
  stride: number,
  action: (device: TestDevice) => Promise<void>,
) {
  const remoteId = remote.runGit('rev-parse', 'main');
  for (let writeCount = 0; ; writeCount += stride) {
    remote.runGit('update-ref', 'refs/heads/main', remoteId);
    const interrupter = interruptWrites(await copyAdapters(source.adapters));
    const device = await launchDevice(interrupter.adapters);
    interrupter.stopAfter(writeCount);
    const error = await action(device).catch((cause: unknown) => cause);
    if (!interrupter.hasStopped()) return expect([error, writeCount > 0]).toEqual([undefined, true]);
    expect(error ?? getStatus(device).error).toMatchObject({ code: 'sync.storageFull' });
    interrupter.resumeWrites();
    yield device;
    await device.adapters.databaseDriver.closeDatabase();
  }
}

describe('a sync that stops at any write', () => {
  it.each([
    ['a restart', 1, (device: TestDevice) => launchDevice(device.adapters)],
    ['space is freed', 4, async (device: TestDevice) => device],
  ])('is completed after %s, with the add, the deletion and the conflict', async (_, stride, resumeDevice) => {
    const { remote, first, second, id } = await createHouseholdWithTransaction();
    const deleted = await fileTransaction(first.services, { payee: 'Deleted' });
    await syncDevices(first, second);
    await editRecord(first, 'transaction', id, { payee: 'Theirs', date: '2027-04-01' });
    await syncDevices(first);
    await editRecord(second, 'transaction', id, { payee: 'Mine' });
    await fileTransaction(second.services, { payee: 'Added' });
    await removeRecord(second, 'transaction', deleted.id);

    for await (const stoppedDevice of stopAtWrites(remote, second, stride, ({ services }) => services.sync.syncNow())) {
      const device = await resumeDevice(stoppedDevice);
      await syncDevices(device);

      expect(listPayees(device)).toEqual(['Added', 'Theirs']);
      expect(device.services.sync.listConflicts()).toMatchObject([{ mine: { record: { payee: 'Mine' } } }]);
      expect(remote.listFiles('transactions')).toHaveLength(2);
      await expectConsistentStorage(device);
    }
  });
});

it('keeps a pending deletion after a power cut truncated both sync refs', async () => {
  const { remote, second, id } = await createHouseholdWithTransaction();
  await removeRecord(second, 'transaction', id);
  for (const ref of [BASE_REF, REMOTE_REF])
    await second.adapters.fileSystem.writeFile(getRefPath(ref), new Uint8Array());

  await syncDevices(await launchDevice(second.adapters));

  expect(remote.listFiles('transactions')).toEqual([]);
});

describe('after a recovery snapshot', () => {
  async function recoverDevice({ adapters }: TestDevice): Promise<TestDevice> {
    await adapters.databaseDriver.closeDatabase();
    await recoverLedger(adapters);
    return launchDevice(adapters);
  }

  it('a device rejoins with its pending records and those added meanwhile', async () => {
    const { remote, first, second } = await createHouseholdWithTransaction();
    await fileTransaction(first.services, { payee: 'Baker' });
    await fileTransaction(second.services, { payee: 'Grocer' });
    const recovered = await recoverDevice(second);

    await syncDevices(first, recovered, first);

    expect(listPayees(first)).toEqual(['Baker', 'Corner Shop', 'Grocer']);
    expect(getStatus(recovered).state).toBe('synced');
    expectConvergence(remote, first, recovered);
  });

  it('a pending edit of an imported row is offered as a conflict', async () => {
    const { first, second, id } = await createHouseholdWithTransaction();
    await editRecord(first, 'transaction', id, { source: 'import' });
    await syncDevices(first, second);
    await editRecord(second, 'transaction', id, { note: 'Mine' });
    const recovered = await recoverDevice(second);

    await syncDevices(recovered);

    expect(recovered.services.sync.listConflicts()).toMatchObject([{ mine: { record: { note: 'Mine' } } }]);
  });

  it('a receipt that was never downloaded stays on the remote', async () => {
    const { remote, first, second } = await createHousehold();
    const { path } = await addReceiptTransaction(first);
    await syncDevices(first, second);
    await fileTransaction(second.services);

    await syncDevices(await recoverDevice(second));

    expect(remote.listFiles('receipts')).toEqual([path]);
  });
});

it('completes the connection of a local-only ledger that stopped at a write', async () => {
  const { remote } = await createHouseholdWithTransaction({ payee: 'Baker' });
  const localDevice = await createTestDevice();
  await fileTransaction(localDevice.services, { payee: 'Grocer' });

  for await (const { adapters } of stopAtWrites(remote, localDevice, 9, (device) => connectDevice(device, remote))) {
    const device = await launchDevice(adapters);
    await (getStatus(device).remote ? syncDevices(device) : connectDevice(device, remote));

    expect(listPayees(device)).toEqual(['Baker', 'Grocer']);
    expect(getStatus(device).state).toBe('synced');
  }
});
