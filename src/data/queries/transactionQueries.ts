import { and, count, desc, eq, isNotNull, max, min, ne, type SQL, sql } from 'drizzle-orm';

import { normalizeText } from '../../domain/text';
import type { TransactionListItem, TransactionQueries } from '../../domain/transactions/queries';
import type { Database } from '../database/database';
import { categoryEntries, searchTexts, transactions } from '../database/schema/ledgerIndex';
import { CATEGORY_ENTRY_TOTALS } from './entryTotals';
import {
  buildEntryCondition,
  buildTransactionCondition,
  type FilterValues,
  getFilterValues,
  prepareByFilter,
} from './transactionFilter';

/** With no search text, payees are suggested from this many of the latest transactions. */
const RECENT_TRANSACTION_COUNT = 200;
const NEWEST_FIRST = [desc(transactions.date), desc(transactions.createdAt), desc(transactions.id)];
const IS_AFTER_CURSOR = sql`(${transactions.date}, ${transactions.createdAt}, ${transactions.id})
  < (${sql.placeholder('date')}, ${sql.placeholder('createdAt')}, ${sql.placeholder('id')})`;

type ListRow = [
  id: string,
  date: string,
  createdAt: string,
  type: TransactionListItem['type'],
  payee: string,
  accountId: string,
  transferAccountId: string | null,
  categoryId: string | null,
  splitCount: number,
  amountMinor: number,
  currency: string,
  homeMinor: number | null,
  matchedHomeMinor: number | null,
];

/** Several times faster than drizzle's generic row mapping, which would dominate the query. */
function toListItem(row: ListRow): TransactionListItem {
  return {
    id: row[0],
    date: row[1],
    createdAt: row[2],
    type: row[3],
    payee: row[4],
    accountId: row[5],
    transferAccountId: row[6],
    categoryId: row[7],
    splitCount: row[8],
    amountMinor: row[9],
    currency: row[10],
    homeMinor: row[11],
    matchedHomeMinor: row[12],
  };
}

/** Returns a subquery over the current transaction's entries that match the filter, if it has entry conditions. */
function selectMatchedEntries(selection: SQL, values: FilterValues): SQL | undefined {
  const condition = buildEntryCondition(values);
  return (
    condition &&
    sql`(select ${selection} from ${categoryEntries} where transaction_id = ${transactions}.id and ${condition})`
  );
}

function buildListCondition(values: FilterValues): SQL | undefined {
  const matchedEntries = selectMatchedEntries(sql`1`, values);
  return and(buildTransactionCondition(values), matchedEntries && sql`exists ${matchedEntries}`);
}

export function createTransactionQueries(database: Database): TransactionQueries {
  const getListStatement = prepareByFilter((values: FilterValues & { id?: string }) =>
    database
      .select({
        id: transactions.id,
        date: transactions.date,
        createdAt: transactions.createdAt,
        type: transactions.type,
        payee: transactions.payee,
        accountId: transactions.accountId,
        transferAccountId: transactions.transferAccountId,
        categoryId: transactions.categoryId,
        splitCount: transactions.splitCount,
        amountMinor: transactions.amountMinor,
        currency: transactions.currency,
        homeMinor: transactions.homeMinor,
        matchedHomeMinor: selectMatchedEntries(sql`sum(home_minor)`, values) ?? transactions.homeMinor,
      })
      .from(transactions)
      .where(and(buildListCondition(values), values.id === undefined ? undefined : IS_AFTER_CURSOR))
      .orderBy(...NEWEST_FIRST)
      .limit(sql.placeholder('limit'))
      .prepare(),
  );
  const getCountStatement = prepareByFilter((values) =>
    database.select({ rowCount: count() }).from(transactions).where(buildListCondition(values)).prepare(),
  );
  const getTotalsStatement = prepareByFilter((values) =>
    database
      .select(CATEGORY_ENTRY_TOTALS)
      .from(transactions)
      .crossJoin(categoryEntries) // A cross join makes SQLite narrow the transactions first.
      .where(
        and(
          eq(categoryEntries.transactionId, transactions.id),
          buildTransactionCondition(values),
          buildEntryCondition(values),
        ),
      )
      .prepare(),
  );

  return {
    listTransactions({ filter, limit, after }) {
      const cursor = after && { date: after.date, createdAt: after.createdAt, id: after.id };
      const values = { ...getFilterValues(filter), ...cursor, limit };
      return (getListStatement(values).values(values) as ListRow[]).map(toListItem);
    },
    countTransactions(filter) {
      const values = getFilterValues(filter);
      return getCountStatement(values).get(values)?.rowCount ?? 0;
    },
    getTotals(filter) {
      const values = getFilterValues(filter);
      return getTotalsStatement(values).get(values) ?? { spentMinor: 0, incomeMinor: 0, pendingCount: 0 };
    },
    findDateRange() {
      // Apart, each is one index look-up. In one query they would scan the table.
      const [startDate, endDate] = [min, max].map(
        (aggregate) =>
          database
            .select({ date: aggregate(transactions.date) })
            .from(transactions)
            .get()?.date,
      );
      return startDate && endDate ? { startDate, endDate } : undefined;
    },
    listPayees(search, limit) {
      const { date, payee, payeeKey } = transactions;
      const latestRowOfEachMatch = sql`
        select (select rowid from ${transactions} where payee_key = matches.payee_key order by date desc limit 1)
        from (select distinct payee_key from ${searchTexts} where instr(payee_key, ${normalizeText(search)})) matches`;
      const latestRows = sql`select rowid from ${transactions} order by date desc limit ${RECENT_TRANSACTION_COUNT}`;
      const isCandidate = sql`rowid in (${search.trim() ? latestRowOfEachMatch : latestRows})`;
      // Beside max(), SQLite takes a plain column from the row that holds the maximum.
      return database
        .select({ payee, latestDate: max(date) })
        .from(transactions)
        .where(and(isCandidate, ne(payeeKey, '')))
        .groupBy(payeeKey)
        .orderBy(desc(max(date)))
        .limit(limit)
        .all()
        .map((row) => row.payee);
    },
    listTags() {
      const tag = sql<string>`tag.value`;
      return database
        .select({ tag })
        .from(sql`${transactions}, json_each(${transactions.tags}) tag`)
        .where(isNotNull(transactions.tags))
        .groupBy(tag)
        .orderBy(desc(count()), tag)
        .all()
        .map((row) => row.tag);
    },
  };
}
