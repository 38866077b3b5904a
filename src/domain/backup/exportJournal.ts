import { memoizeByText } from '../collections';
import { allocateMinorUnits, toMinorUnits } from '../money/amounts';
import type { Account, Transaction } from '../records/schemas';
import type { ProgressListener } from '../scheduling';
import type { TransactionEffects } from '../transactions/effects';
import { type DisplayNames, type ExportServices, exportTransactions, type TextFormat } from './exportTransactions';
import { escapeAccountName, formatJournalEntry, type Posting } from './journalSyntax';

const OPENING_ACCOUNT = 'equity:opening balances';
const ADJUSTMENT_ACCOUNT = 'equity:adjustments';
const PENDING_ACCOUNT = 'equity:awaiting a rate';
const PREAMBLE = `; Exported from Counterfoil. For the balances that the app shows, run:
;   hledger -f FILE balance --end tomorrow ^assets ^liabilities
decimal-mark .
`;

/** Accounts that share a name also get their id, so that their balances stay apart. */
function getJournalAccount(id: string, accountsById: ReadonlyMap<string, Account>, names: DisplayNames): string {
  const getName = (accountId: string): string => escapeAccountName(names.getAccountName(accountId));
  const type = accountsById.get(id)?.type;
  const name = getName(id);
  const isUnique = type && [...accountsById.keys()].every((otherId) => otherId === id || getName(otherId) !== name);
  return `${type === 'card' ? 'liabilities' : 'assets'}:${type ?? 'unknown'}:${isUnique ? name : `${name} ${id}`}`;
}

function listCategoryPostings(transaction: Transaction, effects: TransactionEffects, names: DisplayNames): Posting[] {
  const { currency, kind, splits = [] } = transaction;
  const amountMinor = -effects.amountMinor;
  if (kind === 'adjustment') return [{ account: ADJUSTMENT_ACCOUNT, amountMinor, currency }];
  const weights = splits.map(({ amount }) => amount);
  const shares = splits.length > 0 ? allocateMinorUnits(amountMinor, weights) : [];
  return effects.categoryEntries.map(({ categoryId, flow }, index) => ({
    account: `${flow === 'income' ? 'income' : 'expenses'}:${escapeAccountName(names.getCategoryLabel(categoryId).name)}`,
    amountMinor: shares[index] ?? amountMinor,
    currency,
    note: splits[index]?.note,
  }));
}

/** Shares every transaction as an hledger journal whose account balances are the app's. */
export function exportJournal(
  services: ExportServices,
  names: DisplayNames,
  onProgress?: ProgressListener,
): Promise<void> {
  const { ledger, today, transactions } = services;
  const { homeCurrency } = ledger.getSettings();
  const accountsById = new Map(ledger.listRecords('account').map((account) => [account.id, account]));
  const getAccount = memoizeByText((id) => getJournalAccount(id, accountsById, names));
  const [firstDate = ''] = [today.getState().date, transactions.findDateRange()?.startDate].sort();

  function formatOpeningBalance({ id, currency, openingBalance }: Account): string {
    const amountMinor = toMinorUnits(openingBalance, currency);
    const postings = [
      { account: getAccount(id), amountMinor, currency },
      { account: OPENING_ACCOUNT, amountMinor: -amountMinor, currency },
    ];
    return formatJournalEntry({ date: firstDate, description: 'Opening balance', postings });
  }

  /** An entry that the app's balance leaves out goes to equity: one before the opening date, or with no rate yet. */
  function listAccountPostings({ currency, date }: Transaction, effects: TransactionEffects): Posting[] {
    return effects.accountEntries.map(({ accountId, amountMinor }, index) => {
      const sign = index === 0 ? 1 : -1;
      if (amountMinor === null) return { account: PENDING_ACCOUNT, amountMinor: effects.amountMinor * sign, currency };
      const account = accountsById.get(accountId);
      return {
        account: date < (account?.openingDate ?? '') ? OPENING_ACCOUNT : getAccount(accountId),
        amountMinor,
        currency: account?.currency ?? homeCurrency,
      };
    });
  }

  const format: TextFormat = {
    extension: 'journal',
    mimeType: 'text/plain',
    header: PREAMBLE + [...accountsById.values()].map(formatOpeningBalance).join(''),
    formatTransaction(transaction, effects) {
      const { date, note, payee, tags } = transaction;
      const postings = [
        ...listCategoryPostings(transaction, effects, names),
        ...listAccountPostings(transaction, effects),
      ];
      return formatJournalEntry({ date, description: payee, note, tags, postings });
    },
  };
  return exportTransactions(services, { format, filter: {} }, onProgress);
}
