import type { Observable } from '../observable';
import type { ProgressListener } from '../scheduling';
import type { Conflict, ConflictChoice } from './conflicts';
import type { ConnectionPreview, ConnectionProgress, ConnectionSettings } from './connection';
import type { SyncAnswer, SyncStatus } from './status';

export interface InspectOptions {
  onProgress?(progress: ConnectionProgress): void;
  /** Aborting rejects with `sync.cancelled`. */
  signal?: AbortSignal;
}

export interface DownloadOptions {
  onProgress?: ProgressListener;
  /** Aborting rejects with `sync.cancelled`. Files that arrived are kept. */
  signal?: AbortSignal;
}

/** A method that uses the network rejects with an AppError `sync.*`. `findGitMessage` gives its raw git error. */
export interface Sync extends Observable<SyncStatus> {
  /** Fetches, rebases and pushes, after any sync that is running. Never rejects: the outcome is in the status. */
  syncNow(): Promise<void>;
  /** Syncs with the answer to `status.question`. Never rejects. If the remote changed meanwhile, it may ask again. */
  answerQuestion(answer: SyncAnswer): Promise<void>;

  /**
   * Step 1 of connecting, with the result of `parseConnectionForm`. Proves read and write access, refuses a public
   * repository and downloads the branch. It changes neither the ledger nor the remote.
   */
  inspectRemote(settings: ConnectionSettings, options?: InspectOptions): Promise<ConnectionPreview>;
  /**
   * Step 2, with the object that step 1 returned. Stores the token and `preferences.authorName`, merges the two
   * ledgers and pushes; a large upload goes on after it resolves. A failed push does not reject: it shows in the
   * status. If `ledger.isCreated()` is still false afterwards, ask for a home currency and call `initializeLedger`.
   * To change the remote, disconnect first.
   */
  completeConnection(preview: ConnectionPreview, onProgress?: (progress: ConnectionProgress) => void): Promise<void>;
  /** Stores `token` once it has proved read and write access, then syncs. An undefined `username` keeps the old one. */
  replaceToken(token: string, username?: string): Promise<void>;
  /**
   * Forgets the remote and its token. Every record stays, pending changes included. Call `downloadMissingFiles` first,
   * or have the user confirm how many receipts stay behind.
   *
   * @throws AppError `sync.conflictsOpen`
   */
  disconnectRemote(): Promise<void>;

  /** Read it again when the status or the ledger's revision changes. */
  listConflicts(): Conflict[];
  /**
   * Works offline. `conflict` is the item of `listConflicts` that the user saw.
   *
   * @throws AppError `sync.conflictChanged` if `conflict.theirs` is no longer the version at the head.
   */
  resolveConflict(conflict: Conflict, choice: ConflictChoice): Promise<void>;

  /**
   * Makes sure that the head commit's file at the repository path `path`, such as a receipt, is in the working tree,
   * and resolves to its FileSystem path. It uses the network only for a file that is not on this device.
   *
   * @throws AppError `sync.fileUnavailable` if the head has no such file or no remote is connected, or `sync.offline`.
   */
  downloadFile(path: string): Promise<string>;
  /** Resolves to the repository paths of the head commit's files that are not on this device, mostly receipts. */
  listMissingFiles(): Promise<string[]>;
  /** Downloads every file of `listMissingFiles`, as an export or a disconnect needs. */
  downloadMissingFiles(options?: DownloadOptions): Promise<void>;

  /** Packs one batch of loose git objects, and resolves to whether there was one. `startSync` calls it. */
  packLooseObjects(): Promise<boolean>;
}

export interface SyncServices {
  sync: Sync;
}
