import type { FileSystem } from '../../domain/platform/storage';
import { deleteRef, encodeRef, getRefPath, readRef, writeRef } from '../git/refs';
import type { Repository } from '../ledger/repository';

/** The newest commit of the local branch that is known to have been on the remote. */
export const BASE_REF = 'refs/sync/base';
/** The remote's head at the last fetch or push. All its trees and records are on this device. */
export const REMOTE_REF = 'refs/sync/remote';
/** The commit sent to create the remote branch. The host may have taken it even if no response arrived. */
export const FIRST_PUSH_REF = 'refs/sync/first-push';

/** Sets `ref`, or deletes it if `commitId` is undefined. The journal repeats the write after a power cut. */
export async function updateRef(
  { fileSystem, journal }: Repository,
  ref: string,
  commitId: string | undefined,
): Promise<void> {
  if ((await readRef(fileSystem, ref)) === commitId) return;
  journal.recordWrites([{ path: getRefPath(ref), bytes: commitId ? encodeRef(commitId) : undefined }]);
  await (commitId ? writeRef(fileSystem, ref, commitId) : deleteRef(fileSystem, ref));
}

/** A failed write can lose its ref. The other one then still names a commit of the local branch. */
export async function recordSyncedCommit(repository: Repository, commitId: string | undefined): Promise<void> {
  await updateRef(repository, REMOTE_REF, commitId);
  await updateRef(repository, BASE_REF, commitId);
}

/** Keeps a history that the branch is about to leave reachable for stock git. */
export function archiveHistory(fileSystem: FileSystem, commitId: string): Promise<void> {
  return writeRef(fileSystem, `refs/archive/${commitId}`, commitId);
}
