import { createHousehold, syncDevices } from '../../../../test/fakeRemote/connectDevices';
import { GROCERIES_ID, listLimits, setLimit } from '../../../../test/utils/budgets';
import { createTestDevice } from '../../../../test/utils/createTestDevice';
import { runGit } from '../../../../test/utils/git';
import { buildBill, buildTransactionRecord, commitRecords, fileTransaction } from '../../../../test/utils/records';
import { undoCommit } from '../../ledger/undoCommit';
import { getDefaultCategoryId } from '../defaultCategories';
import { getCategoryUsage, mergeCategories } from '../mergeCategories';

const SOURCE_ID = getDefaultCategoryId('eatingOut');
const HOME_ID = getDefaultCategoryId('home');
const MERGE = { sourceId: SOURCE_ID, targetId: GROCERIES_ID };

it('moves every transaction and bill', async () => {
  const { services } = await createTestDevice();
  const transactions = Array.from({ length: 201 }, () => buildTransactionRecord({ categoryId: SOURCE_ID }));
  await commitRecords(services, 'transaction', ...transactions);
  await commitRecords(services, 'bill', buildBill({ categoryId: SOURCE_ID }));

  await mergeCategories(services, MERGE);

  expect(getCategoryUsage(services, GROCERIES_ID)).toMatchObject({ transactionCount: 201, billCount: 1 });
});

it('moves only the matching splits', async () => {
  const { services } = await createTestDevice();
  const splits = [
    { categoryId: HOME_ID, amount: '-30.00' },
    { categoryId: SOURCE_ID, amount: '-10.00' },
  ];
  const { id } = await fileTransaction(services, { splits });

  await mergeCategories(services, MERGE);

  expect(services.ledger.findRecord('transaction', id)?.splits).toEqual([
    splits[0],
    { categoryId: GROCERIES_ID, amount: '-10.00' },
  ]);
});

it('adds up the limits month by month', async () => {
  const { services } = await createTestDevice();
  await setLimit(services, { categoryId: SOURCE_ID, month: '2026-10', monthlyLimit: '30.00', scope: 'singleMonth' });
  await setLimit(services, { month: '2026-12' });
  await setLimit(services, { categoryId: SOURCE_ID, month: '2027-01', monthlyLimit: '50.00' });

  await mergeCategories(services, MERGE);

  const months = ['2026-10', '2026-11', '2026-12', '2027-01', '2030-01'];
  expect(listLimits(services, months)).toEqual([3_000, undefined, 20_000, 25_000, 25_000]);
  expect(getCategoryUsage(services, SOURCE_ID).hasBudget).toBe(false);
});

it('refuses to add up a limit that awaits a rate', async () => {
  const { services } = await createTestDevice();
  await setLimit(services, { categoryId: SOURCE_ID, currency: 'EUR' });

  await expect(mergeCategories(services, MERGE)).rejects.toMatchObject({ code: 'budgets.awaitingRate' });
});

it('refuses to merge a category into itself', async () => {
  const { services } = await createTestDevice();

  await expect(mergeCategories(services, { ...MERGE, targetId: SOURCE_ID })).rejects.toMatchObject({
    code: 'categories.sameCategory',
  });
});

it('makes one commit, which Undo reverts completely', async () => {
  const { services, ledgerDirectory } = await createTestDevice();
  await fileTransaction(services, { categoryId: SOURCE_ID });
  await commitRecords(services, 'bill', buildBill({ categoryId: SOURCE_ID }));
  await setLimit(services, { categoryId: SOURCE_ID });
  const commit = await mergeCategories(services, MERGE);

  await undoCommit(services, commit!);

  expect(runGit(ledgerDirectory, 'diff', 'HEAD~2', 'HEAD')).toBe('');
});

it('keeps the category of a transaction that an offline device filed meanwhile', async () => {
  const { first, second } = await createHousehold();
  await mergeCategories(first.services, MERGE);
  await fileTransaction(second.services, { categoryId: SOURCE_ID });

  await syncDevices(first, second, first);

  expect(second.services.sync.listConflicts()).toEqual([]);
  expect(first.services.ledger.findRecord('category', SOURCE_ID)?.name).toBe('Eating out');
  expect(getCategoryUsage(first.services, SOURCE_ID).transactionCount).toBe(1);
});
