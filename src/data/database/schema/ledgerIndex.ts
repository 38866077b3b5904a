// The index: a projection of the head commit that can always be rebuilt. Amounts are integer minor units.
import { isNotNull, sql } from 'drizzle-orm';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { RecordKind } from '../../../domain/records/schemas';
import type { Flow, TransactionType } from '../../../domain/transactions/effects';

/** One row. */
export const indexState = sqliteTable('index_state', {
  id: integer('id').primaryKey(),
  commitId: text('commit_id'),
  /** JSON of the `LedgerContext` under which the transaction rows were computed. */
  context: text('context').notNull(),
});

/** Every file on a record's path. The row with no `problem` is the record; any other is a skipped file. */
export const recordFiles = sqliteTable(
  'record_files',
  {
    path: text('path').primaryKey(),
    kind: text('kind').$type<RecordKind>().notNull(),
    recordId: text('record_id'),
    /** Of several files with one id, the lowest rank and then the first path is the record. */
    rank: integer('rank').notNull(),
    /** JSON of a `FileProblem`. */
    problem: text('problem'),
    content: text('content'),
  },
  (table) => [
    index('record_files_by_id').on(table.kind, table.recordId),
    index('record_files_with_problem').on(table.path).where(isNotNull(table.problem)),
  ],
);

export const transactions = sqliteTable(
  'transactions',
  {
    id: text('id').primaryKey(),
    date: text('date').notNull(),
    createdAt: text('created_at').notNull(),
    type: text('type').$type<TransactionType>().notNull(),
    payee: text('payee').notNull(),
    /** The normalized payee. */
    payeeKey: text('payee_key').notNull(),
    /** The normalized payee and notes. */
    searchText: text('search_text').notNull(),
    accountId: text('account_id').notNull(),
    categoryId: text('category_id'),
    amountMinor: integer('amount_minor').notNull(),
    currency: text('currency').notNull(),
    /** Null while the rate is pending. */
    homeMinor: integer('home_minor'),
    transferAccountId: text('transfer_account_id'),
    splitCount: integer('split_count').notNull(),
    /** JSON array, or null without tags. */
    tags: text('tags'),
    billId: text('bill_id'),
    isImported: integer('is_imported').notNull(),
    createdBy: text('created_by'),
    /** 1 if a conversion is missing, provisional or in an earlier home currency. */
    needsRate: integer('needs_rate').notNull(),
  },
  (table) => [
    index('transactions_by_date').on(table.date, table.createdAt, table.id),
    index('transactions_by_search_text').on(table.searchText, table.date, table.createdAt, table.id),
    index('transactions_by_payee').on(table.payeeKey, table.date),
    index('transactions_by_bill').on(table.billId, table.date).where(isNotNull(table.billId)),
    index('transactions_with_tags').on(table.date, table.tags).where(isNotNull(table.tags)),
    index('transactions_needing_rate')
      .on(table.date)
      .where(sql`${table.needsRate} = 1`),
  ],
);

/** The distinct values of `transactions.search_text`: far fewer rows to scan for a substring. */
export const searchTexts = sqliteTable('search_texts', {
  searchText: text('search_text').primaryKey(),
  payeeKey: text('payee_key').notNull(),
});

/** What a transaction adds to spending or income: a row for each split, and none for a transfer or an adjustment. */
export const categoryEntries = sqliteTable(
  'category_entries',
  {
    transactionId: text('transaction_id').notNull(),
    date: text('date').notNull(),
    /** `NO_CATEGORY_ID` if uncategorized. */
    categoryId: text('category_id').notNull(),
    flow: text('flow').$type<Flow>().notNull(),
    /** Signed like the transaction's amount, and null while the rate is pending. */
    homeMinor: integer('home_minor'),
  },
  (table) => [
    index('category_entries_by_transaction').on(table.transactionId),
    index('category_entries_by_category').on(table.categoryId, table.date, table.flow, table.homeMinor),
  ],
);

/** What a transaction adds to an account's balance, in that account's currency. A transfer has two rows. */
export const accountEntries = sqliteTable(
  'account_entries',
  {
    transactionId: text('transaction_id').notNull(),
    date: text('date').notNull(),
    accountId: text('account_id').notNull(),
    /** Null while the rate is pending. */
    amountMinor: integer('amount_minor'),
  },
  (table) => [
    index('account_entries_by_transaction').on(table.transactionId),
    index('account_entries_by_account').on(table.accountId, table.date, table.amountMinor),
  ],
);

/** `category_entries` summed by ledger month. `spentMinor` is positive for spending. */
export const categoryTotals = sqliteTable(
  'category_totals',
  {
    categoryId: text('category_id').notNull(),
    month: text('month').notNull(),
    spentMinor: integer('spent_minor').notNull(),
    incomeMinor: integer('income_minor').notNull(),
    /** Transactions whose spending awaits a rate. */
    pendingCount: integer('pending_count').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.categoryId, table.month] }),
    index('category_totals_by_month').on(table.month),
    index('category_totals_for_rollover').on(table.categoryId, table.month, table.spentMinor, table.pendingCount),
  ],
);

/** `account_entries` summed by ledger month. */
export const accountTotals = sqliteTable(
  'account_totals',
  {
    accountId: text('account_id').notNull(),
    month: text('month').notNull(),
    amountMinor: integer('amount_minor').notNull(),
    pendingCount: integer('pending_count').notNull(),
  },
  (table) => [primaryKey({ columns: [table.accountId, table.month] })],
);
