import { unzipSync } from 'fflate';
import fs from 'node:fs';
import { join } from 'node:path';

import { createHousehold, syncDevices } from '../../../../test/fakeRemote/connectDevices';
import {
  addReceiptTransaction,
  createHouseholdWithTransaction,
  editRecord,
} from '../../../../test/fakeRemote/householdRecords';
import { exportZip, getStoredNames } from '../../../../test/utils/backups';
import { createTestDevice, launchDevice, type TestDevice } from '../../../../test/utils/createTestDevice';
import { prepareBackup } from '../exportBackup';
import { exportJournal } from '../exportJournal';

async function createDeviceWithMissingReceipt() {
  const { first, second } = await createHousehold();
  const receipt = await addReceiptTransaction(first);
  await syncDevices(first, second);
  return { device: second, receipt };
}

async function listExportNames({ adapters }: TestDevice) {
  return (await adapters.fileSystem.listDirectory('exports')).map(({ name }) => name);
}

it('downloads a missing receipt into the zip', async () => {
  const { device, receipt } = await createDeviceWithMissingReceipt();

  expect(await prepareBackup(device.services)).toBeUndefined();

  expect(Buffer.compare(unzipSync(await exportZip(device))[receipt.path]!, receipt.content)).toBe(0);
});

it('counts the receipts that it cannot download, and exports the rest', async () => {
  const { device, receipt } = await createDeviceWithMissingReceipt();
  device.adapters.network.setOnline(false);

  expect(await prepareBackup(device.services)).toMatchObject({ count: 1, error: { code: 'sync.offline' } });

  const paths = Object.keys(unzipSync(await exportZip(device)));
  expect(paths.filter((path) => path.includes(receipt.id))).toEqual([`transactions/2027/01/${receipt.id}.json`]);
});

it('refuses while a conflict is open', async () => {
  const { first, second, id } = await createHouseholdWithTransaction();
  await editRecord(first, 'transaction', id, { payee: 'Bakery' });
  await editRecord(second, 'transaction', id, { payee: 'Butcher' });
  await syncDevices(first, second);

  await expect(exportZip(second)).rejects.toMatchObject({ code: 'backup.conflictsOpen', details: { count: 1 } });
});

it('exports the committed bytes of a file that is damaged in the working tree', async () => {
  const device = await createTestDevice();
  fs.writeFileSync(join(device.ledgerDirectory, 'ledger.json'), '{');

  const settings = unzipSync(await exportZip(device))['ledger.json']!;

  expect(JSON.parse(Buffer.from(settings).toString())).toEqual({ formatVersion: 1, homeCurrency: 'GBP' });
});

it('keeps a shared copy until the next export', async () => {
  const device = await createTestDevice();
  await exportZip(device);
  expect(await listExportNames(device)).toEqual(['counterfoil-2027-01-19.zip']);

  await exportJournal(device.services, getStoredNames(device));

  expect(await listExportNames(device)).toEqual(['counterfoil-2027-01-19.journal']);
});

it('deletes a shared copy at the next launch', async () => {
  const device = await createTestDevice();
  await exportZip(device);

  expect(await listExportNames(await launchDevice(device.adapters))).toEqual([]);
});
