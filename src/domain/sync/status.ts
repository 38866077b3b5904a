import type { AppError } from '../errors';
import { isSyncError } from './syncErrors';

export interface RemoteLocation {
  /** Holds no credentials. */
  url: string;
  branch: string;
  /** Undefined means the host's default. */
  username?: string;
}

/** Sync is paused until the user answers. Saving goes on. */
export interface SyncQuestion {
  /** `rewritten`: the remote lost history that it had. `massDeletion`: a new commit deletes much of the ledger. */
  kind: 'rewritten' | 'massDeletion';
  /** How many of this device's records the answer `accept` deletes. */
  deletedCount: number;
  /** How many it replaces with another version. */
  changedCount: number;
  /** How many records this device has. */
  recordCount: number;
}

/** `restore` puts this device's records back on the remote; `accept` follows the remote. Both keep pending changes. */
export type SyncAnswer = 'restore' | 'accept';

/** In order of precedence. */
export type SyncState = 'localOnly' | 'question' | 'error' | 'conflict' | 'offline' | 'pending' | 'synced';

export interface SyncStatus {
  state: SyncState;
  /** True while a sync runs, in any state. */
  isSyncing: boolean;
  /** Commits that the remote lacks, in any state. 0 for a local-only ledger. */
  pendingCount: number;
  conflictCount: number;
  /** ISO timestamp of the last complete sync. */
  lastSyncAt: string | undefined;
  /** Undefined for a local-only ledger. */
  remote: RemoteLocation | undefined;
  /** Why the last sync failed, in the states `error` and `offline`. `findGitMessage` gives its raw git error. */
  error: AppError | undefined;
  question: SyncQuestion | undefined;
}

export function getSyncState(status: Omit<SyncStatus, 'state'>, isOnline: boolean): SyncState {
  const { remote, question, error, conflictCount, pendingCount } = status;
  // The remote worked when it was connected, so an answer that is not git's comes from a captive portal.
  const isUnreachable = isSyncError(error, 'offline', 'unreachable', 'timeout', 'notGitRepository');
  if (!remote) return 'localOnly';
  if (question) return 'question';
  if (error && !isUnreachable) return 'error';
  if (conflictCount > 0) return 'conflict';
  if (!isOnline || isUnreachable) return 'offline';
  return pendingCount > 0 ? 'pending' : 'synced';
}
