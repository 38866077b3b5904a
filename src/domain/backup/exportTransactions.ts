import { splitIntoChunks } from '../collections';
import type { Transaction } from '../records/schemas';
import { createYielder, type ProgressListener } from '../scheduling';
import type { Services } from '../services';
import { computeEffects, type LedgerContext, type TransactionEffects } from '../transactions/effects';
import type { TransactionFilter, TransactionListItem } from '../transactions/queries';
import { assertNoConflicts, getExportName } from './exportBackup';
import { shareExport } from './shareExport';

const PAGE_SIZE = 100;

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

async function listIdsOldestFirst({ transactions }: ExportServices, filter: TransactionFilter): Promise<string[]> {
  const ids: string[] = [];
  const yieldIfDue = createYielder();
  let page: TransactionListItem[] = [];
  do {
    page = transactions.listTransactions({ filter, limit: PAGE_SIZE, after: page.at(-1) });
    ids.push(...page.map(({ id }) => id));
    await yieldIfDue();
  } while (page.length === PAGE_SIZE);
  return ids.reverse();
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
    accountCurrencies: new Map(ledger.listRecords('account').map(({ id, currency }) => [id, currency])),
  };

  function formatRecord(id: string): string {
    const transaction = ledger.findRecord('transaction', id);
    return transaction ? format.formatTransaction(transaction, computeEffects(transaction, context)) : '';
  }

  async function writeFile(path: string): Promise<void> {
    const encoder = new TextEncoder();
    const ids = await listIdsOldestFirst(services, filter);
    let completedCount = 0;
    const yieldIfDue = createYielder(() => onProgress?.({ completedCount, totalCount: ids.length }));
    await fileSystem.appendFile(path, encoder.encode(format.header));
    for (const chunk of splitIntoChunks(ids, PAGE_SIZE)) {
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
