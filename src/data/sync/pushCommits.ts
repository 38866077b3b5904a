import { createYielder, type ProgressListener } from '../../domain/scheduling';
import { readTreeId } from '../git/commits';
import { listNewObjects } from '../git/listNewObjects';
import type { GitObject } from '../git/objects';
import { encodePackBytes } from '../git/packs';
import type { Endpoint } from '../git/remote/endpoint';
import { uploadPack } from '../git/remote/uploadPack';
import type { Repository } from '../ledger/repository';
import type { PendingCommit, PendingHistory } from './localHistory';
import { FIRST_PUSH_REF, recordSyncedCommit, updateRef } from './syncRefs';

/** A push ends with the commit that takes it past this size, which bounds both memory and the cost of a retry. */
const PUSH_BATCH_BYTE_COUNT = 8_000_000;

async function readNewObjects({ objects, trees }: Repository, commit: PendingCommit): Promise<GitObject[]> {
  const parentTreeId = await readTreeId(objects, commit.parentIds[0]);
  const { treeIds, blobIds } = await listNewObjects(trees, parentTreeId, commit.treeId);
  const newObjects: GitObject[] = [];
  const yieldIfDue = createYielder();
  for (const id of [commit.id, ...treeIds, ...blobIds]) {
    // Undo can restore a receipt that was never downloaded. The remote has that blob in its history.
    const object = await objects.findObject(id);
    if (object) newObjects.push(object);
    await yieldIfDue();
  }
  return newObjects;
}

/**
 * Appends the pending commits to the remote `branch`, which must be at their base. Nothing is ever forced.
 *
 * @throws AppError `sync.pushRefused`, as when the branch has moved.
 */
export async function pushCommits(
  repository: Repository,
  endpoint: Endpoint,
  branch: string,
  { baseId, commits }: PendingHistory,
  onProgress?: ProgressListener,
): Promise<void> {
  const batch = new Map<string, GitObject>();
  let batchByteCount = 0;
  let oldCommitId = baseId;

  for (const [index, commit] of [...commits].reverse().entries()) {
    for (const object of await readNewObjects(repository, commit)) {
      batch.set(object.id, object);
      batchByteCount += object.content.length;
    }
    if (batchByteCount < PUSH_BATCH_BYTE_COUNT && index < commits.length - 1) continue;

    const packBytes = await encodePackBytes(repository.cryptography, [...batch.values()]);
    batch.clear();
    batchByteCount = 0;
    if (!oldCommitId) await updateRef(repository, FIRST_PUSH_REF, commit.id);
    await uploadPack(endpoint, { branch, oldCommitId, newCommitId: commit.id, packBytes });
    await recordSyncedCommit(repository, commit.id);
    await updateRef(repository, FIRST_PUSH_REF, undefined);
    oldCommitId = commit.id;
    onProgress?.({ completedCount: index + 1, totalCount: commits.length });
  }
}
