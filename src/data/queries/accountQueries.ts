import { and, between, desc, eq, gte, isNull, lt, sql } from 'drizzle-orm';

import type { AccountQueries } from '../../domain/accounts/queries';
import { sumItems } from '../../domain/collections';
import { getMonthOfDate, getMonthRange } from '../../domain/dates/months';
import type { Ledger } from '../../domain/ledger/ledger';
import type { Database } from '../database/database';
import { accountEntries, accountTotals, transactions } from '../database/schema/ledgerIndex';
import { prepareLazily, sumIntegers } from '../database/statements';

const { placeholder } = sql;

export function createAccountQueries(database: Database, ledger: Ledger): AccountQueries {
  const getSumStatement = prepareLazily(() => {
    const earlierMonths = database
      .select({
        amountMinor: sumIntegers(accountTotals.amountMinor),
        pendingCount: sumIntegers(accountTotals.pendingCount),
      })
      .from(accountTotals)
      .where(and(eq(accountTotals.accountId, placeholder('accountId')), lt(accountTotals.month, placeholder('month'))));
    const { accountId, amountMinor, date } = accountEntries;
    const lastMonth = database
      .select({ amountMinor: sumIntegers(amountMinor), pendingCount: sumIntegers(isNull(amountMinor)) })
      .from(accountEntries)
      .where(
        and(eq(accountId, placeholder('accountId')), between(date, placeholder('startDate'), placeholder('endDate'))),
      );
    return earlierMonths.unionAll(lastMonth).prepare();
  });
  const getIdStatement = prepareLazily(() =>
    database.selectDistinct({ accountId: accountTotals.accountId }).from(accountTotals).prepare(),
  );

  return {
    sumEntries(accountId, endDate) {
      const { monthStartDay } = ledger.getSettings();
      const month = getMonthOfDate(endDate, monthStartDay);
      const rows = getSumStatement().all({
        accountId,
        month,
        startDate: getMonthRange(month, monthStartDay).startDate,
        endDate,
      });
      return {
        amountMinor: sumItems(rows, (row) => row.amountMinor),
        pendingCount: sumItems(rows, (row) => row.pendingCount),
      };
    },
    listEntries(accountId, startDate) {
      const { transactionId, date, amountMinor } = accountEntries;
      return database
        .select({ transactionId, date, amountMinor })
        .from(accountEntries)
        .innerJoin(transactions, eq(transactions.id, transactionId))
        .where(and(eq(accountEntries.accountId, accountId), gte(date, startDate)))
        .orderBy(desc(date), desc(transactions.createdAt), desc(transactionId))
        .all();
    },
    listUsedAccountIds: () =>
      getIdStatement()
        .all()
        .map(({ accountId }) => accountId),
  };
}
