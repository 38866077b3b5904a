import { and, between, desc, eq, inArray, isNotNull, max, type SQL, sql } from 'drizzle-orm';

import type { ReportQueries, SpendingGroup } from '../../domain/reports/queries';
import type { Database } from '../database/database';
import { accountTotals, categoryEntries, categoryTotals, transactions } from '../database/schema/ledgerIndex';
import { prepareLazily, sumIntegers } from '../database/statements';
import { CATEGORY_ENTRY_TOTALS } from './entryTotals';

const START_MONTH = sql.placeholder('startMonth');
const END_MONTH = sql.placeholder('endMonth');
const IS_IN_MONTHS = between(categoryTotals.month, START_MONTH, END_MONTH);
const START_DATE = sql.placeholder('startDate');
const END_DATE = sql.placeholder('endDate');
const IS_SPENDING = eq(categoryEntries.flow, 'spending');
const GROUP_TOTALS = { spentMinor: CATEGORY_ENTRY_TOTALS.spentMinor, pendingCount: CATEGORY_ENTRY_TOTALS.pendingCount };

interface GroupStatement {
  all(values: Record<string, unknown>): SpendingGroup[];
}

/** Reads the entries, because a category's stored `pendingCount` counts splits, not transactions. */
function prepareCategoryGroups(database: Database): GroupStatement {
  const { categoryId, date } = categoryEntries;
  const usedIds = database.select({ id: categoryTotals.categoryId }).from(categoryTotals).where(IS_IN_MONTHS);
  return database
    .select({ key: categoryId, ...GROUP_TOTALS })
    .from(categoryEntries)
    .where(and(inArray(categoryId, usedIds), between(date, START_DATE, END_DATE), IS_SPENDING))
    .groupBy(categoryId)
    .orderBy(desc(GROUP_TOTALS.spentMinor), categoryId)
    .prepare();
}

interface Grouping {
  key: SQL<string>;
  /** Defaults to `key`. */
  groupKey?: SQL;
  source?: SQL;
  condition?: SQL;
}

function prepareTransactionGroups(
  database: Database,
  { key, groupKey = key, source = sql`${transactions}`, condition }: Grouping,
): GroupStatement {
  const isOwnEntry = eq(categoryEntries.transactionId, transactions.id);
  // Beside max(), SQLite takes `key` from the row that holds the maximum: the latest spelling.
  return database
    .select({ key, ...GROUP_TOTALS, latestCreatedAt: max(transactions.createdAt) })
    .from(source)
    .crossJoin(categoryEntries)
    .where(and(between(transactions.date, START_DATE, END_DATE), condition, isOwnEntry, IS_SPENDING))
    .groupBy(groupKey)
    .orderBy(desc(GROUP_TOTALS.spentMinor), groupKey)
    .prepare();
}

export function createReportQueries(database: Database): ReportQueries {
  const groupStatementGetters = {
    category: prepareLazily(() => prepareCategoryGroups(database)),
    payee: prepareLazily(() =>
      // The unary plus keeps SQLite from scanning the whole payee index in place of the date range.
      prepareTransactionGroups(database, { key: sql`${transactions.payee}`, groupKey: sql`+${transactions.payeeKey}` }),
    ),
    tag: prepareLazily(() =>
      prepareTransactionGroups(database, {
        key: sql`tag.value`,
        source: sql`${transactions} cross join json_each(${transactions.tags}) tag`,
        condition: isNotNull(transactions.tags),
      }),
    ),
    member: prepareLazily(() =>
      prepareTransactionGroups(database, { key: sql`coalesce(${transactions.createdBy}, '')` }),
    ),
  };
  const getMonthStatement = prepareLazily(() => {
    const { month, spentMinor, incomeMinor } = categoryTotals;
    return database
      .select({ month, spentMinor: sumIntegers(spentMinor), incomeMinor: sumIntegers(incomeMinor) })
      .from(categoryTotals)
      .where(IS_IN_MONTHS)
      .groupBy(month)
      .orderBy(month)
      .prepare();
  });
  const getAccountStatement = prepareLazily(() =>
    database
      .select()
      .from(accountTotals)
      .where(between(accountTotals.month, START_MONTH, END_MONTH))
      .prepare(),
  );

  return {
    listMonthTotals: (months) => getMonthStatement().all({ ...months }),
    listAccountChanges: (months) => getAccountStatement().all({ ...months }),
    listSpendingGroups(dimension, { range, ...months }) {
      const groups = groupStatementGetters[dimension]().all({ ...months, ...range });
      return groups.filter(({ spentMinor, pendingCount }) => spentMinor !== 0 || pendingCount > 0);
    },
  };
}
