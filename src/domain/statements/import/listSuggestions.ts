import { getAccountCurrencies } from '../../accounts/getAccountCurrencies';
import { groupItems, memoizeByText } from '../../collections';
import { addDays, DAY_IN_MS } from '../../dates/calendar';
import { getMonthRange } from '../../dates/months';
import { createYielder } from '../../scheduling';
import type { Services } from '../../services';
import { normalizeText } from '../../text';
import { getTransactionType } from '../../transactions/effects';
import type { LedgerEntry } from '../services';
import type { ImportRow, ImportRows } from './buildImportRows';
import { listAccountLinks } from './importLinks';

/** A bank may book a payment after a long weekend. */
const MAX_DAY_DISTANCE = 4;
/** Keeps the search linear in a file of identical rows. */
const MAX_CANDIDATES_PER_DAY = 10;
const MIN_WORD_LENGTH = 3;

type SuggestionServices = Pick<Services, 'ledger' | 'statements'>;

/** `match`: `entry` is the row itself. `transfer`: `entry` is the row's other side, in another account. */
export type SuggestionKind = 'match' | 'transfer';

export interface Suggestion {
  /** The same for the same pair in a later preview. */
  key: string;
  kind: SuggestionKind;
  row: ImportRow;
  entry: LedgerEntry;
}

/** The lowest rank is the likeliest. */
type Candidate = Omit<Suggestion, 'key'> & { rank: number };

function toEntry({ transaction, accountMinor }: ImportRow): LedgerEntry {
  const { id, accountId, date, payee, splits } = transaction;
  const type = getTransactionType(transaction);
  return { transactionId: id, accountId, date, amountMinor: accountMinor ?? 0, payee, type, isPlain: !splits };
}

function hasCommonWord(left: string, right: string): boolean {
  const text = normalizeText(right);
  return normalizeText(left)
    .split(' ')
    .some((word) => word.length >= MIN_WORD_LENGTH && text.includes(word));
}

/** A match beats a transfer, then a similar payee beats a nearer date. */
function rankCandidate({ kind, row, entry }: Omit<Suggestion, 'key'>, dayDistance: number): number {
  return (kind === 'match' ? 0 : 100) + (hasCommonWord(entry.payee, row.transaction.payee) ? 0 : 10) + dayDistance;
}

/** Includes the file's own rows, since a file with several accounts holds both sides of a transfer. */
async function listNearbyEntries(
  { statements }: SuggestionServices,
  rows: readonly ImportRow[],
): Promise<LedgerEntry[]> {
  const dates = [...new Set(rows.map(({ transaction }) => transaction.date))];
  const boundaryDates = dates.flatMap((date) => [addDays(date, -MAX_DAY_DISTANCE), addDays(date, MAX_DAY_DISTANCE)]);
  const magnitudes = new Set(rows.map(({ accountMinor }) => Math.abs(accountMinor ?? 0)));
  const hasSeveralAccounts = rows.some(({ transaction }) => transaction.accountId !== rows[0]?.transaction.accountId);
  const entryLists = hasSeveralAccounts ? [rows.map(toEntry)] : [];
  const yieldIfDue = createYielder();
  for (const month of new Set(boundaryDates.map((date) => date.slice(0, 7)))) {
    const entries = statements.listEntries(getMonthRange(month, 1));
    entryLists.push(entries.filter(({ amountMinor }) => magnitudes.has(Math.abs(amountMinor))));
    await yieldIfDue();
  }
  return entryLists.flat();
}

/** Uses each row and each transaction at most once. */
function selectLikeliest(candidates: Candidate[]): Suggestion[] {
  const usedIds = new Set<string>();
  const suggestions: Suggestion[] = [];
  for (const { kind, row, entry } of candidates.sort((left, right) => left.rank - right.rank)) {
    const ids = [row.transaction.id, entry.transactionId];
    if (ids.some((id) => usedIds.has(id))) continue;
    for (const id of ids) usedIds.add(id);
    suggestions.push({ key: [kind, ...ids].join('/'), kind, row, entry });
  }
  return suggestions;
}

/** Pairs rows with entries of the same amount, a few days apart at most. The likeliest pairs come first. */
export async function listSuggestions(
  services: SuggestionServices,
  { newRows, importedLinks }: ImportRows,
  importIds: ReadonlyMap<string, string>,
): Promise<Suggestion[]> {
  const currenciesById = getAccountCurrencies(services.ledger);
  const getDayNumber = memoizeByText((date) => Date.parse(date) / DAY_IN_MS);
  const entriesByAmount = groupItems(await listNearbyEntries(services, newRows), ({ amountMinor }) =>
    String(amountMinor),
  );
  const getEntriesByDay = memoizeByText((amount) =>
    groupItems(entriesByAmount.get(amount) ?? [], ({ date }) => getDayNumber(date)),
  );

  /** An entry from another statement of this account matches only on its own day, as a differently worded copy. */
  function isMatch({ transaction }: ImportRow, entry: LedgerEntry): boolean {
    if (entry.accountId !== transaction.accountId || entry.type === 'adjustment') return false;
    const links = listAccountLinks(importIds.get(entry.transactionId), entry.accountId);
    if (links.length > 0) return entry.date === transaction.date && !links.some((link) => importedLinks.has(link));
    return services.ledger.findRecord('transaction', entry.transactionId) !== undefined;
  }

  function isTransfer({ transaction }: ImportRow, entry: LedgerEntry): boolean {
    return (
      entry.accountId !== transaction.accountId &&
      (entry.type === 'expense' || entry.type === 'income') &&
      entry.isPlain &&
      !transaction.splits &&
      [entry, transaction].every(({ accountId }) => currenciesById.get(accountId) === transaction.currency)
    );
  }

  const candidates: Candidate[] = [];
  function addCandidates(kind: SuggestionKind, row: ImportRow, amountMinor: number): void {
    if (!entriesByAmount.has(String(amountMinor))) return;
    const entriesByDay = getEntriesByDay(String(amountMinor));
    const dayNumber = getDayNumber(row.transaction.date);
    const isCandidate = kind === 'match' ? isMatch : isTransfer;
    for (let offset = -MAX_DAY_DISTANCE; offset <= MAX_DAY_DISTANCE; offset++) {
      for (const entry of entriesByDay.get(dayNumber + offset)?.slice(-MAX_CANDIDATES_PER_DAY) ?? []) {
        if (!isCandidate(row, entry)) continue;
        candidates.push({ kind, row, entry, rank: rankCandidate({ kind, row, entry }, Math.abs(offset)) });
      }
    }
  }

  const yieldIfDue = createYielder();
  for (const row of newRows) {
    if (!row.accountMinor) continue;
    addCandidates('match', row, row.accountMinor);
    addCandidates('transfer', row, -row.accountMinor);
    await yieldIfDue();
  }
  return selectLikeliest(candidates);
}
