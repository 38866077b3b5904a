import type { ParsedRecord } from '../records/recordFiles';
import type { RecordKind } from '../records/schemas';
import type { ProgressListener } from '../scheduling';

export interface ArchiveEntry {
  /** As the archive spells it, so possibly unsafe. */
  path: string;
  /** @throws AppError `backup.damagedEntry` if the content differs from its stated size or checksum. */
  readBytes(): Promise<Uint8Array>;
}

export interface Archives {
  /** Streams the head commit's files that are on this device into a zip at the FileSystem path `path`. */
  writeLedgerZip(path: string, onProgress?: ProgressListener): Promise<void>;
  /** Lists the files of a zip without unpacking them. @throws AppError with a `backup` code. */
  listZipEntries(bytes: Uint8Array): Promise<ArchiveEntry[]>;
  /** Judges a file exactly as the index will. */
  parseRecordBlob(kind: RecordKind, bytes: Uint8Array): ParsedRecord;
  /** Resolves to the path of every file in the head commit. */
  listLedgerPaths(): Promise<Set<string>>;
}

export interface BackupServices {
  archives: Archives;
}
