import { AppError } from '../errors';
import { interpretTable } from './csv/interpretTable';
import { interpretEntries } from './interpretEntries';
import type { ParsedStatement, StatementOptions, StatementSource } from './types';

/**
 * Reads the transactions of `source`. Call it again with the same `source` after each answer or mapping change.
 *
 * @throws AppError `statements.noTransactions`, `statements.tooManyRows` or `statements.unknownFormat`.
 */
export async function interpretStatement(
  source: StatementSource,
  options: StatementOptions = {},
): Promise<ParsedStatement> {
  if (source.format === 'csv') return interpretTable(source, options);
  if (source.entries.length === 0) throw new AppError('statements.noTransactions');
  const decimalMark = source.format === 'qif' ? undefined : '.';
  return {
    format: source.format,
    ...(await interpretEntries({ ...source, signHint: 'defined', decimalMark }, options)),
  };
}
