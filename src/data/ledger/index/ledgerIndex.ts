import { inArray } from 'drizzle-orm';

import { splitIntoChunks } from '../../../domain/collections';
import { SETTINGS_ID } from '../../../domain/records/paths';
import { createYielder } from '../../../domain/scheduling';
import type { LedgerContext } from '../../../domain/transactions/effects';
import type { Database } from '../../database/database';
import { accountEntries, accountTotals, categoryTotals, transactions } from '../../database/schema/ledgerIndex';
import { prepareLazily } from '../../database/statements';
import { createIndexStateStore, type IndexStateStore } from './indexState';
import { createRecordFileRows, type RecordFileChange } from './recordFileRows';
import { createRecordReader, type RecordReader } from './recordReader';
import { createTransactionRows } from './transactionRows';

/** Records per SQL transaction: few enough that one does not hold up the UI thread. */
export const INDEX_CHUNK_SIZE = 100;

/** Every write is idempotent, so an interrupted update is completed by running it again. */
export interface LedgerIndex extends IndexStateStore, RecordReader {
  applyFileChanges(changes: readonly RecordFileChange[]): void;
  /** Adopts the indexed settings and account currencies, and recomputes the transactions that a change affects. */
  refreshContext(): Promise<void>;
}

function listChangedAccountIds(oldContext: LedgerContext, newContext: LedgerContext): string[] {
  const accountIds = new Set([...oldContext.accountCurrencies.keys(), ...newContext.accountCurrencies.keys()]);
  return [...accountIds].filter((id) => oldContext.accountCurrencies.get(id) !== newContext.accountCurrencies.get(id));
}

export function createLedgerIndex(database: Database): LedgerIndex {
  const stateStore = createIndexStateStore(database);
  const reader = createRecordReader(database);
  const getFileRows = prepareLazily(() => createRecordFileRows(database));
  const getTransactionRows = prepareLazily(() => createTransactionRows(database));

  async function recomputeTransactions(rows: { id: string }[], context: LedgerContext): Promise<void> {
    const yieldIfDue = createYielder();
    for (const chunk of splitIntoChunks(rows, INDEX_CHUNK_SIZE)) {
      const transactionsById = new Map(chunk.map(({ id }) => [id, reader.findRecord('transaction', id)]));
      database.transaction(() => getTransactionRows().replaceRows(transactionsById, context));
      await yieldIfDue();
    }
  }

  async function recomputeAllTransactions(context: LedgerContext): Promise<void> {
    database.delete(categoryTotals).run();
    database.delete(accountTotals).run();
    const rows = database.select({ id: transactions.id }).from(transactions).orderBy(transactions.date).all();
    await recomputeTransactions(rows, context);
  }

  async function recomputeAccountTransactions(accountIds: string[], context: LedgerContext): Promise<void> {
    const rows = database
      .select({ id: accountEntries.transactionId })
      .from(accountEntries)
      .where(inArray(accountEntries.accountId, accountIds))
      .all();
    await recomputeTransactions(rows, context);
  }

  return {
    ...stateStore,
    ...reader,
    applyFileChanges(changes) {
      database.transaction(() => {
        getTransactionRows().replaceRows(getFileRows().applyChanges(changes), stateStore.getState().context);
      });
      if (changes.some(({ kind }) => kind !== 'transaction')) reader.clearCache();
    },
    async refreshContext() {
      const oldContext = stateStore.getState().context;
      const context: LedgerContext = {
        // While ledger.json is broken or missing, its last valid content stays in force.
        settings: reader.findRecord('settings', SETTINGS_ID) ?? oldContext.settings,
        accountCurrencies: new Map(reader.listRecords('account').map(({ id, currency }) => [id, currency])),
      };
      const areAllTransactionsAffected =
        context.settings?.homeCurrency !== oldContext.settings?.homeCurrency ||
        context.settings?.monthStartDay !== oldContext.settings?.monthStartDay;
      if (areAllTransactionsAffected) await recomputeAllTransactions(context);
      else await recomputeAccountTransactions(listChangedAccountIds(oldContext, context), context);
      stateStore.updateState({ context });
    },
  };
}
