import { AppError } from '../errors';

export const MAX_FILE_MEGABYTES = 20;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;
export const MAX_ROW_COUNT = 100_000;
/** Allows for empty lines, and for formats with many lines to a row. */
const MAX_LINES_PER_ROW = 20;
export const MAX_COLUMN_COUNT = 200;
export const MAX_TITLE_ROW_COUNT = 100;

/** @throws AppError `statements.fileTooLarge` */
export function assertFileSize(byteCount: number): void {
  if (byteCount > MAX_FILE_BYTES) throw new AppError('statements.fileTooLarge', { limit: MAX_FILE_MEGABYTES });
}

/** @throws AppError `statements.tooManyRows` */
export function assertRowCount(rowCount: number): void {
  if (rowCount > MAX_ROW_COUNT) throw new AppError('statements.tooManyRows', { limit: MAX_ROW_COUNT });
}

/** @throws AppError `statements.tooManyRows` */
export function assertLineCount(text: string): void {
  let lineCount = 0;
  for (let index = text.indexOf('\n'); index >= 0; index = text.indexOf('\n', index + 1)) {
    lineCount += 1;
    assertRowCount(lineCount / MAX_LINES_PER_ROW);
  }
}
