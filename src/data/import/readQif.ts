import { createYielder } from '../../domain/scheduling';
import { assertRowCount } from '../../domain/statements/limits';
import type { EntrySource, RawEntry, StatementSplit } from '../../domain/statements/types';

interface QifRecord {
  lineNumber: number;
  /** Each line starts with a one-character field code. */
  lines: string[];
}

const YIELD_CHECK_INTERVAL = 100;

/** Sections that define accounts, categories and the like, and hold no transactions. */
const LIST_SECTION = /^!(account|type: ?(cat|class|tag|memorized|security|prices|budget|invitem|template))/;

function getField({ lines }: QifRecord, code: string): string | undefined {
  return lines
    .find((line) => line[0]?.toUpperCase() === code)
    ?.slice(1)
    .trim();
}

/** Drops the class after a slash. A name in brackets is the other account of a transfer, not a category. */
function readCategoryName(text = ''): string | undefined {
  return text.startsWith('[') ? undefined : text.split('/')[0] || undefined;
}

function readSplits({ lines }: QifRecord): StatementSplit[] | undefined {
  const splits: StatementSplit[] = [];
  for (const line of lines) {
    const code = line[0]?.toUpperCase();
    const value = line.slice(1).trim();
    const split = splits.at(-1);
    if (code === 'S') splits.push({ amount: '', categoryName: readCategoryName(value) });
    else if (code === 'E' && split) split.note = value;
    else if (code === '$' && split) split.amount = value;
  }
  return splits.length > 0 ? splits : undefined;
}

function buildEntry(record: QifRecord, section: string, accountName: string | undefined): RawEntry {
  return {
    lineNumber: record.lineNumber,
    text: record.lines.join(' '),
    date: getField(record, 'D') ?? '',
    amount: getField(record, 'T') ?? getField(record, 'U') ?? '',
    payee: getField(record, 'P') ?? '',
    note: getField(record, 'M'),
    categoryName: readCategoryName(getField(record, 'L')),
    splits: readSplits(record),
    accountName,
    skipReason: section.includes('invst') ? 'unsupportedType' : undefined,
  };
}

/** @throws AppError `statements.tooManyRows` */
export async function readQif(text: string): Promise<EntrySource> {
  const entries: RawEntry[] = [];
  let section = '';
  let accountName: string | undefined;
  let record: QifRecord | undefined;

  function finishRecord(): void {
    if (record && section === '!account') accountName = getField(record, 'N');
    if (record && !LIST_SECTION.test(section)) assertRowCount(entries.push(buildEntry(record, section, accountName)));
    record = undefined;
  }

  const yieldIfDue = createYielder();
  for (const [index, rawLine] of text.split('\n').entries()) {
    if (index % YIELD_CHECK_INTERVAL === 0) await yieldIfDue();
    const line = rawLine.trim();
    if (line.startsWith('^')) {
      finishRecord();
    } else if (line.startsWith('!')) {
      finishRecord();
      if (/^!(type|account)/i.test(line)) section = line.toLowerCase();
    } else if (line) {
      // A second date means that the record separator is missing.
      if (/^d/i.test(line) && record && getField(record, 'D') !== undefined) finishRecord();
      record ??= { lineNumber: index + 1, lines: [] };
      record.lines.push(line);
    }
  }
  finishRecord();
  return { format: 'qif', entries };
}
