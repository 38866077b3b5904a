import { splitIntoChunks, sumItems, memoizeByText } from '../../collections';
import { getRecord } from '../../ledger/changes';
import { allocateMinorUnits, fromMinorUnits, MAX_MINOR_UNITS, toMinorUnits } from '../../money/amounts';
import { getConversionContext } from '../../rates/convertTransaction';
import { type Account, MAX_SPLIT_COUNT, type Split, type Transaction } from '../../records/schemas';
import { createYielder, type ProgressListener } from '../../scheduling';
import type { Services } from '../../services';
import { buildTransaction } from '../../transactions/editTransactions';
import { suggestFields } from '../../transactions/suggestFields';
import { MAX_NOTE_LENGTH, MAX_PAYEE_LENGTH } from '../../transactions/transactionForm';
import type { SkipReason, StatementRow } from '../types';
import type { FileCategories } from './importCategories';
import { buildImportLink, listImportLinks } from './importLinks';
import type { StatementSection } from './readStatement';
import { createRowIdGenerator } from './rowIds';

const LINK_CHUNK_SIZE = 1_000;

export type RowServices = Pick<
  Services,
  'clock' | 'cryptography' | 'ledger' | 'preferences' | 'rates' | 'transactions'
>;

/** A row that the ledger does not hold yet. */
export interface ImportRow {
  transaction: Transaction;
  link: string;
  /** In the account's currency, or null while the rate is pending. */
  accountMinor: number | null;
}

export interface OmittedRow {
  lineNumber: number;
  text: string;
  reason: SkipReason | 'alreadyImported' | 'excludedAccount' | 'zeroAmount';
}

export interface ImportRows {
  newRows: ImportRow[];
  omittedRows: OmittedRow[];
  /** The links of the file's rows that the ledger already holds. */
  importedLinks: Set<string>;
}

interface RowRequest {
  sections: readonly StatementSection[];
  categories: FileCategories;
  /** The result of `listImportIds`. */
  importIds: ReadonlyMap<string, string>;
}

function buildSplits(
  { splits }: StatementRow,
  amountMinor: number,
  currency: string,
  categories: FileCategories,
): Split[] | undefined {
  if (!splits || splits.length > MAX_SPLIT_COUNT) return undefined;
  const weights = splits.map(({ amount }) => amount);
  return allocateMinorUnits(amountMinor, weights).map((share, index) => ({
    categoryId: categories.findCategoryId(splits[index]?.categoryName),
    amount: fromMinorUnits(share, currency),
    note: splits[index]?.note?.slice(0, MAX_NOTE_LENGTH),
  }));
}

async function collectLinks(importIds: Iterable<string>): Promise<Set<string>> {
  const links = new Set<string>();
  const yieldIfDue = createYielder();
  for (const chunk of splitIntoChunks([...importIds], LINK_CHUNK_SIZE)) {
    for (const link of chunk.flatMap(listImportLinks)) links.add(link);
    await yieldIfDue();
  }
  return links;
}

/** Turns each row into a transaction, or gives the reason why it is left out. */
export async function buildImportRows(
  services: RowServices,
  { sections, categories, importIds }: RowRequest,
  onProgress?: ProgressListener,
): Promise<ImportRows> {
  const { cryptography, ledger } = services;
  const context = getConversionContext(services);
  const ledgerLinks = await collectLinks(importIds.values());
  const getRowId = createRowIdGenerator(cryptography);
  const result: ImportRows = { newRows: [], omittedRows: [], importedLinks: new Set() };

  function createHistoryLookup(type: 'expense' | 'income'): (payee: string) => string | undefined {
    return memoizeByText(
      (payee) => suggestFields(services, { payee, type, currency: context.homeCurrency }).categoryId || undefined,
    );
  }
  const findExpenseCategoryId = createHistoryLookup('expense');
  const findIncomeCategoryId = createHistoryLookup('income');

  async function addRow(row: StatementRow, account: Account): Promise<OmittedRow['reason'] | undefined> {
    const currency = row.currency ?? account.currency;
    const amountMinor = toMinorUnits(row.amount, currency);
    if (amountMinor === 0) return 'zeroAmount';
    if (Math.abs(amountMinor) > MAX_MINOR_UNITS) return 'invalidAmount';

    const payee = row.payee.slice(0, MAX_PAYEE_LENGTH);
    const identity = { accountId: account.id, date: row.date, amount: fromMinorUnits(amountMinor, currency), payee };
    const id = await getRowId(identity);
    const link = buildImportLink(account.id, id);
    if (ledgerLinks.has(link) || importIds.has(id)) {
      result.importedLinks.add(link);
      return 'alreadyImported';
    }

    const splits = buildSplits(row, amountMinor, currency, categories);
    const findUsualCategoryId = amountMinor < 0 ? findExpenseCategoryId : findIncomeCategoryId;
    const categoryId = splits ? undefined : (categories.findCategoryId(row.categoryName) ?? findUsualCategoryId(payee));
    const note = row.note?.slice(0, MAX_NOTE_LENGTH);
    const transaction = buildTransaction(
      services,
      { id, currency, categoryId, splits, note, importId: link, source: 'import', ...identity },
      context,
    );
    const { accountAmount } = transaction;
    const convertedMinor = accountAmount ? toMinorUnits(accountAmount, account.currency) : null;
    result.newRows.push({
      transaction,
      link,
      accountMinor: currency === account.currency ? amountMinor : convertedMinor,
    });
    return undefined;
  }

  const totalCount = sumItems(sections, ({ rows }) => rows.length);
  const yieldIfDue = createYielder(() =>
    onProgress?.({ completedCount: result.newRows.length + result.omittedRows.length, totalCount }),
  );
  for (const { accountId, rows } of sections) {
    const account = accountId && getRecord(ledger, 'account', accountId);
    for (const row of rows) {
      const reason = account ? await addRow(row, account) : 'excludedAccount';
      if (reason) {
        const text = [row.date, row.payee, row.amount].filter(Boolean).join(' · ');
        result.omittedRows.push({ lineNumber: row.lineNumber, text, reason });
      }
      await yieldIfDue();
    }
  }
  return result;
}
