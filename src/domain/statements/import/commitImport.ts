import { getRecord, putRecord } from '../../ledger/changes';
import type { ChangeSet, LedgerCommit } from '../../ledger/ledger';
import { fromMinorUnits, getAbsoluteAmount, negateAmount, toMinorUnits } from '../../money/amounts';
import { clearConversion, convertTransaction, getConversionContext } from '../../rates/convertTransaction';
import type { Account, Category, Transaction } from '../../records/schemas';
import { createYielder, type ProgressListener } from '../../scheduling';
import type { Services } from '../../services';
import { addImportLink } from './importLinks';
import type { Suggestion } from './listSuggestions';
import { type ImportPreview, previewImport, type PreviewServices } from './previewImport';
import { type AccountSummary, listAcceptedSuggestions, listAddedRows, summarizeImport } from './summarizeImport';

type ImportServices = PreviewServices & Pick<Services, 'accounts' | 'today'>;

export interface ImportDecisions {
  /** The keys of the suggestions that the user confirmed. */
  acceptedKeys: ReadonlySet<string>;
  /** The accounts whose balance today stays as it is. */
  keptBalanceAccountIds: ReadonlySet<string>;
}

export const NO_DECISIONS: ImportDecisions = { acceptedKeys: new Set(), keptBalanceAccountIds: new Set() };

/** Returns `target`, which is the other side of `row`, as a transfer from the account that paid. */
function convertToTransfer(services: ImportServices, target: Transaction, row: Transaction): Transaction {
  const amount = getAbsoluteAmount(row.amount);
  const [payer, recipient] = row.amount === amount ? [target, row] : [row, target];
  const transfer: Transaction = {
    ...target,
    kind: 'transfer',
    amount: negateAmount(amount),
    currency: row.currency,
    accountId: payer.accountId,
    accountAmount: undefined,
    transfer: { accountId: recipient.accountId, amount, currency: row.currency },
    categoryId: undefined,
    rateSource: undefined,
  };
  return convertTransaction(clearConversion(transfer), getConversionContext(services));
}

/** An accepted row adds no transaction: its link goes onto the other one, so that a later import recognises it. */
async function listTransactions(
  services: ImportServices,
  preview: ImportPreview,
  suggestions: Suggestion[],
): Promise<Transaction[]> {
  const yieldIfDue = createYielder();
  const updatedAt = services.clock.getNow().toISOString();
  const transactionsById = new Map(preview.newRows.map(({ transaction }) => [transaction.id, transaction]));
  for (const { kind, row, entry } of suggestions) {
    const id = entry.transactionId;
    const target = transactionsById.get(id) ?? getRecord(services.ledger, 'transaction', id);
    const merged = kind === 'transfer' ? convertToTransfer(services, target, row.transaction) : target;
    transactionsById.set(id, { ...merged, importId: addImportLink(target.importId, row.link), updatedAt });
    transactionsById.delete(row.transaction.id);
    await yieldIfDue();
  }
  return [...transactionsById.values()];
}

function listUsedCategories(categories: Category[], transactions: Transaction[]): Category[] {
  const usedIds = new Set(
    transactions.flatMap(({ categoryId, splits }) => splits?.map((split) => split.categoryId) ?? categoryId),
  );
  return categories.filter(({ id }) => usedIds.has(id));
}

function offsetOpeningBalance({ account, balanceChangeMinor }: AccountSummary): Account {
  const openingMinor = toMinorUnits(account.openingBalance, account.currency) - balanceChangeMinor;
  return { ...account, openingBalance: fromMinorUnits(openingMinor, account.currency) };
}

async function planImport(
  services: ImportServices,
  preview: ImportPreview,
  decisions: ImportDecisions,
): Promise<ChangeSet> {
  const { acceptedKeys, keptBalanceAccountIds } = decisions;
  const addedRows = listAddedRows(preview, acceptedKeys);
  const transactions = await listTransactions(services, preview, listAcceptedSuggestions(preview, acceptedKeys));
  const keptBalanceRows = addedRows.filter(({ transaction }) => keptBalanceAccountIds.has(transaction.accountId));
  return {
    message: `Import ${addedRows.length} transaction${addedRows.length === 1 ? '' : 's'} from ${preview.request.fileName}`,
    records: [
      ...summarizeImport(services, keptBalanceRows).map((summary) =>
        putRecord('account', offsetOpeningBalance(summary)),
      ),
      ...listUsedCategories(preview.unknownCategories, transactions).map((category) => putRecord('category', category)),
      ...transactions.map((transaction) => putRecord('transaction', transaction)),
    ],
  };
}

/** Makes one commit. If the ledger changed since `preview`, as after a sync, the rows are compared with it again. */
export function commitImport(
  services: ImportServices,
  { preview, decisions }: { preview: ImportPreview; decisions: ImportDecisions },
  onProgress?: ProgressListener,
): Promise<LedgerCommit | undefined> {
  const { ledger } = services;
  return ledger.commitChanges(async () => {
    const isCurrent = ledger.getState().revision === preview.revision;
    return planImport(services, isCurrent ? preview : await previewImport(services, preview.request), decisions);
  }, onProgress);
}
