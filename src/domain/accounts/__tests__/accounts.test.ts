import { createTestDevice } from '../../../../test/utils/createTestDevice';
import { buildAccount, commitRecords, fileTransaction } from '../../../../test/utils/records';
import { parseAccountForm, toAccountFormValues } from '../accountForm';
import { listBalances } from '../balances';
import { deleteAccount, saveAccount, setAccountArchived } from '../editAccounts';
import { getRunningBalances } from '../getRunningBalances';
import { reconcileAccount } from '../reconcileAccount';

async function createAccount(fields, ...transactions) {
  const { services } = await createTestDevice();
  const account = buildAccount({ openingBalance: '100.00', ...fields });
  await commitRecords(services, 'account', account);
  for (const transaction of transactions) await fileTransaction(services, { accountId: account.id, ...transaction });
  const getBalanceMinor = () => listBalances(services).find(({ accountId }) => accountId === account.id).amountMinor;
  return { services, account, getBalanceMinor };
}

describe('a balance', () => {
  it('leaves out future dates', async () => {
    const { getBalanceMinor } = await createAccount(
      {},
      { date: '2026-12-31' },
      { date: '2027-01-19' },
      { date: '2027-01-20' },
    );

    expect(getBalanceMinor()).toBe(2000);
  });

  it('leaves out dates before the opening date', async () => {
    const { getBalanceMinor } = await createAccount(
      { openingDate: '2027-01-10' },
      { date: '2027-01-09' },
      { date: '2027-01-10' },
    );

    expect(getBalanceMinor()).toBe(6000);
  });

  it('is kept for an account that the ledger lacks', async () => {
    const { services } = await createAccount({}, { accountId: 'missing' });

    expect(listBalances(services)).toContainEqual(
      expect.objectContaining({ accountId: 'missing', account: undefined, homeMinor: -4000 }),
    );
  });

  it("switches to the account's currency when its file arrives after the transaction", async () => {
    const { services } = await createAccount({}, { accountId: 'late', accountAmount: '-7400' });

    await commitRecords(services, 'account', buildAccount({ id: 'late', currency: 'JPY' }));

    expect(listBalances(services)).toContainEqual(expect.objectContaining({ accountId: 'late', amountMinor: -7400 }));
  });

  it("leaves out a transfer that was received in the account's earlier currency", async () => {
    const transfer = { accountId: 'yen', amount: '40.00', currency: 'GBP' };
    const { services } = await createAccount({}, { kind: 'transfer', transfer });

    await commitRecords(services, 'account', buildAccount({ id: 'yen', currency: 'JPY' }));

    expect(listBalances(services)).toContainEqual(
      expect.objectContaining({ accountId: 'yen', amountMinor: 0, pendingCount: 1 }),
    );
  });

  it('runs back from the latest transaction', async () => {
    const { services, account } = await createAccount(
      {},
      { date: '2027-01-01' },
      { date: '2027-01-02', amount: '5.00' },
    );

    const runningBalances = getRunningBalances(services, { account, startDate: '2027-01-01' });

    expect([...runningBalances.values()].map(({ balanceMinor }) => balanceMinor)).toEqual([6500, 6000]);
  });
});

describe('archiving', () => {
  it('succeeds at a zero balance', async () => {
    const { services, account } = await createAccount({}, { amount: '-100.00' });

    await setAccountArchived(services, { id: account.id, archived: true });

    expect(services.ledger.findRecord('account', account.id).archived).toBe(true);
  });

  it.each([
    ['a balance', { amount: '-0.01' }],
    ['a future transaction', { date: '2027-02-01' }],
    ['a pending rate', { currency: 'EUR' }],
  ])('is refused with %s', async (_, transaction) => {
    const { services, account } = await createAccount({ openingBalance: '0' }, transaction);

    await expect(setAccountArchived(services, { id: account.id, archived: true })).rejects.toThrow(
      'accounts.balanceNotZero',
    );
  });
});

describe('reconciling', () => {
  it('brings the balance to the real one', async () => {
    const { services, account, getBalanceMinor } = await createAccount({});

    await reconcileAccount(services, { accountId: account.id, actualMinor: 9250 });

    expect(getBalanceMinor()).toBe(9250);
  });

  it('counts as neither spending nor income', async () => {
    const { services, account } = await createAccount({});

    await reconcileAccount(services, { accountId: account.id, actualMinor: 9250 });

    expect(services.transactions.getTotals({})).toMatchObject({ spentMinor: 0, incomeMinor: 0 });
  });

  it('is refused while a rate is pending', async () => {
    const { services, account } = await createAccount({}, { currency: 'EUR' });

    await expect(reconcileAccount(services, { accountId: account.id, actualMinor: 0 })).rejects.toThrow(
      'accounts.balanceIncomplete',
    );
  });
});

it('locks the currency of an account that has transactions', async () => {
  const { services, account } = await createAccount({}, {});

  await expect(saveAccount(services, { id: account.id, fields: { ...account, currency: 'EUR' } })).rejects.toThrow(
    'accounts.currencyLocked',
  );
});

it('refuses to delete an account that has transactions', async () => {
  const { services, account } = await createAccount({}, {});

  await expect(deleteAccount(services, account.id)).rejects.toThrow('accounts.inUse');
});

it('never reads an unreadable opening balance as zero', () => {
  const values = { ...toAccountFormValues(buildAccount(), '.'), openingBalance: '12x' };

  expect(() => parseAccountForm(values, '.')).toThrow('openingBalance');
});

it('stores an owed opening balance as negative', () => {
  const values = { ...toAccountFormValues(buildAccount(), '.'), openingBalance: '343.3', isOwed: true };

  expect(parseAccountForm(values, '.').openingBalance).toBe('-343.30');
});
