import type { FileSystem } from '../../domain/platform/storage';
import { deleteRef, readRef, writeRef } from '../git/refs';

/** The newest commit of the local branch that is known to have been on the remote. */
export const BASE_REF = 'refs/sync/base';
/** The remote's head at the last fetch or push. All its trees and records are on this device. */
export const REMOTE_REF = 'refs/sync/remote';
/** The commit sent to create the remote branch. The host may have taken it even if no response arrived. */
export const FIRST_PUSH_REF = 'refs/sync/first-push';

/** Sets `ref`, or deletes it if `commitId` is undefined. A ref that already has the value is not written. */
export async function updateRef(fileSystem: FileSystem, ref: string, commitId: string | undefined): Promise<void> {
  if ((await readRef(fileSystem, ref)) === commitId) return;
  await (commitId ? writeRef(fileSystem, ref, commitId) : deleteRef(fileSystem, ref));
}

/** A crash can lose the ref that is being written. The other one then still names a commit of the local branch. */
export async function recordSyncedCommit(fileSystem: FileSystem, commitId: string | undefined): Promise<void> {
  await updateRef(fileSystem, REMOTE_REF, commitId);
  await updateRef(fileSystem, BASE_REF, commitId);
}

/** Keeps a history that the branch is about to leave reachable for stock git. */
export function archiveHistory(fileSystem: FileSystem, commitId: string): Promise<void> {
  return writeRef(fileSystem, `refs/archive/${commitId}`, commitId);
}
