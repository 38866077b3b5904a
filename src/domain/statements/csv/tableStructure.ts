import { countMatches, findMaxBy, findMode } from '../../collections';
import { AppError } from '../../errors';
import { tokenizeAmount } from '../amountText';
import { hasDateReading, isDateText, readDateText } from '../dateText';
import { MAX_TITLE_ROW_COUNT } from '../limits';
import { COLUMN_ROLES, type ColumnRole, type TableRow } from '../types';
import { normalizeHeader, scoreHeader } from './headerVocabulary';

export interface TableStructure {
  titleRows: TableRow[];
  /** Empty when the file has no header. */
  headers: string[];
  bodyRows: TableRow[];
  /** Dated rows from both ends of the body, in file order. Columns are detected from these. */
  sampleRows: TableRow[];
  /** The usual number of cells in a sample row. */
  rowWidth: number;
}

const SAMPLE_END_SIZE = 100;

export function isTransactionLike(cells: readonly string[]): boolean {
  const dateIndex = cells.findIndex(isDateText);
  return dateIndex >= 0 && cells.some((cell, index) => index !== dateIndex && tokenizeAmount(cell));
}

function hasOnlyLabels(cells: readonly string[]): boolean {
  return !cells.some((cell) => tokenizeAmount(cell)) && !cells.some(isDateText);
}

function listNamedRoles(cells: readonly string[]): ColumnRole[] {
  const labels = cells.map(normalizeHeader);
  return COLUMN_ROLES.filter((role) => labels.some((label) => scoreHeader(label, role) > 0));
}

/** Returns whether `cells` name both a date column and a money column. */
export function isKnownHeader(cells: readonly string[]): boolean {
  if (countMatches(cells, Boolean) < 2 || !hasOnlyLabels(cells)) return false;
  const roles = listNamedRoles(cells);
  return roles.includes('date') && roles.some((role) => role === 'amount' || role === 'debit' || role === 'credit');
}

/** Finds the body by its shape. The row above it is a header, in any language, if it labels most columns. */
function locateBodyByShape(rows: readonly TableRow[]): { titleCount: number; bodyIndex: number } {
  const datedRows = rows.filter(({ cells }) => isTransactionLike(cells)).reverse();
  const dateIndex = findMode(datedRows.map(({ cells }) => cells.findIndex(isDateText)));
  if (dateIndex === undefined) throw new AppError('statements.unknownFormat');

  const bodyIndex = rows.findIndex((row) => datedRows.includes(row) && isDateText(row.cells[dateIndex] ?? ''));
  const previousCells = rows[bodyIndex - 1]?.cells ?? [];
  const minLabelCount = Math.max(2, countMatches(rows[bodyIndex]?.cells ?? [], Boolean) - 1);
  const hasHeader = hasOnlyLabels(previousCells) && countMatches(previousCells, Boolean) >= minLabelCount;
  return { titleCount: hasHeader ? bodyIndex - 1 : bodyIndex, bodyIndex };
}

function locateBody(rows: readonly TableRow[]): { titleCount: number; bodyIndex: number } {
  const knownHeaders = rows.filter(({ cells }) => isKnownHeader(cells));
  const fullestHeader = findMaxBy(knownHeaders, ({ cells }) => listNamedRoles(cells).length);
  if (!fullestHeader) return locateBodyByShape(rows);
  // An earlier header with mostly the same labels starts a section of transactions. Any other heads a summary.
  const firstHeader = knownHeaders.find(
    ({ cells }) =>
      countMatches(cells, (cell) => cell && fullestHeader.cells.includes(cell)) * 2 > countMatches(cells, Boolean),
  );
  const titleCount = rows.indexOf(firstHeader ?? fullestHeader);
  return { titleCount, bodyIndex: titleCount + 1 };
}

function selectSampleRows(bodyRows: TableRow[]): TableRow[] {
  const tailIndex = Math.max(SAMPLE_END_SIZE, bodyRows.length - SAMPLE_END_SIZE);
  const rows = [...bodyRows.slice(0, SAMPLE_END_SIZE), ...bodyRows.slice(tailIndex)];
  const transactionRows = rows.filter(({ cells }) => isTransactionLike(cells));
  if (transactionRows.length > 0) return transactionRows;
  const serialDateRows = rows.filter(({ cells }) => cells.some((cell) => hasDateReading(readDateText(cell))));
  return serialDateRows.length > 0 ? serialDateRows : rows;
}

/** @throws AppError `statements.unknownFormat` or `statements.noTransactions`. */
export function findTableStructure(rows: TableRow[]): TableStructure {
  const { titleCount, bodyIndex } = locateBody(rows.slice(0, MAX_TITLE_ROW_COUNT));
  const bodyRows = rows.slice(bodyIndex);
  if (bodyRows.length === 0) throw new AppError('statements.noTransactions');
  const sampleRows = selectSampleRows(bodyRows);
  return {
    titleRows: rows.slice(0, titleCount),
    headers: bodyIndex > titleCount ? (rows[titleCount]?.cells ?? []) : [],
    bodyRows,
    sampleRows,
    rowWidth: findMode(sampleRows.map(({ cells }) => cells.length).sort((left, right) => left - right)) ?? 0,
  };
}
