import { and, between, countDistinct, eq, isNull, sql } from 'drizzle-orm';

import { getMonthOfDate, getMonthRange } from '../../../domain/dates/months';
import type { Database } from '../../database/database';
import { accountEntries, accountTotals, categoryEntries, categoryTotals } from '../../database/schema/ledgerIndex';
import { sumIntegers } from '../../database/statements';
import { CATEGORY_ENTRY_TOTALS } from '../../queries/entryTotals';

const ID = sql.placeholder('id');
const MONTH = sql.placeholder('month');
const START_DATE = sql.placeholder('startDate');
const END_DATE = sql.placeholder('endDate');

interface Statement {
  run(values: Record<string, unknown>): unknown;
}

/** Keeps one totals table. A stale total is summed again from its entries, never adjusted, so it cannot drift. */
export interface MonthTotals {
  markStale(id: string, date: string): void;
  recomputeStaleTotals(monthStartDay: number): void;
}

function createMonthTotals(deleteTotal: Statement, insertTotal: Statement): MonthTotals {
  const staleDatesById = new Map<string, Set<string>>();
  return {
    markStale(id, date) {
      staleDatesById.set(id, (staleDatesById.get(id) ?? new Set<string>()).add(date));
    },
    recomputeStaleTotals(monthStartDay) {
      for (const [id, dates] of staleDatesById) {
        for (const month of new Set([...dates].map((date) => getMonthOfDate(date, monthStartDay)))) {
          deleteTotal.run({ id, month });
          insertTotal.run({ id, month, ...getMonthRange(month, monthStartDay) });
        }
      }
      staleDatesById.clear();
    },
  };
}

export function createCategoryTotals(database: Database): MonthTotals {
  const { categoryId, date, flow, homeMinor, transactionId } = categoryEntries;
  const total = database
    .select({
      categoryId,
      month: sql<string>`${MONTH}`.as('month'),
      ...CATEGORY_ENTRY_TOTALS,
      pendingCount: countDistinct(sql`iif(${homeMinor} is null and ${flow} = 'spending', ${transactionId}, null)`).as(
        'pending_count',
      ),
    })
    .from(categoryEntries)
    .where(and(eq(categoryId, ID), between(date, START_DATE, END_DATE)))
    .groupBy(categoryId);
  return createMonthTotals(
    database
      .delete(categoryTotals)
      .where(and(eq(categoryTotals.categoryId, ID), eq(categoryTotals.month, MONTH)))
      .prepare(),
    database.insert(categoryTotals).select(total).prepare(),
  );
}

export function createAccountTotals(database: Database): MonthTotals {
  const { accountId, amountMinor, date } = accountEntries;
  const total = database
    .select({
      accountId,
      month: sql<string>`${MONTH}`.as('month'),
      amountMinor: sumIntegers(amountMinor).as('amount_minor'),
      pendingCount: sumIntegers(isNull(amountMinor)).as('pending_count'),
    })
    .from(accountEntries)
    .where(and(eq(accountId, ID), between(date, START_DATE, END_DATE)))
    .groupBy(accountId);
  return createMonthTotals(
    database
      .delete(accountTotals)
      .where(and(eq(accountTotals.accountId, ID), eq(accountTotals.month, MONTH)))
      .prepare(),
    database.insert(accountTotals).select(total).prepare(),
  );
}
