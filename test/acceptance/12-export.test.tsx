import { screen, waitFor } from '@testing-library/react-native';
import { unzipSync } from 'fflate';

import { exportZip, getSharedBytes } from '../utils/backups';
import { createTestDevice } from '../utils/createTestDevice';
import { buildBill, commitRecords, fileTransaction, getCashAccountId } from '../utils/records';
import { enterText, pressControl, renderApp } from '../utils/renderApp';

it('shares a zip of the JSON files in the documented layout', async () => {
  const { adapters, services } = await createTestDevice();
  const transaction = await fileTransaction(services);
  await commitRecords(services, 'bill', buildBill({ id: 'water' }));
  const transactionPath = `transactions/2027/01/${transaction.id}.json`;
  const expectedPaths = [
    'README.md',
    `accounts/${getCashAccountId(services)}.json`,
    'bills/water.json',
    ...services.ledger.listRecords('category').map(({ id }) => `categories/${id}.json`),
    'ledger.json',
    transactionPath,
  ];
  const device = await renderApp(adapters);

  await pressControl('Settings');
  await pressControl(/^Export,/);
  await pressControl(/^Full backup/);
  await waitFor(() => expect(adapters.documents.sharedFiles).toHaveLength(1));

  const files = unzipSync(getSharedBytes(device));
  expect(Object.keys(files)).toEqual(expectedPaths);
  expect(JSON.parse(Buffer.from(files[transactionPath]!).toString())).toEqual(transaction);
});

it('shares the current filter as CSV', async () => {
  const { adapters, services } = await createTestDevice();
  await fileTransaction(services);
  await fileTransaction(services, { payee: 'Bakery' });
  const device = await renderApp(adapters);

  await enterText('Search payees and notes', 'bakery');
  await pressControl('Export CSV');
  await waitFor(() => expect(adapters.documents.sharedFiles).toHaveLength(1));

  const [, ...rows] = Buffer.from(getSharedBytes(device)).toString().trim().split('\r\n');
  expect(rows).toEqual([expect.stringContaining('2027-01-19,Bakery,-40.00,GBP,Cash')]);
});

it('restores the zip from onboarding', async () => {
  const source = await createTestDevice();
  await fileTransaction(source.services);
  const { adapters } = await renderApp();
  adapters.documents.setPickedFile({ name: 'backup.zip', bytes: await exportZip(source) });

  await pressControl(/^Restore/);
  await pressControl('Choose a file');
  await pressControl('Restore');

  expect(await screen.findByText('Corner Shop')).toBeOnTheScreen();
});
