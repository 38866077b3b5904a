import { countMatches } from '../../collections';
import type { StatementOptions } from '../types';
import { type ColumnProfile, findNamedColumn } from './columnProfiles';
import { isExcludedFromRole, scoreHeader } from './headerVocabulary';
import { findReconciledColumns, type MoneyColumns } from './reconciliation';

export interface MoneyDetection {
  columns: MoneyColumns;
  /** Set when several columns could be the amount, or the debit of an unlabelled pair. The first was used. */
  rivals?: ColumnProfile[];
}

const MAX_CANDIDATE_COUNT = 8;

function hasNegatives({ numbers }: ColumnProfile): boolean {
  return numbers.some((number) => number < 0);
}

function hasMoneyFormat({ values }: ColumnProfile): boolean {
  return values.some((value) => /[.,]\d|^[-+($£€¥]/.test(value));
}

function isIdentifierLike({ values, numbers }: ColumnProfile): boolean {
  if (!values.every((value) => /^\d+$/.test(value))) return false;
  const isSequence =
    numbers.length > 2 && numbers.slice(1).every((number, index) => Math.abs(number - (numbers[index] ?? 0)) === 1);
  return isSequence || values.some((value) => /^0\d|^\d{11}/.test(value));
}

function removeDuplicateColumns(columns: ColumnProfile[]): ColumnProfile[] {
  const keys = columns.map(({ numbers }) => numbers.join());
  return columns.filter((_, index) => keys.indexOf(keys[index] ?? '') === index);
}

/** Drops columns that are zero or blank much more often than the fullest one. */
function selectFullestColumns(columns: ColumnProfile[]): ColumnProfile[] {
  const counts = columns.map(({ numbers }) => countMatches(numbers, Boolean));
  return columns.filter((_, index) => (counts[index] ?? 0) >= 0.75 * Math.max(...counts));
}

function areComplementary(left: ColumnProfile, right: ColumnProfile): boolean {
  const exclusiveCount = countMatches(
    left.numbers,
    (number, index) => Boolean(number) !== Boolean(right.numbers[index]),
  );
  return exclusiveCount >= 0.8 * left.numbers.length;
}

function chooseAmount(candidates: ColumnProfile[], answer: number | undefined): MoneyDetection {
  const answeredColumn = candidates.find(({ index }) => index === answer);
  if (answeredColumn) return { columns: { amount: answeredColumn } };
  return { columns: { amount: candidates[0] }, rivals: candidates.length > 1 ? candidates : undefined };
}

function chooseDebit([left, right]: [ColumnProfile, ColumnProfile], answer: number | undefined): MoneyDetection {
  const isSigned = hasNegatives(left) !== hasNegatives(right);
  const isReversed = isSigned ? hasNegatives(right) : answer === right.index;
  const isSettled = isSigned || answer === left.index || answer === right.index;
  return {
    columns: isReversed ? { debit: right, credit: left } : { debit: left, credit: right },
    rivals: isSettled ? undefined : [left, right],
  };
}

function listNamedAmounts(columns: ColumnProfile[], currency: string | undefined): ColumnProfile[] {
  const namedColumns = selectFullestColumns(columns.filter(({ label }) => scoreHeader(label, 'amount') > 0));
  const scores = namedColumns.map(
    ({ label }) =>
      scoreHeader(label, 'amount') +
      Number(
        label
          .toUpperCase()
          .split(' ')
          .includes(currency ?? ''),
      ),
  );
  return removeDuplicateColumns(namedColumns.filter((_, index) => scores[index] === Math.max(...scores)));
}

function detectByHeader(columns: ColumnProfile[], { answers, currency }: StatementOptions): MoneyDetection | undefined {
  const numberColumns = columns.filter(({ kind }) => kind === 'number');
  const optionalColumns = [...numberColumns, ...columns.filter(({ kind }) => kind === 'empty')];
  const [debit, credit, fee, balance] = (['debit', 'credit', 'fee', 'balance'] as const).map((role) =>
    findNamedColumn(optionalColumns, role),
  );
  const amounts = listNamedAmounts(
    numberColumns.filter((column) => column !== debit && column !== credit),
    currency,
  );
  const hasSidedValues = debit?.kind === 'number' || credit?.kind === 'number';
  const pairs = debit && credit && hasSidedValues ? [{ debit, credit }] : [];

  const candidates = [...pairs, ...amounts.map((amount) => ({ amount }))].flatMap((base) => [{ ...base, fee }, base]);
  const reconciledColumns = findReconciledColumns(candidates, balance ? [balance] : []);
  if (reconciledColumns) return { columns: reconciledColumns };
  if (pairs.length > 0) return { columns: { debit, credit, balance } };
  if (amounts.length > 0) {
    const detection = chooseAmount(amounts, answers?.amountColumn);
    const includesFee = /^net|total/.test(detection.columns.amount?.label ?? '');
    return { ...detection, columns: { ...detection.columns, fee: includesFee ? undefined : fee, balance } };
  }

  const namedSide = debit ?? credit;
  if (!namedSide || !hasSidedValues) {
    // Mapping an unreadable amount column reports its rows, where another column would be imported in its place.
    const amount = findNamedColumn(
      columns.filter(({ kind, values }) => kind === 'text' && values.every((value) => /\d/.test(value))),
      'amount',
    );
    return amount && { columns: { amount } };
  }
  const otherSide = numberColumns.find((column) => hasMoneyFormat(column) && areComplementary(namedSide, column));
  return { columns: { debit: debit ?? otherSide, credit: credit ?? otherSide, balance } };
}

function detectByContent(columns: ColumnProfile[], { answers }: StatementOptions): MoneyDetection {
  const numberColumns = columns.filter((column) => column.numbers.some(Boolean) && !isIdentifierLike(column));
  const eligibleColumns = numberColumns
    .filter(({ label }) => !isExcludedFromRole(label, 'amount'))
    .slice(0, MAX_CANDIDATE_COUNT);
  const pairs = eligibleColumns.flatMap((left, index): [ColumnProfile, ColumnProfile][] => {
    const right = eligibleColumns[index + 1];
    return right && areComplementary(left, right) ? [[left, right]] : [];
  });
  const candidates = [
    ...pairs.flatMap(([left, right]) => [
      { debit: left, credit: right },
      { debit: right, credit: left },
    ]),
    ...eligibleColumns.map((amount) => ({ amount })),
  ];
  // Opening and closing balance columns can explain each other by chance, so signed columns are tried first.
  const signedCandidates = pairs.length > 0 ? [] : eligibleColumns.filter(hasNegatives).map((amount) => ({ amount }));
  const reconciledColumns = findReconciledColumns(
    [...signedCandidates, ...candidates],
    numberColumns.slice(-MAX_CANDIDATE_COUNT).reverse(),
  );
  if (reconciledColumns) return { columns: reconciledColumns };
  if (pairs[0]) return chooseDebit(pairs[0], answers?.debitColumn);

  const formattedColumns = eligibleColumns.filter(hasMoneyFormat);
  const amounts = removeDuplicateColumns(
    selectFullestColumns(formattedColumns.length > 0 ? formattedColumns : eligibleColumns),
  );
  const [firstAmount, ...otherAmounts] = amounts;
  const isOnlySignedColumn = firstAmount && hasNegatives(firstAmount) && !otherAmounts.some(hasNegatives);
  if (isOnlySignedColumn) return { columns: { amount: firstAmount } };
  amounts.sort((left, right) => Number(hasNegatives(right)) - Number(hasNegatives(left)));
  return chooseAmount(amounts, answers?.amountColumn);
}

/** Finds the columns that hold money: by header where one is recognised, otherwise by their values. */
export function detectMoneyColumns(columns: ColumnProfile[], options: StatementOptions): MoneyDetection {
  return detectByHeader(columns, options) ?? detectByContent(columns, options);
}
