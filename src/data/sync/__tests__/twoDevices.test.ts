import { createHousehold, syncDevices } from '../../../../test/fakeRemote/connectDevices';
import {
  createHouseholdWithTransaction,
  editRecord,
  expectConvergence,
  findTransaction,
  getStatus,
  listPayees,
  removeRecord,
} from '../../../../test/fakeRemote/householdRecords';
import { launchDevice } from '../../../../test/utils/createTestDevice';
import { dumpIndex } from '../../../../test/utils/dumpIndex';
import { expectConsistentStorage } from '../../../../test/utils/expectConsistentStorage';
import {
  buildAccount,
  buildBill,
  buildTransactionRecord,
  commitRecords,
  fileTransaction,
} from '../../../../test/utils/records';
import { advanceBill, getPaymentId } from '../../../domain/bills/recurrence';
import { getDefaultCategoryId } from '../../../domain/categories/defaultCategories';

describe('syncing two devices', () => {
  it('counts the commits made offline', async () => {
    const { first } = await createHousehold();
    first.adapters.network.setOnline(false);

    for (const payee of ['A', 'B', 'C']) await fileTransaction(first.services, { payee });

    expect(getStatus(first)).toMatchObject({ state: 'offline', pendingCount: 3 });
    expect(getStatus(await launchDevice(first.adapters))).toMatchObject({ state: 'offline', pendingCount: 3 });
  });

  it('pushes pending commits unchanged', async () => {
    const { remote, first } = await createHousehold();
    for (const payee of ['A', 'B', 'C']) await fileTransaction(first.services, { payee });
    const [newestChange] = (await first.services.activity.listEntries()).items;

    await syncDevices(first);

    expect(getStatus(first)).toMatchObject({ state: 'synced', pendingCount: 0 });
    expect(remote.listFiles('transactions')).toHaveLength(3);
    expect(remote.runGit('rev-parse', 'main')).toBe(newestChange!.commitId);
  });

  it('gives both devices both rows when a stale device adds one', async () => {
    const { remote, first, second } = await createHousehold();
    await fileTransaction(first.services, { payee: 'Baker' });
    await fileTransaction(second.services, { payee: 'Grocer' });

    await syncDevices(first, second, first);

    expect(listPayees(first)).toEqual(['Baker', 'Grocer']);
    expectConvergence(remote, first, second);
    await expectConsistentStorage(second);
  });

  it('keeps the author and message of a rebased commit, in a linear history', async () => {
    const { remote, first, second } = await createHousehold();
    await fileTransaction(first.services, { payee: 'Baker' });
    await fileTransaction(second.services, { payee: 'Grocer' });

    await syncDevices(first, second);

    expect(remote.runGit('log', '--format=%an: %s')).toMatch(
      /^Ben: .*Grocer.*\nAda: .*Baker.*\nAda: Create the ledger$/,
    );
  });

  it('makes no commit on a device that only restarted while the other edited', async () => {
    const { remote, first, second, id } = await createHouseholdWithTransaction();
    await editRecord(second, 'transaction', id, { payee: 'Baker' });
    await syncDevices(second);
    const remoteId = remote.runGit('rev-parse', 'main');

    const restarted = await launchDevice(first.adapters);
    await syncDevices(restarted);

    expect(remote.runGit('rev-parse', 'main')).toBe(remoteId);
    expect(getStatus(restarted).state).toBe('synced');
  });

  it('takes one request when nothing changed', async () => {
    const { remote, first } = await createHousehold();
    remote.requests.length = 0;

    await syncDevices(first);

    expect(remote.requests).toHaveLength(1);
  });

  it.each(['first', 'second'] as const)(
    'applies a filled rate to a corrected amount, %s device first',
    async (name) => {
      const household = await createHouseholdWithTransaction({ amount: '-100.00', currency: 'EUR' });
      const { remote, first, second, id } = household;
      await editRecord(first, 'transaction', id, { homeAmount: '-86.00', rate: '0.86', rateSource: 'ecb' });
      await editRecord(second, 'transaction', id, { amount: '-10.00' });

      await syncDevices(household[name], first, second, first);

      expect(findTransaction(first, id)).toMatchObject({ amount: '-10.00', homeAmount: '-8.60' });
      expect([first, second].map((device) => getStatus(device).state)).toEqual(['synced', 'synced']);
      expectConvergence(remote, first, second);
    },
  );

  it('keeps a deletion when the other device only filled the rate', async () => {
    const { remote, first, second, id } = await createHouseholdWithTransaction({ currency: 'EUR' });
    await editRecord(first, 'transaction', id, { homeAmount: '-34.40', rate: '0.86' });
    await removeRecord(second, 'transaction', id);

    await syncDevices(first, second);

    expect(remote.listFiles('transactions')).toEqual([]);
  });

  it('records one payment and one advance when both devices pay a bill', async () => {
    const { remote, first, second } = await createHousehold();
    const bill = buildBill({ dueDate: '2027-01-22' });
    await commitRecords(first.services, 'bill', bill);
    await syncDevices(first, second);
    const occurrence = { id: bill.id, dueDate: bill.dueDate };
    const payment = buildTransactionRecord({ id: getPaymentId(occurrence), bill: occurrence });
    await commitRecords(first.services, 'transaction', { ...payment, date: '2027-01-31' });
    await commitRecords(second.services, 'transaction', { ...payment, date: '2027-02-01' });
    for (const { services } of [first, second]) await commitRecords(services, 'bill', advanceBill(bill, bill.dueDate));

    await syncDevices(first, second);

    expect(remote.listFiles('transactions')).toEqual([`transactions/2027/01/${payment.id}.json`]);
    expect(second.services.ledger.findRecord('bill', bill.id)?.dueDate).toBe('2027-02-22');
    expect(getStatus(second).state).toBe('synced');
  });

  it.each(['first', 'second'] as const)('keeps a deleted category that is in use, %s device first', async (name) => {
    const household = await createHousehold();
    const { remote, first, second } = household;
    const categoryId = getDefaultCategoryId('gifts');
    await removeRecord(first, 'category', categoryId);
    await fileTransaction(second.services, { categoryId });

    await syncDevices(household[name], first, second, first);

    expect(first.services.ledger.findRecord('category', categoryId)?.name).toBe('Gifts');
    expectConvergence(remote, first, second);
  });

  it.each(['first', 'second'] as const)('reopens an archived account that is in use, %s device first', async (name) => {
    const household = await createHousehold();
    const { first, second } = household;
    const account = buildAccount();
    await commitRecords(first.services, 'account', account);
    await syncDevices(first, second);
    await editRecord(first, 'account', account.id, { archived: true });
    await fileTransaction(second.services, { accountId: account.id });

    await syncDevices(household[name], first, second, first);

    expect(first.services.ledger.findRecord('account', account.id)?.archived).toBe(false);
  });

  it('leaves an account archived when only the same device used it', async () => {
    const { first, second, transaction } = await createHouseholdWithTransaction();
    await fileTransaction(second.services, { amount: '40.00' });
    await editRecord(second, 'account', transaction.accountId, { archived: true });
    await commitRecords(first.services, 'bill', buildBill());

    await syncDevices(first, second, first);

    expect(first.services.ledger.findRecord('account', transaction.accountId)?.archived).toBe(true);
  });

  it('counts a transaction whose account and category are missing', async () => {
    const { first, second } = await createHousehold();
    const record = buildTransactionRecord({ accountId: 'missing', categoryId: 'missing', homeAmount: '-40.00' });
    await commitRecords(first.services, 'transaction', record);

    await syncDevices(first, second);

    expect(dumpIndex(second).category_totals!.map((row) => JSON.parse(row).spent_minor)).toEqual([4000]);
  });
});
