import { AppError } from '../errors';
import type { InvalidFile, VerbatimFile } from '../ledger/ledger';
import type { PickedFile } from '../platform/documents';
import { getRecordId, getRecordKind, getRecordPath, isSafePath, SETTINGS_PATH } from '../records/paths';
import type { LedgerRecord, LedgerSettings, RecordKind } from '../records/schemas';
import { createYielder, type ProgressListener } from '../scheduling';
import type { Services } from '../services';
import { assertBackupSize } from './limits';
import type { ArchiveEntry } from './services';

/** What a computer adds when someone zips a directory or a clone. */
const METADATA_PATH = /(^|\/)(__MACOSX\/|\.git\/|\.DS_Store$|\._[^/]*$)/;
const RECORD_DIRECTORY_PATH = /^(|.*?\/)(accounts|transactions)\/.*\.json$/;

export interface BackupRecord {
  kind: RecordKind;
  id: string;
  record: LedgerRecord;
  sourceFile: VerbatimFile;
}

/** A zip whose every entry has been checked. Paths are relative to the ledger's root, and safe. */
export interface Backup {
  name: string;
  /** Undefined if `ledger.json` is missing or invalid. */
  settings: LedgerSettings | undefined;
  records: BackupRecord[];
  /** Receipts, the README and unrelated files. */
  attachments: VerbatimFile[];
  invalidFiles: (InvalidFile & VerbatimFile)[];
  /** Paths that are unsafe or outside the ledger's root, as the zip spells them. */
  rejectedPaths: string[];
}

/** Returns the prefix of the ledger's paths, which is not empty if the zip holds a top-level directory. */
function findRootPrefix(paths: string[]): string {
  const settingsPrefixes = paths
    .filter((path) => `/${path}`.endsWith(`/${SETTINGS_PATH}`))
    .map((path) => path.slice(0, -SETTINGS_PATH.length));
  const prefixes =
    settingsPrefixes.length > 0
      ? settingsPrefixes
      : paths.flatMap((path) => RECORD_DIRECTORY_PATH.exec(path)?.[1] ?? []);
  return prefixes.reduce(
    (shortest, prefix) => (prefix.length < shortest.length ? prefix : shortest),
    prefixes[0] ?? '',
  );
}

/** Of two files with one id, the one at the record's usual path is the record. */
function addRecord(
  recordsByKey: Map<string, BackupRecord>,
  invalidFiles: Backup['invalidFiles'],
  next: BackupRecord,
): void {
  const key = `${next.kind}/${next.id}`;
  const previous = recordsByKey.get(key);
  const isPreferred = !previous || next.sourceFile.path === getRecordPath(next.kind, next.record);
  const duplicate = isPreferred ? previous : next;
  if (isPreferred) recordsByKey.set(key, next);
  if (duplicate) invalidFiles.push({ ...duplicate.sourceFile, reason: 'duplicateId', field: 'id', value: next.id });
}

/** Validates every path, checksum and record of `file`, and changes nothing. @throws AppError with a `backup` code. */
export async function readBackup(
  { archives }: Pick<Services, 'archives'>,
  file: PickedFile,
  onProgress?: ProgressListener,
): Promise<Backup> {
  assertBackupSize(file.byteCount);
  const entriesByPath = new Map<string, ArchiveEntry>();
  for (const entry of await archives.listZipEntries(await file.readBytes())) {
    if (!METADATA_PATH.test(entry.path)) entriesByPath.set(entry.path, entry);
  }
  const rootPrefix = findRootPrefix([...entriesByPath.keys()]);
  const recordsByKey = new Map<string, BackupRecord>();
  const attachments: VerbatimFile[] = [];
  const invalidFiles: Backup['invalidFiles'] = [];
  const rejectedPaths: string[] = [];

  async function classifyEntry({ path: entryPath, readBytes }: ArchiveEntry): Promise<unknown> {
    const path = entryPath.slice(rootPrefix.length);
    if (!entryPath.startsWith(rootPrefix) || !isSafePath(path)) return rejectedPaths.push(entryPath);
    const sourceFile = { path, readBytes };
    const bytes = await readBytes();
    const kind = getRecordKind(path);
    if (!kind) return attachments.push(sourceFile);
    const { record, problem } = archives.parseRecordBlob(kind, bytes);
    if (problem) return invalidFiles.push({ ...sourceFile, ...problem });
    return addRecord(recordsByKey, invalidFiles, { kind, id: getRecordId(kind, record), record, sourceFile });
  }

  let completedCount = 0;
  const yieldIfDue = createYielder(() => onProgress?.({ completedCount, totalCount: entriesByPath.size }));
  for (const entry of entriesByPath.values()) {
    await classifyEntry(entry);
    completedCount++;
    await yieldIfDue();
  }
  const records = [...recordsByKey.values()];
  if (records.length === 0) throw new AppError('backup.noLedger');
  const settings = records.find(({ kind }) => kind === 'settings')?.record as LedgerSettings | undefined;
  return { name: file.name, settings, records, attachments, invalidFiles, rejectedPaths };
}
