import { findBudgetLine, GROCERIES_ID, setLimit } from '../../../../test/utils/budgets';
import { createTestDevice } from '../../../../test/utils/createTestDevice';
import { buildAccount, commitRecords, fileTransaction } from '../../../../test/utils/records';
import { getDefaultCategoryId } from '../../categories/defaultCategories';
import type { Services } from '../../services';
import type { TransactionFields } from '../../transactions/transactionForm';
import { getBudgetMonth, getBudgetState, getCurrentMonth, getDailyAllowance } from '../budgetMonth';
import { setMonthStartDay } from '../editBudgets';
import { suggestLimit } from '../suggestLimit';

const HOME_ID = getDefaultCategoryId('home');
let services: Services;

function fileGroceries(amount: string, fields: Partial<TransactionFields> = {}) {
  return fileTransaction(services, { amount, categoryId: GROCERIES_ID, ...fields });
}

it.each([
  [15_999, 20_000, 'under'],
  [16_000, 20_000, 'near'],
  [20_000, 20_000, 'near'],
  [20_001, 20_000, 'over'],
  [28, 35, 'near'],
  [799_999_999_999, 999_999_999_999, 'under'],
  [0, -1, 'over'],
])('rates %d spent of %d as %s', (spentMinor, availableMinor, expectedState) => {
  expect(getBudgetState(spentMinor, availableMinor)).toBe(expectedState);
});

it.each([
  [16_340, 1_256],
  [-500, 0],
])('spreads %d over 13 days as %d a day', (remainingMinor, expectedMinor) => {
  expect(getDailyAllowance(remainingMinor, { elapsedFraction: 0.6, remainingDayCount: 13 })).toBe(expectedMinor);
});

describe('with a ledger', () => {
  beforeEach(async () => {
    ({ services } = await createTestDevice());
  });

  describe('spending', () => {
    beforeEach(() => setLimit(services, { monthlyLimit: '100.00' }));

    it('is reduced by a refund', async () => {
      await fileGroceries('-120.00');
      await fileGroceries('80.00', { kind: 'refund' });

      expect(findBudgetLine(services)).toMatchObject({ spentMinor: 4_000, balance: { state: 'under' } });
    });

    it('is not reduced by income in the category', async () => {
      await fileGroceries('-120.00');
      await fileGroceries('80.00');

      expect(findBudgetLine(services)?.spentMinor).toBe(12_000);
    });

    it('counts a card repayment nowhere', async () => {
      const card = buildAccount({ type: 'card' });
      await commitRecords(services, 'account', card);

      await fileGroceries('-600.00', { kind: 'transfer', transfer: { accountId: card.id, amount: '600.00' } });

      expect(getBudgetMonth(services, '2027-01')).toMatchObject({ remainingMinor: 10_000, unbudgeted: [] });
    });

    it('divides a split between the budget and spending without a budget', async () => {
      const splits = [
        { categoryId: GROCERIES_ID, amount: '-30.00' },
        { categoryId: HOME_ID, amount: '-10.00' },
      ];

      await fileTransaction(services, { amount: '-40.00', splits });

      expect(getBudgetMonth(services, '2027-01')).toMatchObject({
        lines: [{ spentMinor: 3_000 }],
        unbudgeted: [{ categoryId: HOME_ID, spentMinor: 1_000 }],
      });
    });

    it('does not list income that awaits a rate', async () => {
      await fileTransaction(services, { amount: '900.00', currency: 'EUR' });

      expect(getBudgetMonth(services, '2027-01').unbudgeted).toEqual([]);
    });

    it('counts the transactions that await a rate', async () => {
      await fileGroceries('-20.00', { currency: 'EUR' });

      expect(getBudgetMonth(services, '2027-01')).toMatchObject({ remainingMinor: 10_000, pendingCount: 1 });
    });
  });

  describe('rollover', () => {
    beforeEach(() => setLimit(services, { month: '2026-11', isRolloverEnabled: true }));

    it('starts at zero, whatever was spent before', async () => {
      await fileGroceries('-500.00', { date: '2026-10-31' });

      expect(findBudgetLine(services, '2026-11')?.balance?.rolloverMinor).toBe(0);
    });

    it('carries what is left', async () => {
      await fileGroceries('-150.00', { date: '2026-11-30' });

      expect(findBudgetLine(services)?.balance).toMatchObject({ rolloverMinor: 25_000, availableMinor: 45_000 });
    });

    it('carries overspending', async () => {
      await fileGroceries('-230.00', { date: '2026-11-30' });

      expect(findBudgetLine(services, '2026-12')?.balance?.availableMinor).toBe(17_000);
    });

    it('continues across a new limit', async () => {
      await setLimit(services, { month: '2026-12', monthlyLimit: '300.00', isRolloverEnabled: true });

      expect(findBudgetLine(services)?.balance?.rolloverMinor).toBe(50_000);
    });

    it('restarts after a month without it', async () => {
      await setLimit(services, { month: '2026-12', scope: 'singleMonth' });

      expect(findBudgetLine(services, '2027-02')?.balance?.rolloverMinor).toBe(20_000);
    });

    it('awaits a rate while an earlier limit is in another currency', async () => {
      await setLimit(services, { month: '2026-10', currency: 'EUR', isRolloverEnabled: true, scope: 'singleMonth' });

      expect(findBudgetLine(services)).toMatchObject({ balance: undefined });
    });
  });

  it('leaves a budget in an earlier home currency out of the total, and counts it', async () => {
    await setLimit(services, { currency: 'EUR' });

    expect(getBudgetMonth(services, '2027-01')).toMatchObject({ remainingMinor: 0, pendingCount: 1 });
  });

  it('reads a budget without a currency in the home currency', async () => {
    await commitRecords(services, 'budget', {
      id: 'a',
      categoryId: GROCERIES_ID,
      monthlyLimit: '200',
      startMonth: '2027-01',
    });

    expect(findBudgetLine(services)?.balance?.limitMinor).toBe(20_000);
  });

  it('counts today among the days to go', () => {
    expect(getBudgetMonth(services, '2027-01').progress).toEqual({ elapsedFraction: 19 / 31, remainingDayCount: 13 });
  });

  it('has no progress in another month', () => {
    expect(getBudgetMonth(services, '2026-12').progress).toBeUndefined();
  });

  it('runs from payday to payday with a month start day', async () => {
    await setLimit(services, { month: '2026-11' });
    await fileGroceries('-1.00', { date: '2026-12-24' });
    await fileGroceries('-20.00', { date: '2026-12-25' });
    await fileGroceries('-30.00', { date: '2027-01-19' });

    await setMonthStartDay(services, 25);

    expect(getBudgetMonth(services, getCurrentMonth(services))).toMatchObject({
      lines: [{ spentMinor: 5_000 }],
      progress: { remainingDayCount: 6 },
    });
  });

  describe('suggestLimit', () => {
    it('rounds up the average of the last three completed months', async () => {
      await fileGroceries('-900.00', { date: '2026-09-30' });
      await fileGroceries('-400.00', { date: '2026-10-01' });
      await fileGroceries('-233.00', { date: '2026-12-31' });
      await fileGroceries('-900.00', { date: '2027-01-01' });

      expect(suggestLimit(services, GROCERIES_ID)).toEqual({ averageMinor: 21_100, limitMinor: 22_000, monthCount: 3 });
    });

    it('leaves out months before the first transaction', async () => {
      await fileGroceries('-42.10', { date: '2026-12-05' });

      expect(suggestLimit(services, GROCERIES_ID)).toMatchObject({ limitMinor: 4_300, monthCount: 1 });
    });

    it('suggests nothing without a completed month', async () => {
      await fileGroceries('-42.10');

      expect(suggestLimit(services, GROCERIES_ID)).toBeUndefined();
    });
  });
});
