import { memoizeByText } from '../collections';
import { createYielder } from '../scheduling';
import { type AmountToken, isBlankText, tokenizeAmount } from './amountText';
import { type DateReadings, hasDateReading, readDateText } from './dateText';
import { addDecimalEvidence, type DecimalEvidence } from './decimalMark';
import type { Direction, RawEntry, SkippedRow, SkipReason } from './types';
import { readDirection, readUnsettledStatus } from './vocabulary';

/** An entry that is a transaction under some date order and decimal mark. */
export interface TokenizedEntry {
  entry: RawEntry;
  dates: DateReadings;
  /** The amount, or the debit and the credit. Never empty. */
  terms: AmountToken[];
  fee?: AmountToken;
}

interface TokenizedStatement {
  entries: TokenizedEntry[];
  skippedRows: SkippedRow[];
  decimalEvidence: DecimalEvidence;
}

/** Returns no token for a blank `text`, and undefined for an unreadable one. */
function tokenizeField(text: string | undefined, direction?: Direction): AmountToken[] | undefined {
  if (!text || isBlankText(text)) return [];
  const token = tokenizeAmount(text);
  if (token && direction) token.direction = direction;
  return token && [token];
}

function tokenizeEntry(entry: RawEntry, dates: DateReadings, direction?: Direction): TokenizedEntry | SkipReason {
  const amounts = tokenizeField(entry.amount, direction);
  const debits = tokenizeField(entry.debit, 'outflow');
  const credits = tokenizeField(entry.credit, 'inflow');
  const fees = tokenizeField(entry.fee);
  const terms = amounts && debits && credits && amounts.concat(debits, credits);
  if (!hasDateReading(dates)) {
    if (!terms?.length) return 'notTransaction';
    return readUnsettledStatus(entry.date) ?? (/\d/.test(entry.date) ? 'invalidDate' : 'missingDate');
  }
  if (!terms || !fees) return 'invalidAmount';
  return terms.length > 0 ? { entry, dates, terms, fee: fees[0] } : 'missingAmount';
}

export function buildSkippedRow({ lineNumber, text }: RawEntry, reason: SkipReason): SkippedRow {
  return { lineNumber, text, reason };
}

export async function tokenizeEntries(rawEntries: readonly RawEntry[]): Promise<TokenizedStatement> {
  const statement: TokenizedStatement = { entries: [], skippedRows: [], decimalEvidence: { provenMarks: new Set() } };
  const getDates = memoizeByText(readDateText);
  const getDirection = memoizeByText(readDirection);
  const yieldIfDue = createYielder();
  for (const entry of rawEntries) {
    await yieldIfDue();
    const result = entry.skipReason ?? tokenizeEntry(entry, getDates(entry.date), getDirection(entry.direction ?? ''));
    if (typeof result === 'string') {
      statement.skippedRows.push(buildSkippedRow(entry, result));
      continue;
    }
    statement.entries.push(result);
    for (const token of [...result.terms, result.fee, tokenizeAmount(entry.balance ?? '')]) {
      if (token) addDecimalEvidence(statement.decimalEvidence, token.digits, entry.lineNumber);
    }
  }
  return statement;
}
