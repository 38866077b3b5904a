import { countMatches, findMaxBy } from '../../collections';
import { readCurrencyCode } from '../amountText';
import { hasDateReading, readDateText } from '../dateText';
import type { Ambiguity, ColumnMapping, ColumnRole, Resolution, StatementOptions, TableRow } from '../types';
import { readDirection, readUnsettledStatus } from '../vocabulary';
import { type ColumnProfile, findNamedColumn } from './columnProfiles';
import { isExcludedFromRole, scoreHeader } from './headerVocabulary';
import { detectMoneyColumns, type MoneyDetection } from './moneyColumns';

const MIN_DIRECTION_SHARE = 0.6;

function findDateColumn(columns: ColumnProfile[], rowCount: number): ColumnProfile | undefined {
  const readableColumns = columns.filter(
    ({ kind, label, values }) =>
      (kind === 'date' || scoreHeader(label, 'date') > 0) &&
      countMatches(values, (value) => hasDateReading(readDateText(value))) * 2 >= rowCount,
  );
  // A bank code such as 11-02-27 is also a valid date, but it has no century and never varies.
  const getPlausibility = ({ values }: ColumnProfile): number =>
    Number(values.some((value) => /\d{4}/.test(value) || value !== values[0]));
  return (
    findNamedColumn(readableColumns, 'date') ??
    findMaxBy(readableColumns, getPlausibility) ??
    findNamedColumn(columns, 'date')
  );
}

function findDirectionColumn(columns: ColumnProfile[], sampleRows: TableRow[]): ColumnProfile | undefined {
  function countDirections({ index, label }: ColumnProfile): number {
    const values = sampleRows.map(({ cells }) => cells[index] ?? '').filter(Boolean);
    const directionCount = countMatches(values, readDirection);
    if (scoreHeader(label, 'direction') > 0) return directionCount;
    const minShare = scoreHeader(label, 'payee') > 0 || scoreHeader(label, 'category') > 0 ? 1 : MIN_DIRECTION_SHARE;
    return directionCount >= minShare * values.length ? directionCount : 0;
  }
  const candidates = columns.filter(
    ({ kind, label }) =>
      (kind === 'text' && !isExcludedFromRole(label, 'direction')) || scoreHeader(label, 'direction') > 0,
  );
  const column = findMaxBy(candidates, countDirections);
  return column && countDirections(column) > 0 ? column : undefined;
}

/** Of several currency columns, the amount's is the nearest one, preferably on its right. */
function findCurrencyColumn(columns: ColumnProfile[], amountIndex: number): ColumnProfile | undefined {
  const candidates = columns.filter(
    ({ label, values }) => !isExcludedFromRole(label, 'currency') && values.every(readCurrencyCode),
  );
  return (
    findMaxBy(candidates, ({ index }) => -Math.abs(index - amountIndex - 0.5)) ?? findNamedColumn(columns, 'currency')
  );
}

function findStatusColumn(columns: ColumnProfile[]): ColumnProfile | undefined {
  const hasStatusValues = ({ label, values }: ColumnProfile): boolean => {
    const distinctValues = [...new Set(values)];
    const isFreeText = scoreHeader(label, 'payee') > 0 || scoreHeader(label, 'note') > 0;
    return !isFreeText && distinctValues.length <= 4 && distinctValues.some(readUnsettledStatus);
  };
  return findNamedColumn(columns, 'status') ?? columns.find(hasStatusValues);
}

/** Rules out a column of IBANs, and one that repeats the name of the account or its owner. */
function hasCounterpartyNames({ values }: ColumnProfile): boolean {
  const isConstant = values.length > 2 && new Set(values).size === 1;
  return !isConstant && !values.every((value) => /^[a-z]{2}\d{2}[a-z\d ]{11,}$/i.test(value));
}

/** Returns the columns that may name the counterparty, fullest first. */
function listNameColumns(columns: ColumnProfile[]): ColumnProfile[] {
  return columns.filter(hasCounterpartyNames).sort((left, right) => right.values.length - left.values.length);
}

/** Returns the column with the most varied wording. */
function findDescriptiveColumn(columns: ColumnProfile[]): ColumnProfile | undefined {
  return findMaxBy(columns, ({ values }) => {
    const words = [...new Set(values)].flatMap((value) => value.split(' ', 8));
    return words.filter((word) => !/\d.*\d/.test(word)).join('').length;
  });
}

function buildColumnAmbiguity({ columns, rivals }: MoneyDetection, sampleRows: TableRow[]): Ambiguity | undefined {
  if (!rivals?.[0]) return undefined;
  const { index } = rivals[0];
  const example = sampleRows.find(({ cells }) => cells[index]);
  return {
    code: columns.amount ? 'amountColumn' : 'debitColumn',
    choices: rivals.map((column) => column.index),
    lineNumber: example?.lineNumber ?? 1,
    value: example?.cells[index] ?? '',
  };
}

/** Gives each column at most one role. Roles with the strongest evidence are assigned first. */
export function detectMapping(
  columns: ColumnProfile[],
  sampleRows: TableRow[],
  options: StatementOptions,
): Resolution<ColumnMapping> {
  const mapping: ColumnMapping = {};
  let freeColumns = columns;
  function assignRole(role: ColumnRole, column: ColumnProfile | undefined): void {
    if (!column || role in mapping) return;
    mapping[role] = column.index;
    freeColumns = freeColumns.filter((freeColumn) => freeColumn !== column);
  }
  const listTextColumns = (): ColumnProfile[] => freeColumns.filter(({ kind }) => kind === 'text');

  assignRole('date', findDateColumn(freeColumns, sampleRows.length));
  const money = detectMoneyColumns(freeColumns, options);
  for (const role of ['amount', 'debit', 'credit', 'fee', 'balance'] as const) assignRole(role, money.columns[role]);
  if (money.columns.amount) assignRole('direction', findDirectionColumn(freeColumns, sampleRows));
  assignRole('currency', findCurrencyColumn(listTextColumns(), mapping.amount ?? mapping.debit ?? 0));
  assignRole('status', findStatusColumn(listTextColumns()));
  assignRole('account', findNamedColumn(listTextColumns(), 'account'));
  assignRole('category', findNamedColumn(listTextColumns(), 'category'));
  assignRole('payee', findNamedColumn(listNameColumns(listTextColumns()), 'payee'));
  assignRole('payer', findNamedColumn(listNameColumns(listTextColumns()), 'payer'));
  assignRole('note', findNamedColumn(listTextColumns(), 'note'));
  // Columns that are blank or numeric in this file may be filled in the next one that the mapping is remembered for.
  for (const role of ['payee', 'category', 'status'] as const) assignRole(role, findNamedColumn(freeColumns, role));
  if (mapping.note === undefined) assignRole('payee', findDescriptiveColumn(listTextColumns()));
  assignRole('note', findNamedColumn(freeColumns, 'note'));
  return { value: mapping, ambiguity: buildColumnAmbiguity(money, sampleRows) };
}
