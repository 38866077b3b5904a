import { completeExchange } from '../../../../dev/gitHost/startGitHost';
import { createConnectedDevice, createHousehold, syncDevices } from '../../../../test/fakeRemote/connectDevices';
import { type Fault, replaceResponseBody } from '../../../../test/fakeRemote/faults';
import { addReceiptTransaction, getStatus } from '../../../../test/fakeRemote/householdRecords';
import { createTestDevice, type TestDevice } from '../../../../test/utils/createTestDevice';
import { expectConsistentStorage } from '../../../../test/utils/expectConsistentStorage';

const useProtocolVersion1: Fault = (exchange) => {
  delete exchange.request.headers['git-protocol'];
  return completeExchange(exchange);
};

async function createHouseholdWithReceipt() {
  const household = await createHousehold();
  const receipt = await addReceiptTransaction(household.first);
  await syncDevices(household.first, household.second);
  return { ...household, ...receipt, sync: household.second.services.sync };
}

async function readReceipt({ services }: TestDevice, path: string) {
  return services.fileSystem.readFile(await services.sync.downloadFile(path));
}

describe('a receipt', () => {
  it('is left out of the first fetch and of later ones', async () => {
    const { remote, sync, path } = await createHouseholdWithReceipt();
    const { services } = await createConnectedDevice(remote);

    expect(await sync.listMissingFiles()).toEqual([path]);
    expect(await services.sync.listMissingFiles()).toEqual([path]);
  });

  it('is downloaded on demand, once', async () => {
    const { second, sync, path, content } = await createHouseholdWithReceipt();

    await sync.downloadFile(path);
    second.adapters.network.setOnline(false);

    expect(await readReceipt(second, path)).toEqual(content);
  });

  it('cannot be downloaded offline', async () => {
    const { second, sync, path } = await createHouseholdWithReceipt();
    second.adapters.network.setOnline(false);

    await expect(sync.downloadFile(path)).rejects.toMatchObject({ code: 'sync.offline' });
  });

  it('is served from a local-only ledger', async () => {
    const device = await createTestDevice();
    const { path, content } = await addReceiptTransaction(device);

    expect(await readReceipt(device, path)).toEqual(content);
  });

  it('is downloaded with all other missing files, with progress', async () => {
    const { first, second, sync } = await createHouseholdWithReceipt();
    await addReceiptTransaction(first);
    await syncDevices(first, second);
    const onProgress = jest.fn();

    await sync.downloadMissingFiles({ onProgress });

    expect(onProgress).toHaveBeenLastCalledWith({ completedCount: 2, totalCount: 2 });
    await expectConsistentStorage(second);
  });

  it('is kept under another name if the other device attached a different image', async () => {
    const { remote, first, second, path } = await createHouseholdWithReceipt();
    for (const [index, { services }] of [first, second].entries()) {
      const files = [{ path, content: new TextEncoder().encode(`image ${index}`) }];
      await services.ledger.commitChanges(() => ({ message: 'Replace the receipt', records: [], files }));
    }

    await syncDevices(first, second);

    expect(remote.readFile(path)).toBe('image 0');
    expect(remote.listFiles('receipts').map(remote.readFile).sort()).toEqual(['image 0', 'image 1']);
  });

  it('is pushed in several requests when one commit holds many', async () => {
    const { remote, first } = await createHousehold();
    const files = Array.from({ length: 60 }, (_, index) => ({
      path: `receipts/${index}.jpg`,
      content: new Uint8Array(200_000).fill(index),
    }));
    await first.services.ledger.commitChanges(() => ({ message: 'Restore', records: [], files }));
    remote.requests.length = 0;

    await syncDevices(first);

    expect(remote.listFiles('receipts')).toHaveLength(60);
    expect(remote.requests.filter(({ kind }) => kind === 'push')).toHaveLength(2);
  });
});

describe('a host without the blob filter', () => {
  it('sends receipts with the fetch', async () => {
    const { remote } = await createHouseholdWithReceipt();
    remote.runGit('config', 'uploadpack.allowFilter', 'false');

    await expectConsistentStorage(await createConnectedDevice(remote));
  });

  it('may speak only version 1 of the protocol', async () => {
    const { remote, first } = await createHouseholdWithReceipt();
    remote.injectFault('refs', useProtocolVersion1, Infinity);
    const device = await createConnectedDevice(remote);
    await addReceiptTransaction(first);

    await syncDevices(first, device);

    expect(await device.services.fileSystem.listDirectory('ledger/receipts')).toHaveLength(2);
  });

  it('is refused a response past the size limit', async () => {
    const { remote, first, second } = await createHousehold();
    await addReceiptTransaction(first);
    await syncDevices(first);
    remote.injectFault(
      'fetch',
      replaceResponseBody(() => new Uint8Array(41_000_000)),
    );

    await second.services.sync.syncNow();

    expect(getStatus(second).error).toMatchObject({ code: 'sync.downloadTooLarge', details: { limit: 40 } });
  });
});
