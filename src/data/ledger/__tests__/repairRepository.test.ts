import fs from 'node:fs';
import { join } from 'node:path';

import { createTestDevice, launchDevice } from '../../../../test/utils/createTestDevice';
import { expectConsistentStorage } from '../../../../test/utils/expectConsistentStorage';
import { runGit } from '../../../../test/utils/git';
import { fileTransaction } from '../../../../test/utils/records';
import { recoverLedger } from '../../../core/storage';
import { getRecordPath } from '../../../domain/records/paths';
import { getLooseObjectPath } from '../../git/objects';

async function createDeviceWithTransaction() {
  const device = await createTestDevice();
  const transaction = await fileTransaction(device.services);
  const recordPath = getRecordPath('transaction', transaction);
  const getObjectPath = (revision) =>
    join(device.adapters.directory, getLooseObjectPath(runGit(device.ledgerDirectory, 'rev-parse', revision)));
  const paths = {
    blob: getObjectPath(`HEAD:${recordPath}`),
    tree: getObjectPath('HEAD:transactions'),
    commit: getObjectPath('HEAD'),
    ref: join(device.ledgerDirectory, '.git/refs/heads/main'),
    'working tree file': join(device.ledgerDirectory, recordPath),
  };
  return { ...device, transaction, paths };
}

async function expectRestored({ adapters, transaction }) {
  const restarted = await launchDevice(adapters);
  expect(restarted.services.ledger.findRecord('transaction', transaction.id)).toEqual(transaction);
  await expectConsistentStorage(restarted);
}

describe('after a power cut', () => {
  it.each(['blob', 'tree', 'commit', 'ref', 'working tree file'])('restores a truncated %s', async (name) => {
    const device = await createDeviceWithTransaction();

    fs.truncateSync(device.paths[name], 10);

    await expectRestored(device);
  });

  it('restores a missing ref', async () => {
    const device = await createDeviceWithTransaction();

    fs.rmSync(device.paths.ref);

    await expectRestored(device);
  });

  it('advances a ref whose last update was lost', async () => {
    const device = await createDeviceWithTransaction();

    runGit(device.ledgerDirectory, 'update-ref', 'HEAD', 'HEAD~');

    await expectRestored(device);
  });
});

it('rebuilds a deleted index from git', async () => {
  const device = await createDeviceWithTransaction();

  await device.adapters.databaseDriver.deleteDatabase();

  await expectRestored(device);
});

describe('with an unreadable head', () => {
  async function createDamagedDevice() {
    const device = await createDeviceWithTransaction();
    await launchDevice(device.adapters);
    fs.truncateSync(device.paths.commit, 10);
    return device;
  }

  it('refuses to start and erases nothing', async () => {
    const { adapters, paths } = await createDamagedDevice();

    await expect(launchDevice(adapters)).rejects.toMatchObject({ code: 'ledger.damaged' });

    expect(fs.readFileSync(paths['working tree file'], 'utf8')).toContain('Corner Shop');
  });

  it('recovers the records from the index', async () => {
    const device = await createDamagedDevice();
    fs.rmSync(device.paths['working tree file']);

    await recoverLedger(device.adapters);

    await expectRestored(device);
  });

  it('recovers the records from the working tree when the index is gone too', async () => {
    const device = await createDamagedDevice();
    await device.adapters.databaseDriver.deleteDatabase();

    await recoverLedger(device.adapters);

    await expectRestored(device);
  });

  it('keeps the damaged history aside', async () => {
    const { adapters } = await createDamagedDevice();

    await recoverLedger(adapters);

    expect(await adapters.fileSystem.listDirectory('damaged')).toHaveLength(1);
  });
});

it('does not start a new ledger over files that have lost their history and index', async () => {
  const { adapters, ledgerDirectory } = await createDeviceWithTransaction();
  fs.rmSync(join(ledgerDirectory, '.git'), { recursive: true });
  await adapters.databaseDriver.deleteDatabase();

  await expect(launchDevice(adapters)).rejects.toMatchObject({ code: 'ledger.damaged' });
});
