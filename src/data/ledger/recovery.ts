import { isNotNull } from 'drizzle-orm';

import { isSafePath } from '../../domain/records/paths';
import { createYielder } from '../../domain/scheduling';
import { encodeText } from '../bytes';
import { recordFiles } from '../database/schema/ledgerIndex';
import { GIT_DIRECTORY } from '../files/directories';
import { type Signature, stageCommit } from '../git/commits';
import { HEAD_REF, writeRef } from '../git/refs';
import { createRepository, initializeGitDirectory, type Repository, type Storage } from './repository';
import { getWorkingTreePath, listWorkingTreeFiles } from './workingTree';

const DAMAGED_REPOSITORY_DIRECTORY = 'damaged';

/** Stages the index's copy of each record file, and the working tree's copy of every file that the index lacks. */
async function stageSurvivingFiles({ database, fileSystem, objects, trees }: Repository): Promise<string> {
  const blobIdsByPath = new Map<string, string>();
  const yieldIfDue = createYielder();
  for (const { path, content } of database.select().from(recordFiles).where(isNotNull(recordFiles.content)).all()) {
    blobIdsByPath.set(path, await objects.stageObject('blob', encodeText(content ?? '')));
    await yieldIfDue();
  }
  for (const path of await listWorkingTreeFiles(fileSystem)) {
    if (blobIdsByPath.has(path) || !isSafePath(path)) continue;
    const bytes = await fileSystem.readFile(getWorkingTreePath(path));
    if (bytes) blobIdsByPath.set(path, await objects.stageObject('blob', bytes));
    await yieldIfDue();
  }
  return trees.stageEdits(
    undefined,
    [...blobIdsByPath].map(([path, blobId]) => ({ path, blobId })),
  );
}

/**
 * Starts a new history with one commit of every record that the device still has. The unreadable `.git` is moved
 * aside, not deleted. The next start-up projects the commit.
 */
export async function commitRecoverySnapshot(storage: Storage, author: Signature): Promise<void> {
  const repository = createRepository(storage);
  const { cryptography, fileSystem, index, journal, objects } = repository;
  journal.clearWrites();
  if (await fileSystem.getPathInfo(GIT_DIRECTORY)) {
    await fileSystem.movePath(GIT_DIRECTORY, `${DAMAGED_REPOSITORY_DIRECTORY}/${cryptography.createId()}.git`);
  }
  await initializeGitDirectory(repository);

  const treeId = await stageSurvivingFiles(repository);
  const commitId = await stageCommit(objects, { treeId, parentIds: [], author, message: 'Recover the ledger' });
  await objects.flushObjects();
  // The rows stay: the snapshot holds each of them, so projecting it from the empty tree replaces them all.
  index.updateState({ commitId: undefined });
  await writeRef(fileSystem, HEAD_REF, commitId);
}
