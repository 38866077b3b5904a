import { and, between, count, eq, gt, gte, isNull, ne, sql } from 'drizzle-orm';

import type { EqualPayment, ObservationQueries } from '../../domain/observations/queries';
import type { Database } from '../database/database';
import { categoryEntries, transactions } from '../database/schema/ledgerIndex';
import { prepareLazily } from '../database/statements';
import { CATEGORY_ENTRY_TOTALS } from './entryTotals';

const START_DATE = sql.placeholder('startDate');

export function createObservationQueries(database: Database): ObservationQueries {
  const getDailyStatement = prepareLazily(() =>
    database
      .select({ categoryId: categoryEntries.categoryId, spentMinor: CATEGORY_ENTRY_TOTALS.spentMinor })
      .from(transactions)
      .crossJoin(categoryEntries)
      .where(
        and(
          between(transactions.date, START_DATE, sql.placeholder('endDate')),
          isNull(transactions.billId),
          eq(categoryEntries.transactionId, transactions.id),
        ),
      )
      .groupBy(transactions.date, categoryEntries.categoryId)
      .prepare(),
  );
  const getSeriesStatement = prepareLazily(() => {
    const { id, date, createdBy, billId, isImported, payeeKey, currency, amountMinor, type } = transactions;
    const paymentsJson = sql<string>`json_group_array(json_object(
      'id', ${id}, 'date', ${date}, 'createdBy', ${createdBy}, 'billId', ${billId},
      'isImported', json(iif(${isImported}, 'true', 'false'))) order by ${date}, ${id})`;
    return database
      .select({ paymentsJson })
      .from(transactions)
      .where(and(gte(date, START_DATE), eq(type, 'expense'), ne(payeeKey, '')))
      .groupBy(amountMinor, currency, sql`+${payeeKey}`) // The unary plus keeps SQLite on the date index.
      .having(gt(count(), 1))
      .prepare();
  });

  return {
    listDailySpending: (range) => getDailyStatement().all({ ...range }),
    listEqualPayments: (startDate) =>
      getSeriesStatement()
        .all({ startDate })
        .map(({ paymentsJson }) => JSON.parse(paymentsJson) as EqualPayment[]),
  };
}
