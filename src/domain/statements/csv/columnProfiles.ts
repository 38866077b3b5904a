import { countMatches, findMaxBy } from '../../collections';
import { createYielder } from '../../scheduling';
import { isBlankText, readAmountText, tokenizeAmount } from '../amountText';
import { isDateText } from '../dateText';
import { addDecimalEvidence, type DecimalEvidence, resolveDecimalMark } from '../decimalMark';
import type { ColumnRole } from '../types';
import { normalizeHeader, scoreHeader } from './headerVocabulary';
import type { TableStructure } from './tableStructure';

export interface ColumnProfile {
  index: number;
  /** The normalised header. */
  label: string;
  kind: 'empty' | 'date' | 'number' | 'text';
  /** The sample's cells that are not blank. */
  values: string[];
  /** For a number column, one approximate value for each sample row, 0 where blank. Used only to compare columns. */
  numbers: number[];
}

function classifyValues(values: string[]): ColumnProfile['kind'] {
  if (values.length === 0) return 'empty';
  if (countMatches(values, isDateText) * 2 > values.length) return 'date';
  return countMatches(values, tokenizeAmount) * 2 >= values.length ? 'number' : 'text';
}

function readNumbers(cells: string[]): number[] {
  const evidence: DecimalEvidence = { provenMarks: new Set() };
  for (const token of cells.map(tokenizeAmount)) {
    if (token) addDecimalEvidence(evidence, token.digits, 0);
  }
  const decimalMark = resolveDecimalMark(evidence, {}).value;
  return cells.map((cell) => Number(readAmountText(cell, decimalMark) ?? 0));
}

export async function profileColumns({ headers, sampleRows }: TableStructure): Promise<ColumnProfile[]> {
  const columnCount = Math.max(headers.length, ...sampleRows.map(({ cells }) => cells.length));
  const columns: ColumnProfile[] = [];
  const yieldIfDue = createYielder();
  for (let index = 0; index < columnCount; index += 1) {
    await yieldIfDue();
    const cells = sampleRows.map((row) => row.cells[index] ?? '');
    const values = cells.filter((cell) => !isBlankText(cell));
    const kind = classifyValues(values);
    const numbers = kind === 'number' ? readNumbers(cells) : [];
    columns.push({ index, label: normalizeHeader(headers[index] ?? ''), kind, values, numbers });
  }
  return columns;
}

/** Returns the column whose header names `role` most specifically. */
export function findNamedColumn(columns: readonly ColumnProfile[], role: ColumnRole): ColumnProfile | undefined {
  const namedColumns = columns.filter(({ label }) => scoreHeader(label, role) > 0);
  return findMaxBy(namedColumns, ({ label }) => scoreHeader(label, role));
}
