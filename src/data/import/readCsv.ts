import { countMatches, findMaxBy } from '../../domain/collections';
import Papa from 'papaparse';

import { AppError } from '../../domain/errors';
import { createYielder } from '../../domain/scheduling';
import { isKnownHeader, isTransactionLike } from '../../domain/statements/csv/tableStructure';
import { assertRowCount, MAX_COLUMN_COUNT, MAX_TITLE_ROW_COUNT } from '../../domain/statements/limits';
import type { TableRow, TableSource } from '../../domain/statements/types';

/** A comma is last because it is also common inside values, and the first of equally good delimiters is taken. */
const DELIMITERS = ['\t', ';', '|', ','];
const CHUNK_LENGTH = 65_536;

/** Removes padding, and the quoting that keeps a spreadsheet from evaluating a value. */
function cleanCell(cell: string): string {
  const text = cell.trim();
  if (!/^[='"]/.test(text)) return text;
  return text
    .replace(/^=?"([^"]*)"$/, '$1')
    .replace(/^'(?=[-+=@\d])(.*?)'?$/, '$1')
    .trim();
}

function detectDelimiter(text: string): string {
  function scoreDelimiter(delimiter: string): number {
    const { data } = Papa.parse<string[]>(text.slice(0, CHUNK_LENGTH), {
      delimiter,
      newline: '\n',
      preview: MAX_TITLE_ROW_COUNT,
    });
    const rows = data.filter((cells) => cells.length > 1).map((cells) => cells.map(cleanCell));
    return countMatches(rows, (cells) => isTransactionLike(cells) || isKnownHeader(cells));
  }
  return findMaxBy(DELIMITERS, scoreDelimiter) ?? ',';
}

function parseChunks(
  text: string,
  delimiter: string,
  handleChunk: (result: Papa.ParseResult<string[]>) => Promise<void>,
): Promise<void> {
  return new Promise((resolve, reject) => {
    const config = {
      delimiter,
      newline: '\n' as const,
      chunkSize: CHUNK_LENGTH,
      chunk(result: Papa.ParseResult<string[]>, parser: Papa.Parser): void {
        parser.pause();
        handleChunk(result)
          .then(() => parser.resume())
          .catch(reject);
      },
      complete: (): void => resolve(),
    };
    Papa.parse<string[]>(text, config);
  });
}

/** @throws AppError `statements.unclosedQuote`, or the code of the limit that `text` exceeds. */
export async function readCsv(text: string): Promise<TableSource> {
  const delimiter = detectDelimiter(text);
  const rows: TableRow[] = [];
  const yieldIfDue = createYielder();
  let lineNumber = 1;
  let emptyChunkCount = 0;
  // Papa Parse recognises an opening quote only directly after the delimiter.
  const unpaddedText = text.replace(new RegExp(`[${delimiter}] +"(?!")`, 'g'), `${delimiter}"`);
  await parseChunks(unpaddedText, delimiter, async ({ data, errors }) => {
    // Papa Parse scans an unfinished row again with each chunk, which would take quadratic time.
    emptyChunkCount = data.length === 0 ? emptyChunkCount + 1 : 0;
    if (emptyChunkCount > 1) throw new AppError('statements.rowTooLong', { lineNumber });
    const malformedRowIndexes = new Set(errors.map(({ row }) => row));
    data.forEach((rawCells, index) => {
      const lineCount = rawCells.join('').split('\n').length;
      // A stray quote is harmless within one line. Across lines it has merged several transactions into one cell.
      if (malformedRowIndexes.has(index) && lineCount > 1)
        throw new AppError('statements.unclosedQuote', { lineNumber });
      const cells = rawCells.slice(0, MAX_COLUMN_COUNT).map(cleanCell);
      if (rawCells.slice(MAX_COLUMN_COUNT).some(Boolean)) {
        throw new AppError('statements.tooManyColumns', { lineNumber, limit: MAX_COLUMN_COUNT });
      }
      if (cells.some(Boolean)) rows.push({ lineNumber, cells });
      lineNumber += lineCount;
    });
    // Leaves room for titles and footers. Transactions are counted exactly once the header is known.
    assertRowCount(rows.length - 2 * MAX_TITLE_ROW_COUNT);
    await yieldIfDue();
  });
  return { format: 'csv', delimiter, rows };
}
