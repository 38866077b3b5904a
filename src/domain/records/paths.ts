import type { LedgerRecord, RecordKind, Transaction } from './schemas';

export const SETTINGS_PATH = 'ledger.json';
/** The id under which `ledger.json`, which has no id field, is addressed. */
export const SETTINGS_ID = 'ledger';
export const README_PATH = 'README.md';
export const RECEIPT_DIRECTORY = 'receipts';

const DIRECTORY_BY_KIND = {
  transaction: 'transactions',
  account: 'accounts',
  category: 'categories',
  budget: 'budgets',
  bill: 'bills',
} as const;

const KIND_BY_DIRECTORY = new Map<string, RecordKind>(
  Object.entries(DIRECTORY_BY_KIND).map(([kind, directory]) => [directory, kind as RecordKind]),
);

const MAX_NAME_BYTE_COUNT = 255;
const MAX_PATH_BYTE_COUNT = 700;
const UNSAFE_CHARACTER = /[\u0000-\u001F\u007F\\/\uFFFD]/;

export function getRecordId(kind: RecordKind, record: LedgerRecord): string {
  return kind !== 'settings' && 'id' in record ? record.id : SETTINGS_ID;
}

/** Returns the path at which the app writes `record`. */
export function getRecordPath(kind: RecordKind, record: LedgerRecord): string {
  if (kind === 'settings') return SETTINGS_PATH;
  const fileName = `${getRecordId(kind, record)}.json`;
  if (kind !== 'transaction') return `${DIRECTORY_BY_KIND[kind]}/${fileName}`;
  const { date } = record as Transaction;
  return `${DIRECTORY_BY_KIND[kind]}/${date.slice(0, 4)}/${date.slice(5, 7)}/${fileName}`;
}

/** Returns the kind of record that a file at `path` must hold, or undefined for any other file. */
export function getRecordKind(path: string): RecordKind | undefined {
  if (path === SETTINGS_PATH) return 'settings';
  return path.endsWith('.json') ? KIND_BY_DIRECTORY.get(path.slice(0, path.indexOf('/'))) : undefined;
}

export function getReceiptPath(transactionId: string): string {
  return `${RECEIPT_DIRECTORY}/${transactionId}.jpg`;
}

function fitsByteCount(text: string, maxByteCount: number): boolean {
  // UTF-8 takes at most three bytes for each UTF-16 code unit.
  return text.length * 3 <= maxByteCount || new TextEncoder().encode(text).length <= maxByteCount;
}

/** Returns whether `name` is one path segment that a phone can store, and that stays out of `.git`. */
export function isSafeName(name: string): boolean {
  return (
    !/^(\.{0,2}|\.git[. ]*)$/i.test(name) && !UNSAFE_CHARACTER.test(name) && fitsByteCount(name, MAX_NAME_BYTE_COUNT)
  );
}

/** Returns whether the relative `path` can be written inside the working tree. */
export function isSafePath(path: string): boolean {
  return fitsByteCount(path, MAX_PATH_BYTE_COUNT) && path.split('/').every(isSafeName);
}
