import fc from 'fast-check';

import { buildBudgetFields, findBudgetLine, GROCERIES_ID, listLimits, setLimit } from '../../../../test/utils/budgets';
import { createTestDevice } from '../../../../test/utils/createTestDevice';
import { commitRecords, fileTransaction } from '../../../../test/utils/records';
import { deriveId } from '../../records/ids';
import type { Services } from '../../services';
import { getDefaultScope, parseBudgetForm } from '../budgetForm';
import { getCurrentMonth } from '../budgetMonth';
import { endBudget, findDeletionMonth, setMonthStartDay } from '../editBudgets';

const MONTHS = ['2026-11', '2026-12', '2027-01', '2027-02'];
let services: Services;

beforeEach(async () => {
  ({ services } = await createTestDevice());
});

it('writes the derived id and the currency', async () => {
  await setLimit(services);

  expect(services.ledger.listRecords('budget')).toEqual([
    {
      id: deriveId('budget', GROCERIES_ID, '2027-01'),
      categoryId: GROCERIES_ID,
      monthlyLimit: '200.00',
      currency: 'GBP',
      startMonth: '2027-01',
    },
  ]);
});

it('keeps March over its limit of 200 when April gets 300', async () => {
  await setLimit(services, { month: '2026-03' });
  await fileTransaction(services, { amount: '-230.00', categoryId: GROCERIES_ID, date: '2026-03-10' });

  await setLimit(services, { month: '2026-04', monthlyLimit: '300.00' });

  expect(findBudgetLine(services, '2026-03')?.balance).toMatchObject({ limitMinor: 20_000, state: 'over' });
  expect(listLimits(services, ['2026-04'])).toEqual([30_000]);
});

it('returns to the earlier limit after a single month', async () => {
  await setLimit(services, { month: '2026-11' });

  await setLimit(services, { month: '2026-12', monthlyLimit: '350.00', scope: 'singleMonth' });

  expect(listLimits(services, MONTHS)).toEqual([20_000, 35_000, 20_000, 20_000]);
});

it.each(['onward', 'singleMonth'] as const)(
  'makes no commit for an unchanged limit with the scope %s',
  async (scope) => {
    await setLimit(services, { month: '2026-11' });

    expect(await setLimit(services, { scope })).toBeUndefined();
  },
);

it('keeps the id and the unknown fields of a record that it edits', async () => {
  const budget = { id: 'food', categoryId: GROCERIES_ID, monthlyLimit: '50', startMonth: '2027-01', note: 'Mine' };
  await commitRecords(services, 'budget', budget);

  await setLimit(services);

  expect(services.ledger.listRecords('budget')).toEqual([{ ...budget, monthlyLimit: '200.00', currency: 'GBP' }]);
});

it('keeps past limits when a budget ends, and applies none of them again', async () => {
  await setLimit(services, { month: '2026-11' });
  await setLimit(services, { month: '2026-12', monthlyLimit: '300.00' });
  await setLimit(services, { month: '2027-02', monthlyLimit: '400.00' });

  await endBudget(services, { categoryId: GROCERIES_ID, month: '2027-01' });

  expect(listLimits(services, MONTHS)).toEqual([20_000, 30_000, undefined, undefined]);
});

it('deletes from the current month when a past month is open', async () => {
  await setLimit(services, { month: '2026-11' });

  expect(findDeletionMonth(services, { categoryId: GROCERIES_ID, month: '2026-11' })).toBe('2027-01');
});

it.each([
  ['2026-10', 'singleMonth'],
  ['2026-12', 'singleMonth'],
  ['2027-01', 'onward'],
])('defaults an edit in %s to the scope %s', async (month, expectedScope) => {
  await setLimit(services, { month: '2026-11' });

  expect(getDefaultScope(services, { categoryId: GROCERIES_ID, month })).toBe(expectedScope);
});

it('keeps a new budget in force when a later month start day moves today into the previous month', async () => {
  await setLimit(services);

  await setMonthStartDay(services, 25);

  expect(listLimits(services, ['2026-11', getCurrentMonth(services), '2027-01'])).toEqual([undefined, 20_000, 20_000]);
});

it('refuses a budget without a category', () => {
  expect(() => parseBudgetForm(buildBudgetFields({ categoryId: '' }), '.')).toThrow('Invalid form fields: categoryId');
});

it('gives each month the limit that a plain array of months holds, after any series of edits', async () => {
  const editArbitrary = fc.record({
    monthIndex: fc.nat(MONTHS.length - 1),
    limit: fc.integer({ min: 1, max: 3 }),
    operation: fc.constantFrom('onward', 'singleMonth', 'end'),
  });
  const property = fc.asyncProperty(fc.array(editArbitrary, { minLength: 3, maxLength: 6 }), async (edits) => {
    const categoryId = services.cryptography.createId();
    const expectedLimits: (number | undefined)[] = [...MONTHS, '2027-03'].map(() => undefined);
    for (const { monthIndex, limit, operation } of edits) {
      const target = { categoryId, month: MONTHS[monthIndex]! };
      if (operation === 'end') {
        await endBudget(services, target);
        expectedLimits.fill(undefined, monthIndex);
      } else {
        await setLimit(services, { ...target, monthlyLimit: String(limit), scope: operation });
        expectedLimits.fill(limit * 100, monthIndex, operation === 'singleMonth' ? monthIndex + 1 : undefined);
      }
      expect(listLimits(services, [...MONTHS, '2027-03'], categoryId)).toEqual(expectedLimits);
    }
  });

  await fc.assert(property, { seed: 5, numRuns: 40 });
});
