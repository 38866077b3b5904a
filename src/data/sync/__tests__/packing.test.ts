import fs from 'node:fs';
import { join } from 'node:path';

import { addReceiptTransaction } from '../../../../test/fakeRemote/householdRecords';
import { createTestAdapters } from '../../../../test/utils/createTestAdapters';
import { createTestDevice, launchDevice, type TestDevice } from '../../../../test/utils/createTestDevice';
import { expectConsistentStorage } from '../../../../test/utils/expectConsistentStorage';
import { runGit } from '../../../../test/utils/git';
import { fileTransaction } from '../../../../test/utils/records';
import { PACKING_BATCH_SIZE, UNVERIFIED_PACK_DIRECTORY } from '../../git/objectPacker';
import { getLooseObjectPath } from '../../git/objects';

const OBJECTS_PER_SAVE = 6;

let packedDevice: TestDevice;
let receiptPath: string;

function countLooseObjects({ ledgerDirectory }: TestDevice): number {
  return parseInt(runGit(ledgerDirectory, 'count-objects'), 10);
}

/** Launches a copy of the local-only device that packed one batch at its previous launch. */
function launchPackedDevice(): Promise<TestDevice> {
  const adapters = createTestAdapters();
  fs.cpSync(packedDevice.adapters.directory, adapters.directory, { recursive: true });
  return launchDevice(adapters);
}

beforeAll(async () => {
  packedDevice = await createTestDevice();
  receiptPath = (await addReceiptTransaction(packedDevice)).path;
  for (let index = 0; index < PACKING_BATCH_SIZE / OBJECTS_PER_SAVE; index++)
    await fileTransaction(packedDevice.services);
  await packedDevice.services.sync.packLooseObjects();
  await packedDevice.adapters.databaseDriver.closeDatabase();
});

describe('packLooseObjects', () => {
  it('leaves fewer objects than a batch loose', async () => {
    const { services } = await createTestDevice();

    expect(await services.sync.packLooseObjects()).toBe(false);
  });

  it('deletes nothing in the launch that wrote the pack', async () => {
    await packedDevice.services.sync.packLooseObjects();

    expect(countLooseObjects(packedDevice)).toBeGreaterThan(PACKING_BATCH_SIZE);
  });

  it('deletes the loose copies at the next launch, and keeps the whole history', async () => {
    const device = await launchPackedDevice();

    await device.services.sync.packLooseObjects();

    expect(countLooseObjects(device)).toBeLessThan(50);
    await expectConsistentStorage(device);
  });

  it('leaves the head commit, its trees and its receipts loose', async () => {
    const { services, ledgerDirectory } = await launchPackedDevice();

    await services.sync.packLooseObjects();

    for (const revision of ['HEAD', 'HEAD^{tree}', 'HEAD:transactions/2027/01', `HEAD:${receiptPath}`]) {
      const path = getLooseObjectPath(runGit(ledgerDirectory, 'rev-parse', revision));
      expect(await services.fileSystem.getPathInfo(path)).toBeDefined();
    }
  });

  it('discards a pack that a power cut truncated, and keeps its loose objects', async () => {
    const device = await launchPackedDevice();
    const directory = join(device.adapters.directory, UNVERIFIED_PACK_DIRECTORY);
    for (const name of fs.readdirSync(directory))
      if (name.endsWith('.pack')) fs.truncateSync(join(directory, name), 100);

    await device.services.sync.packLooseObjects();

    expect(countLooseObjects(device)).toBe(countLooseObjects(packedDevice));
  });
});
