import Papa from 'papaparse';

import { getSharedBytes, getStoredNames } from '../../../../test/utils/backups';
import { createTestDevice, type TestDevice } from '../../../../test/utils/createTestDevice';
import { buildAccount, buildTransactionRecord, commitRecords, fileTransaction } from '../../../../test/utils/records';
import { getDefaultCategoryId } from '../../categories/defaultCategories';
import { addDays } from '../../dates/calendar';
import type { TransactionFilter } from '../../transactions/queries';
import { exportCsv } from '../exportCsv';

async function exportText(device: TestDevice, filter: TransactionFilter = {}) {
  await exportCsv(device.services, { filter, names: getStoredNames(device) });
  return Buffer.from(getSharedBytes(device)).toString();
}

async function exportRows(device: TestDevice, filter?: TransactionFilter) {
  return Papa.parse<Record<string, string>>(await exportText(device, filter), { header: true, skipEmptyLines: true })
    .data;
}

it('writes every transaction of the filter, oldest first', async () => {
  const device = await createTestDevice();
  const dates = Array.from({ length: 250 }, (_, index) => addDays('2026-01-01', index));
  await commitRecords(device.services, 'transaction', ...dates.map((date) => buildTransactionRecord({ date })));
  await fileTransaction(device.services, { payee: 'Bakery' });

  expect((await exportRows(device, { search: 'corner' })).map((row) => row.Date)).toEqual(dates);
});

it('keeps quotes, commas and line breaks in text, and the sign of an amount', async () => {
  const device = await createTestDevice();
  await fileTransaction(device.services, { payee: 'Café "Zoë", Leith', note: 'One\nTwo' });

  expect(await exportRows(device)).toMatchObject([{ Payee: 'Café "Zoë", Leith', Note: 'One\nTwo', Amount: '-40.00' }]);
});

it('writes only the splits that the filter matches', async () => {
  const device = await createTestDevice();
  const categoryId = getDefaultCategoryId('groceries');
  await fileTransaction(device.services, { splits: [{ amount: '-10.00' }, { categoryId, amount: '-30.00' }] });

  expect(await exportRows(device, { categoryIds: [categoryId] })).toMatchObject([
    { Category: 'Groceries', Amount: '-30.00', 'Home amount': '-30.00' },
  ]);
});

it.each([',', ';', '\t'])('starts no cell with a formula when it is split on %j', async (delimiter) => {
  const device = await createTestDevice();
  const texts = ['=1+1', '+1+1', '-1+1', '@SUM(1)', ' =1', '\t=1', '\r=1', '＝1', '=1\n2', 'a;=1', 'a;"=1', 'a\r\n=1'];
  await commitRecords(device.services, 'account', buildAccount({ id: 'cash', name: '=A1' }));
  await commitRecords(device.services, 'category', { id: 'food', name: '=B1', color: '#000000' });
  const transactions = texts.map((text) =>
    buildTransactionRecord({ payee: text, note: text, tags: [text], createdBy: text, categoryId: 'food' }),
  );
  await commitRecords(device.services, 'transaction', ...transactions);

  const cells = Papa.parse<string[]>(await exportText(device), { delimiter }).data.flat();

  expect(cells.filter((cell) => /^\s*[=+\-@＝]/.test(cell) && cell !== '-40.00')).toEqual([]);
});
