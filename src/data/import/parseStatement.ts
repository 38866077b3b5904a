import { AppError } from '../../domain/errors';
import { interpretStatement } from '../../domain/statements/interpretStatement';
import { assertFileSize, assertLineCount } from '../../domain/statements/limits';
import type { ParsedStatement, StatementOptions, StatementSource } from '../../domain/statements/types';
import { decodeStatement } from './decodeStatement';
import { readCamt } from './readCamt';
import { readCsv } from './readCsv';
import { readOfx } from './readOfx';
import { readQif } from './readQif';

const FORMAT_PREFIX_LENGTH = 4096;

/** Names the other formats that banks offer for download, so that the error can say what to choose instead. */
function assertNotBinaryFormat(bytes: Uint8Array): void {
  const signature = String.fromCharCode(...bytes.subarray(0, 4));
  if (signature === '%PDF') throw new AppError('statements.pdfFile');
  if (signature === 'PK\x03\x04' || signature === '\xD0\xCF\x11\xE0') throw new AppError('statements.spreadsheetFile');
}

/**
 * Decodes and tokenises a statement, whose format is detected by content. Pass the result to `interpretStatement`.
 *
 * @throws AppError with a `statements` code.
 */
export async function readStatementSource(bytes: Uint8Array): Promise<StatementSource> {
  assertFileSize(bytes.length);
  assertNotBinaryFormat(bytes);
  const text = decodeStatement(bytes).replace(/\r\n?/g, '\n');
  assertLineCount(text);
  const prefix = text.trimStart().slice(0, FORMAT_PREFIX_LENGTH);
  if (prefix === '') throw new AppError('statements.emptyFile');
  if (/\0[^\0]\0/.test(prefix)) throw new AppError('statements.unknownEncoding');

  const isMarkup = /^[ \t]*<|^OFXHEADER/im.test(prefix);
  if (isMarkup && /<(\w+:)?OFX[\s>]/i.test(prefix)) return readOfx(text);
  if (isMarkup && /<(\w+:)?BkToCstmr/i.test(prefix)) return readCamt(text);
  if (/^[ \t]*(!(type:|account|option:)|\^[ \t]*$)/im.test(prefix)) return readQif(text);
  return readCsv(text);
}

/** Reads a statement in one step. To try several `options`, keep the result of `readStatementSource` instead. */
export async function parseStatement(bytes: Uint8Array, options: StatementOptions = {}): Promise<ParsedStatement> {
  return interpretStatement(await readStatementSource(bytes), options);
}
