import { Decimal, MAX_MINOR_UNITS } from '../money/amounts';
import { getMinorDigits } from '../money/currencies';
import type { DecimalMark } from '../money/parseAmount';
import { createYielder } from '../scheduling';
import { addAmounts, readAmountText, readAmountToken, readCurrencyCode, tokenizeAmount } from './amountText';
import { findClosingBalance, hasSingleAccount } from './closingBalance';
import { resolveDateOrder } from './dateOrder';
import { isDateText, readDateText } from './dateText';
import { addDecimalEvidence, type DecimalEvidence, resolveDecimalMark } from './decimalMark';
import { resolveSignRules, type SignHint, type SignRules } from './signRules';
import { buildSkippedRow, type TokenizedEntry, tokenizeEntries } from './tokenizeEntries';
import type {
  ParsedStatement,
  RawEntry,
  StatementBalance,
  StatementOptions,
  StatementRow,
  StatementSplit,
} from './types';

interface RawStatement {
  entries: readonly RawEntry[];
  signHint: SignHint;
  closingBalance?: StatementBalance;
  /** Values outside the mapped fields, which may reveal the date order or the decimal mark. */
  contextValues?: readonly string[];
  /** The mark that the format prescribes. */
  decimalMark?: DecimalMark;
}

function computeAmount({ terms, fee }: TokenizedEntry, signRules: SignRules, decimalMark: DecimalMark): string {
  const amounts = terms.map(({ digits, isNegative, direction }) =>
    readAmountToken({ digits, isNegative: isNegative !== signRules[direction ?? 'unmarked'] }, decimalMark),
  );
  if (fee) amounts.push(readAmountToken({ digits: fee.digits, isNegative: true }, decimalMark));
  return amounts.reduce(addAmounts);
}

/** Returns undefined unless there are several splits and they sum to `total`. */
function readSplits(
  rawSplits: StatementSplit[],
  total: string,
  decimalMark: DecimalMark,
): StatementSplit[] | undefined {
  const splits = rawSplits.flatMap((split) => {
    const amount = readAmountText(split.amount, decimalMark);
    return amount ? [{ ...split, amount }] : [];
  });
  const sum = splits.reduce((subtotal, { amount }) => subtotal.plus(amount), new Decimal(0));
  return splits.length > 1 && sum.equals(total) ? splits : undefined;
}

function collapseWhitespace(text: string | undefined): string | undefined {
  return text?.replace(/[\s\u0000-\u001F]+/g, ' ').trim() || undefined;
}

function buildRow(
  { entry, terms }: TokenizedEntry,
  date: string,
  amount: string,
  decimalMark: DecimalMark,
): StatementRow {
  const note = collapseWhitespace(entry.note);
  const payer = amount.startsWith('-') ? undefined : collapseWhitespace(entry.payer);
  const payee = payer ?? collapseWhitespace(entry.payee) ?? note ?? '';
  return {
    lineNumber: entry.lineNumber,
    date,
    amount,
    payee,
    note: note === payee ? undefined : note,
    categoryName: collapseWhitespace(entry.categoryName),
    currency: terms[0]?.currency ?? readCurrencyCode(entry.currency),
    splits: entry.splits && readSplits(entry.splits, amount, decimalMark),
    accountName: collapseWhitespace(entry.accountName),
  };
}

function listContextMarks({ contextValues = [], decimalMark }: RawStatement): Set<DecimalMark> {
  const evidence: DecimalEvidence = { provenMarks: new Set(decimalMark ? [decimalMark] : []) };
  for (const token of contextValues.map(tokenizeAmount)) {
    if (token) addDecimalEvidence(evidence, token.digits, 0);
  }
  return evidence.provenMarks;
}

/** Settles the date order, the decimal mark and the signs for the whole file, then converts each entry. */
export async function interpretEntries(
  statement: RawStatement,
  options: StatementOptions,
): Promise<Omit<ParsedStatement, 'format'>> {
  const { entries, skippedRows, decimalEvidence } = await tokenizeEntries(statement.entries);
  const yieldIfDue = createYielder();
  const currency = readCurrencyCode(entries[0]?.entry.currency) ?? options.currency;
  for (const mark of listContextMarks(statement)) decimalEvidence.provenMarks.add(mark);
  const decimalMark = resolveDecimalMark(decimalEvidence, { ...options, currency });
  const contextDates = statement.contextValues?.filter(isDateText).map(readDateText) ?? [];
  const dateOrder = resolveDateOrder(entries, contextDates, { ...options, currency });
  await yieldIfDue();
  const signRules = resolveSignRules(entries, statement.signHint, options.answers);

  const maxAmount = MAX_MINOR_UNITS / 10 ** (currency ? getMinorDigits(currency) : 0);
  const rows: StatementRow[] = [];
  const balanceTexts: string[] = [];
  for (const tokenizedEntry of entries) {
    await yieldIfDue();
    const date = tokenizedEntry.dates[dateOrder.value];
    const amount = computeAmount(tokenizedEntry, signRules.value, decimalMark.value);
    if (date && Math.abs(Number(amount)) <= maxAmount) {
      rows.push(buildRow(tokenizedEntry, date, amount, decimalMark.value));
      balanceTexts.push(tokenizedEntry.entry.balance ?? '');
    } else {
      skippedRows.push(buildSkippedRow(tokenizedEntry.entry, date ? 'invalidAmount' : 'invalidDate'));
    }
  }

  const statedAmount = readAmountText(statement.closingBalance?.amount ?? '', decimalMark.value);
  const closingBalance = statedAmount
    ? { amount: statedAmount, date: readDateText(statement.closingBalance?.date ?? '')[dateOrder.value] }
    : findClosingBalance(rows, balanceTexts, decimalMark.value);
  return {
    rows,
    skippedRows: skippedRows.sort((left, right) => left.lineNumber - right.lineNumber),
    ambiguities: [dateOrder, decimalMark, signRules].flatMap(({ ambiguity }) => ambiguity ?? []),
    closingBalance: hasSingleAccount(rows) ? closingBalance : undefined,
  };
}
