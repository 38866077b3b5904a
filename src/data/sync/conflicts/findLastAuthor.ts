import { createYielder } from '../../../domain/scheduling';
import { type Commit, findCommit, readCommit, type Signature } from '../../git/commits';
import type { Repository } from '../../ledger/repository';

const MAX_SEARCH_DEPTH = 200;

/** Finds who last changed any of `paths` as of `commitId`, as `git log -1` does, within the history on this device. */
export async function findLastAuthor(
  { objects, trees }: Repository,
  commitId: string,
  paths: readonly string[],
): Promise<Signature> {
  async function readBlobIds({ treeId }: Commit): Promise<string> {
    const entries = await Promise.all(paths.map((path) => trees.findEntry(treeId, path)));
    return entries.map((entry) => entry?.id).join();
  }

  async function findUnchangedParent({ parentIds }: Commit, blobIds: string): Promise<Commit | undefined> {
    for (const parentId of parentIds) {
      const parent = await findCommit(objects, parentId);
      if (parent && (await readBlobIds(parent)) === blobIds) return parent;
    }
    return undefined;
  }

  let commit = await readCommit(objects, commitId);
  const blobIds = await readBlobIds(commit);
  const yieldIfDue = createYielder();
  for (let depth = 0; depth < MAX_SEARCH_DEPTH; depth++) {
    const parent = await findUnchangedParent(commit, blobIds);
    if (!parent) break;
    commit = parent;
    await yieldIfDue();
  }
  return commit.author;
}
