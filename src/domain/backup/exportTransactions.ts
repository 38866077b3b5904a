import { getAccountCurrencies } from '../accounts/getAccountCurrencies';
import { listTransactionIds } from '../transactions/listTransactionIds';
import { splitIntoChunks } from '../collections';
import type { Transaction } from '../records/schemas';
import { createYielder, type ProgressListener } from '../scheduling';
import type { Services } from '../services';
import { computeEffects, type LedgerContext, type TransactionEffects } from '../transactions/effects';
import type { TransactionFilter } from '../transactions/queries';
import { assertNoConflicts, getExportName } from './exportBackup';
import { shareExport } from './shareExport';

const WRITE_CHUNK_SIZE = 100;

export type ExportServices = Pick<Services, 'documents' | 'fileSystem' | 'ledger' | 'today' | 'transactions'>;

/** The names that the user sees, which are translated for default, missing and absent records. */
export interface DisplayNames {
  getAccountName(id: string): string;
  getCategoryLabel(id: string | null | undefined): { name: string };
}

export interface TextFormat {
  extension: string;
  mimeType: string;
  header: string;
  formatTransaction(transaction: Transaction, effects: TransactionEffects): string;
}

/** Streams the transactions that match `filter` into a text file, and shares it. */
export async function exportTransactions(
  services: ExportServices,
  { format, filter }: { format: TextFormat; filter: TransactionFilter },
  onProgress?: ProgressListener,
): Promise<void> {
  const { fileSystem, ledger } = services;
  assertNoConflicts(services);
  const context: LedgerContext = {
    settings: ledger.getSettings(),
    accountCurrencies: getAccountCurrencies(ledger),
  };

  function formatRecord(id: string): string {
    const transaction = ledger.findRecord('transaction', id);
    return transaction ? format.formatTransaction(transaction, computeEffects(transaction, context)) : '';
  }

  async function writeFile(path: string): Promise<void> {
    const encoder = new TextEncoder();
    const ids = (await listTransactionIds(services, filter)).reverse();
    let completedCount = 0;
    const yieldIfDue = createYielder(() => onProgress?.({ completedCount, totalCount: ids.length }));
    await fileSystem.appendFile(path, encoder.encode(format.header));
    for (const chunk of splitIntoChunks(ids, WRITE_CHUNK_SIZE)) {
      await fileSystem.appendFile(path, encoder.encode(chunk.map(formatRecord).join('')));
      completedCount += chunk.length;
      await yieldIfDue();
    }
  }

  await shareExport(services, {
    name: getExportName(services, format.extension),
    mimeType: format.mimeType,
    writeFile,
  });
}
