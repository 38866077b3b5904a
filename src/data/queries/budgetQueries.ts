import { and, between, eq, sql } from 'drizzle-orm';

import { type BudgetPeriod, buildPeriods } from '../../domain/budgets/periods';
import type { BudgetQueries } from '../../domain/budgets/services';
import type { Ledger } from '../../domain/ledger/ledger';
import type { Budget } from '../../domain/records/schemas';
import type { Database } from '../database/database';
import { categoryTotals } from '../database/schema/ledgerIndex';
import { prepareLazily, sumIntegers } from '../database/statements';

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
  let cache: { budgets: readonly Budget[]; homeCurrency: string; periods: BudgetPeriod[] } | undefined;

  return {
    listPeriods() {
      const budgets = ledger.listRecords('budget');
      const { homeCurrency } = ledger.getSettings();
      if (cache?.budgets !== budgets || cache.homeCurrency !== homeCurrency) {
        cache = { budgets, homeCurrency, periods: buildPeriods(budgets, homeCurrency) };
      }
      return cache.periods;
    },
    listSpending: (month) => getMonthStatement().all({ month }),
    sumSpending: (range) => getSumStatement().get({ ...range }) ?? { spentMinor: 0, pendingCount: 0 },
  };
}
