import { and, between, eq, sql } from 'drizzle-orm';

import { type BudgetPeriod, buildPeriods } from '../../domain/budgets/periods';
import type { BudgetQueries, Spending, SpendingRange } from '../../domain/budgets/services';
import { getMonthRange } from '../../domain/dates/months';
import type { Ledger } from '../../domain/ledger/ledger';
import type { Budget } from '../../domain/records/schemas';
import type { Database } from '../database/database';
import { categoryEntries, categoryTotals } from '../database/schema/ledgerIndex';
import { prepareLazily, sumIntegers } from '../database/statements';
import { CATEGORY_ENTRY_TOTALS } from './entryTotals';

const { placeholder } = sql;

export function createBudgetQueries(database: Database, ledger: Ledger): BudgetQueries {
  const { categoryId, pendingCount, spentMinor } = categoryTotals;
  const getMonthStatement = prepareLazily(() =>
    database
      .select({ categoryId, spentMinor, pendingCount })
      .from(categoryTotals)
      .where(eq(categoryTotals.month, placeholder('month')))
      .prepare(),
  );
  const getSumStatement = prepareLazily(() =>
    database
      .select({ spentMinor: sumIntegers(spentMinor), pendingCount: sumIntegers(pendingCount) })
      .from(categoryTotals)
      .where(
        and(
          eq(categoryId, placeholder('categoryId')),
          between(categoryTotals.month, placeholder('startMonth'), placeholder('endMonth')),
        ),
      )
      .prepare(),
  );
  const getPendingStatement = prepareLazily(() =>
    database
      .select({ pendingCount: CATEGORY_ENTRY_TOTALS.pendingCount })
      .from(categoryEntries)
      .where(
        and(
          eq(categoryEntries.categoryId, placeholder('categoryId')),
          between(categoryEntries.date, placeholder('startDate'), placeholder('endDate')),
          eq(categoryEntries.flow, 'spending'),
        ),
      )
      .prepare(),
  );
  let cache: { budgets: readonly Budget[]; homeCurrency: string; periods: BudgetPeriod[] } | undefined;

  /** The `pendingCount` of a monthly total counts each split, and a budget counts transactions. */
  function recountPending<Row extends Spending>(row: Row, range: SpendingRange): Row {
    if (row.pendingCount === 0) return row;
    const { monthStartDay } = ledger.getSettings();
    const { startDate } = getMonthRange(range.startMonth, monthStartDay);
    const { endDate } = getMonthRange(range.endMonth, monthStartDay);
    return { ...row, ...getPendingStatement().get({ categoryId: range.categoryId, startDate, endDate }) };
  }

  return {
    listPeriods() {
      const budgets = ledger.listRecords('budget');
      const { homeCurrency } = ledger.getSettings();
      if (cache?.budgets !== budgets || cache.homeCurrency !== homeCurrency) {
        cache = { budgets, homeCurrency, periods: buildPeriods(budgets, homeCurrency) };
      }
      return cache.periods;
    },
    listSpending: (month) =>
      getMonthStatement()
        .all({ month })
        .map((row) => recountPending(row, { categoryId: row.categoryId, startMonth: month, endMonth: month })),
    sumSpending: (range) =>
      recountPending(getSumStatement().get({ ...range }) ?? { spentMinor: 0, pendingCount: 0 }, range),
  };
}
