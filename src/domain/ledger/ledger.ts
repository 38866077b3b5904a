import type { Observable } from '../observable';
import type { FileProblem } from '../records/recordFiles';
import type { LedgerRecord, LedgerSettings, RecordByKind, RecordKind } from '../records/schemas';
import type { ProgressListener } from '../scheduling';

/** A file on a record's path that is committed byte for byte, as a restore does. */
export interface VerbatimFile {
  path: string;
  readBytes(): Promise<Uint8Array>;
}

/** Build one with `putRecord` or `deleteRecord`. */
export interface RecordChange {
  kind: RecordKind;
  id: string;
  record: LedgerRecord | undefined;
  /** The file that `record` was parsed from. Without it, `record` is serialized to its usual path. */
  sourceFile?: VerbatimFile;
}

/** A change to a file that is not a record: bytes, bytes read on demand, a blob from the history, or a deletion. */
export interface FileChange {
  path: string;
  content: Uint8Array | { readBytes(): Promise<Uint8Array> } | { blobId: string } | undefined;
}

export interface ChangeSet {
  message: string;
  records: RecordChange[];
  files?: FileChange[];
  /** Files that the index will skip. They replace no existing file, and Undo leaves them. */
  invalidFiles?: VerbatimFile[];
}

export interface RecordVersions {
  kind: RecordKind;
  id: string;
  before: LedgerRecord | undefined;
  after: LedgerRecord | undefined;
}

/** What a commit changed, which is all that Undo needs. */
export interface LedgerCommit {
  commitId: string;
  message: string;
  records: RecordVersions[];
  files: { path: string; blobId: string | undefined; previousBlobId: string | undefined }[];
}

export interface InvalidFile extends FileProblem {
  path: string;
}

/** `revision` increases whenever a query may have a new result. */
export type Revisioned = Observable<{ revision: number }>;

export interface Ledger extends Revisioned {
  /** Gets an error when a save finds the repository unreadable, which only recovery can mend. */
  damage: Observable<{ error?: unknown }>;
  /** Returns whether the ledger has a home currency, which onboarding or a first sync gives it. */
  isCreated(): boolean;
  /** Returns the last valid content of `ledger.json`, with defaults. Throws unless `isCreated()`. */
  getSettings(): Required<LedgerSettings>;
  /** Returns whether a newer release wrote the ledger. */
  isReadOnly(): boolean;
  findRecord<Kind extends RecordKind>(kind: Kind, id: string): RecordByKind[Kind] | undefined;
  listRecords<Kind extends Exclude<RecordKind, 'transaction'>>(kind: Kind): readonly RecordByKind[Kind][];
  listInvalidFiles(): InvalidFile[];
  /** Returns the ids of the records that cannot be edited until their sync conflict is resolved. */
  listConflictIds(): string[];
  /** Resolves to the id of the head commit's file at `path`, downloaded or not. */
  findBlobId(path: string): Promise<string | undefined>;
  /**
   * Calls `planChanges` under the write lock, so that what it reads is still true when it is committed, and makes
   * one commit. Resolves to undefined if nothing differs. `planChanges` must not use the network.
   *
   * @throws AppError `ledger.readOnly`, `ledger.invalidRecord`, `ledger.pathOccupied` or `ledger.recordInConflict`.
   */
  commitChanges(
    planChanges: () => ChangeSet | Promise<ChangeSet>,
    onProgress?: ProgressListener,
  ): Promise<LedgerCommit | undefined>;
}
