import { createConnectedDevice, createHousehold, syncDevices } from '../../../../test/fakeRemote/connectDevices';
import { addReceiptTransaction } from '../../../../test/fakeRemote/householdRecords';
import { createTestDevice } from '../../../../test/utils/createTestDevice';
import {
  buildAccount,
  buildTransactionRecord,
  commitRecords,
  fileTransaction,
  submitEdit,
} from '../../../../test/utils/records';
import { restoreVersion } from '../../../domain/activity/restoreVersion';
import { undoCommit } from '../../../domain/ledger/undoCommit';
import { deleteTransaction } from '../../../domain/transactions/editTransactions';

async function getLatestEntry({ activity }) {
  return (await activity.listEntries()).items[0];
}

it('names who changed what', async () => {
  const { first, second } = await createHousehold();
  const transaction = await fileTransaction(second.services);
  await syncDevices(second, first);

  expect(await getLatestEntry(first.services)).toMatchObject({
    authorName: 'Ben',
    changes: [{ before: undefined, after: transaction }],
  });
});

it('reports a move to another month as one edit', async () => {
  const { services } = await createTestDevice();
  await submitEdit(services, await fileTransaction(services), { date: '2026-12-01' });

  expect(await getLatestEntry(services)).toMatchObject({ changedCount: 1, addedCount: 0, deletedCount: 0 });
});

it('pages through every commit once', async () => {
  const { services } = await createTestDevice();
  for (let index = 0; index < 30; index++) await fileTransaction(services);

  const firstPage = await services.activity.listEntries();
  const lastPage = await services.activity.listEntries(firstPage.next);

  expect(new Set([...firstPage.items, ...lastPage.items].map(({ commitId }) => commitId)).size).toBe(31);
  expect(lastPage.next).toBeUndefined();
});

it('reads only a few records of a large commit', async () => {
  const { services } = await createTestDevice();
  await commitRecords(services, 'transaction', ...Array.from({ length: 40 }, () => buildTransactionRecord()));

  const { addedCount, changes } = await getLatestEntry(services);

  expect([addedCount, changes.length]).toEqual([40, 3]);
});

it('ends where a joining phone began', async () => {
  const { remote, first } = await createHousehold();
  await fileTransaction(first.services);
  await syncDevices(first);

  const { services } = await createConnectedDevice(remote);

  expect(await services.activity.listEntries()).toMatchObject({ items: [{ parentId: undefined }], next: undefined });
});

it("follows a record's history through a move, a deletion and its Undo", async () => {
  const { services } = await createTestDevice();
  const transaction = await fileTransaction(services);
  await fileTransaction(services, { payee: 'Unrelated' });
  await submitEdit(services, transaction, { date: '2026-12-01' });
  await undoCommit(services, await deleteTransaction(services, transaction.id));

  const { items } = await services.activity.listRecordEntries('transaction', transaction.id);

  expect(items.map(({ changes }) => changes[0].after?.date)).toEqual([
    '2026-12-01',
    undefined,
    '2026-12-01',
    '2027-01-19',
  ]);
});

it('restores a deleted transaction with its receipt', async () => {
  const device = await createTestDevice();
  const { services } = device;
  await addReceiptTransaction(device);
  const [{ id, after: record }] = (await getLatestEntry(services)).changes;
  const blobId = await services.ledger.findBlobId(record.receiptPath);
  await deleteTransaction(services, id);

  await restoreVersion(services, { kind: 'transaction', record, commitId: (await getLatestEntry(services)).parentId });

  expect(services.ledger.findRecord('transaction', id).amount).toBe(record.amount);
  expect(await services.ledger.findBlobId(record.receiptPath)).toBe(blobId);
});

it("refuses to restore an account's earlier currency once it has transactions", async () => {
  const { services } = await createTestDevice();
  const record = buildAccount({ currency: 'EUR' });
  const { commitId } = await commitRecords(services, 'account', record);
  await commitRecords(services, 'account', { ...record, currency: 'GBP' });
  await fileTransaction(services, { accountId: record.id });

  await expect(restoreVersion(services, { kind: 'account', record, commitId })).rejects.toThrow(
    'accounts.currencyLocked',
  );
});
