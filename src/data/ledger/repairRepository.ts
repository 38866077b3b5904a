import { AppError } from '../../domain/errors';
import { SETTINGS_PATH } from '../../domain/records/paths';
import type { ProgressListener } from '../../domain/scheduling';
import { readCommit, readTreeId } from '../git/commits';
import { HEAD_REF, readRef, writeRef } from '../git/refs';
import { projectCommit } from './projectCommit';
import { initializeGitDirectory, type Repository } from './repository';
import { getWorkingTreePath } from './workingTree';

/** How many of the latest ref updates a power cut is assumed to be able to lose. */
const MAX_LOST_UPDATE_COUNT = 40;

async function isRecentAncestor({ objects }: Repository, ancestorId: string, commitId: string): Promise<boolean> {
  let currentId: string | undefined = commitId;
  for (let depth = 0; depth < MAX_LOST_UPDATE_COUNT && currentId && (await objects.findObject(currentId)); depth++) {
    currentId = (await readCommit(objects, currentId)).parentIds[0];
    if (currentId === ancestorId) return true;
  }
  return false;
}

/** The indexed commit was acknowledged, so it replaces a ref that is missing, truncated or behind it. */
async function repairHeadRef(repository: Repository): Promise<string | undefined> {
  const { fileSystem, index } = repository;
  const refId = await readRef(fileSystem, HEAD_REF);
  const indexedId = index.getState().commitId;
  if (!indexedId || refId === indexedId) return refId;
  if (refId && !(await isRecentAncestor(repository, refId, indexedId))) return refId;

  await writeRef(fileSystem, HEAD_REF, indexedId);
  // A sync may have been moving the projections back to `refId`. Projecting from there undoes any part of that.
  if (refId) index.updateState({ commitId: refId });
  return indexedId;
}

/**
 * Repairs what a crash or a power cut can leave behind, and resolves to the head commit's id.
 *
 * @throws AppError `ledger.damaged` if the head cannot be read. Nothing has been erased then.
 */
export async function repairRepository(
  repository: Repository,
  onProgress?: ProgressListener,
): Promise<string | undefined> {
  const { fileSystem, index, journal, objects, trees } = repository;
  await journal.replayWrites();
  await initializeGitDirectory(repository);
  const headId = await repairHeadRef(repository);
  if (!headId) {
    const hasLedgerFiles = await fileSystem.getPathInfo(getWorkingTreePath(SETTINGS_PATH));
    if (hasLedgerFiles) throw new AppError('ledger.damaged', { cause: `${HEAD_REF} is missing` });
    return undefined;
  }
  await trees.readTree(await readTreeId(objects, headId));
  if (headId !== index.getState().commitId) await projectCommit(repository, headId, onProgress);
  return headId;
}
