import type { RecordVersions } from '../ledger/ledger';
import type { RecordKind } from '../records/schemas';

/** One commit, in terms of records. */
export interface ActivityEntry {
  commitId: string;
  /** Undefined for the first commit on this device, whose changes are unknown. */
  parentId: string | undefined;
  /** Undefined for a commit that was made before the user gave a name. */
  authorName: string | undefined;
  committedAt: string;
  message: string;
  addedCount: number;
  deletedCount: number;
  changedCount: number;
  /** The changes that were asked for, which for a large commit are only some. */
  changes: RecordVersions[];
}

export interface Page<Item, Cursor> {
  items: Item[];
  /** Undefined on the last page. */
  next: Cursor | undefined;
}

/** Where the search for a record's earlier versions continues. */
export interface HistoryCursor {
  commitId: string;
  path: string;
}

/** Reads the repository's history, newest first. Every method yields to the UI thread. */
export interface Activity {
  listEntries(startCommitId?: string): Promise<Page<ActivityEntry, string>>;
  listChanges(commitId: string, startIndex?: number): Promise<Page<RecordVersions, number>>;
  /** Each entry has the one change to that record. A page may be empty and still have a next one. */
  listRecordEntries(kind: RecordKind, id: string, cursor?: HistoryCursor): Promise<Page<ActivityEntry, HistoryCursor>>;
  findBlobId(commitId: string, path: string): Promise<string | undefined>;
  /** Resolves to undefined if the commit has no valid `ledger.json`. */
  findHomeCurrency(commitId: string): Promise<string | undefined>;
}

export interface ActivityServices {
  activity: Activity;
}
