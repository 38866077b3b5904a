import { and, eq, notExists, sql } from 'drizzle-orm';

import type { Transaction } from '../../../domain/records/schemas';
import { normalizeText } from '../../../domain/text';
import { computeEffects, type LedgerContext, type TransactionEffects } from '../../../domain/transactions/effects';
import type { Database } from '../../database/database';
import { accountEntries, categoryEntries, searchTexts, transactions } from '../../database/schema/ledgerIndex';
import { getPlaceholders } from '../../database/statements';
import { createAccountTotals, createCategoryTotals } from './monthTotals';

const ID = sql.placeholder('id');
const SEARCH_TEXT = sql.placeholder('searchText');

export interface TransactionRows {
  /** Replaces every row derived from the given transactions; undefined deletes them. Call it in a transaction. */
  replaceRows(transactionsById: ReadonlyMap<string, Transaction | undefined>, context: LedgerContext): void;
}

function needsRate(transaction: Transaction, effects: TransactionEffects, { settings }: LedgerContext): boolean {
  return (
    effects.homeMinor === null ||
    effects.accountEntries.some(({ amountMinor }) => amountMinor === null) ||
    transaction.isRateProvisional === true ||
    (transaction.homeCurrency !== undefined && transaction.homeCurrency !== settings?.homeCurrency)
  );
}

function buildRow(
  transaction: Transaction,
  effects: TransactionEffects,
  context: LedgerContext,
): typeof transactions.$inferSelect {
  const { id, date, createdAt, payee, accountId, currency, note, splits = [], tags } = transaction;
  const payeeKey = normalizeText(payee);
  const notes = [note, ...splits.map((split) => split.note)].flatMap((text) => (text ? [normalizeText(text)] : []));
  return {
    id,
    date,
    createdAt,
    type: effects.type,
    payee,
    payeeKey,
    searchText: [payeeKey, ...notes].join('\n'),
    accountId,
    categoryId: (splits[0] ?? transaction).categoryId ?? null,
    amountMinor: effects.amountMinor,
    currency,
    homeMinor: effects.homeMinor,
    transferAccountId: transaction.transfer?.accountId ?? null,
    splitCount: splits.length,
    tags: tags?.length ? JSON.stringify([...new Set(tags)]) : null,
    billId: transaction.bill?.id ?? null,
    isImported: Number(transaction.source === 'import' || transaction.importId !== undefined),
    createdBy: transaction.createdBy ?? null,
    needsRate: Number(needsRate(transaction, effects, context)),
  };
}

export function createTransactionRows(database: Database): TransactionRows {
  const categoryTotals = createCategoryTotals(database);
  const accountTotals = createAccountTotals(database);

  const insertRow = database.insert(transactions).values(getPlaceholders(transactions)).prepare();
  const insertSearchText = database
    .insert(searchTexts)
    .values(getPlaceholders(searchTexts))
    .onConflictDoNothing()
    .prepare();
  const insertCategoryEntry = database.insert(categoryEntries).values(getPlaceholders(categoryEntries)).prepare();
  const insertAccountEntry = database.insert(accountEntries).values(getPlaceholders(accountEntries)).prepare();

  const deleteRow = database
    .delete(transactions)
    .where(eq(transactions.id, ID))
    .returning({ searchText: transactions.searchText })
    .prepare();
  const searchTextUses = database.select().from(transactions).where(eq(transactions.searchText, SEARCH_TEXT));
  const deleteUnusedSearchText = database
    .delete(searchTexts)
    .where(and(eq(searchTexts.searchText, SEARCH_TEXT), notExists(searchTextUses)))
    .prepare();
  const deleteCategoryEntries = database
    .delete(categoryEntries)
    .where(eq(categoryEntries.transactionId, ID))
    .returning()
    .prepare();
  const deleteAccountEntries = database
    .delete(accountEntries)
    .where(eq(accountEntries.transactionId, ID))
    .returning()
    .prepare();

  function deleteRows(id: string): void {
    const [row] = deleteRow.all({ id });
    if (!row) return;
    deleteUnusedSearchText.run(row);
    for (const { categoryId, date } of deleteCategoryEntries.all({ id })) categoryTotals.markStale(categoryId, date);
    for (const { accountId, date } of deleteAccountEntries.all({ id })) accountTotals.markStale(accountId, date);
  }

  function insertRows(transaction: Transaction, context: LedgerContext): void {
    const { id: transactionId, date } = transaction;
    const effects = computeEffects(transaction, context);
    const row = buildRow(transaction, effects, context);
    insertRow.run(row);
    insertSearchText.run(row);
    for (const entry of effects.categoryEntries) {
      insertCategoryEntry.run({ transactionId, date, ...entry });
      categoryTotals.markStale(entry.categoryId, date);
    }
    for (const entry of effects.accountEntries) {
      insertAccountEntry.run({ transactionId, date, ...entry });
      accountTotals.markStale(entry.accountId, date);
    }
  }

  return {
    replaceRows(transactionsById, context) {
      for (const [id, transaction] of transactionsById) {
        deleteRows(id);
        if (transaction) insertRows(transaction, context);
      }
      const monthStartDay = context.settings?.monthStartDay ?? 1;
      categoryTotals.recomputeStaleTotals(monthStartDay);
      accountTotals.recomputeStaleTotals(monthStartDay);
    },
  };
}
