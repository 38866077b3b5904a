import { splitIntoChunks } from '../../domain/collections';
import { getRecordKind } from '../../domain/records/paths';
import type { ProgressListener } from '../../domain/scheduling';
import { createSyncError } from '../../domain/sync/syncErrors';
import { readTreeId } from '../git/commits';
import { listNewObjects } from '../git/listNewObjects';
import { storeReceivedPack } from '../git/receivedPack';
import { readRef } from '../git/refs';
import { downloadPack } from '../git/remote/downloadPack';
import type { Endpoint } from '../git/remote/endpoint';
import { addShallowCommitId, listShallowCommitIds } from '../git/shallowCommits';
import { diffCommits, type Repository } from '../ledger/repository';
import { readHeadId, type SyncContext } from './syncContext';
import { BASE_REF, FIRST_PUSH_REF, REMOTE_REF, updateRef } from './syncRefs';

/** About 4 MB of receipts. */
export const BLOB_BATCH_SIZE = 20;

async function assertReceived({ objects }: Repository, objectId: string): Promise<void> {
  if (!(await objects.hasObject(objectId))) throw createSyncError('hostError', `The host did not send ${objectId}`);
}

/** Downloads blobs that the filter left out of a fetch. */
export async function fetchBlobs(repository: Repository, endpoint: Endpoint, blobIds: string[]): Promise<void> {
  for (const objectIds of splitIntoChunks([...new Set(blobIds)], BLOB_BATCH_SIZE)) {
    await storeReceivedPack(repository, await downloadPack(endpoint, { objectIds }));
    for (const id of objectIds) await assertReceived(repository, id);
  }
}

async function listFilteredRecordBlobs(
  repository: Repository,
  baseId: string | undefined,
  commitId: string,
  receivedIds: Set<string>,
): Promise<string[]> {
  const blobIds: string[] = [];
  for (const { path, after } of await diffCommits(repository, baseId, commitId)) {
    if (!after?.isSafe || receivedIds.has(after.blobId) || !getRecordKind(path)) continue;
    if (!(await repository.objects.hasObject(after.blobId))) blobIds.push(after.blobId);
  }
  return blobIds;
}

/** Copies the commit and its new trees out of their pack, so that neither a launch nor a save has to open it. */
async function unpackTrees(
  { objects, trees }: Repository,
  baseId: string | undefined,
  commitId: string,
): Promise<void> {
  const baseTreeId = await readTreeId(objects, baseId);
  const { treeIds } = await listNewObjects(trees, baseTreeId, await readTreeId(objects, commitId));
  for (const id of [...treeIds, commitId]) await objects.writeLooseObjects([await objects.readObject(id)]);
}

/**
 * Brings the remote's head `commitId` onto this device with all its trees and records, but no other large file. The
 * first fetch takes no history. The branch, the working tree and the index are left as they are.
 */
export async function fetchCommit(
  { history, store }: SyncContext,
  endpoint: Endpoint,
  commitId: string,
  onProgress?: ProgressListener,
): Promise<void> {
  const { fileSystem } = store;
  // After a crash only REMOTE_REF may name the base, and it is about to change.
  const { baseId } = await history.readPendingHistory(await readHeadId(store));
  await updateRef(store, BASE_REF, baseId);

  const knownCommitIds = [baseId, await readRef(fileSystem, REMOTE_REF)].filter((id) => id !== undefined);
  if (!knownCommitIds.includes(commitId)) {
    const isFirstFetch = !baseId && !(await readRef(fileSystem, FIRST_PUSH_REF));
    const range = isFirstFetch
      ? { depth: 1 }
      : { knownCommitIds, shallowCommitIds: await listShallowCommitIds(fileSystem) };
    const packBytes = await downloadPack(endpoint, { objectIds: [commitId], shouldOmitLargeBlobs: true, ...range });
    const { objectIds, isUnpacked } = await storeReceivedPack(store, packBytes, onProgress);
    await assertReceived(store, commitId);

    if (isFirstFetch) await addShallowCommitId(fileSystem, commitId);
    if (!isUnpacked) await unpackTrees(store, baseId, commitId);
    await fetchBlobs(store, endpoint, await listFilteredRecordBlobs(store, baseId, commitId, objectIds));
  }
  await updateRef(store, REMOTE_REF, commitId);
}
