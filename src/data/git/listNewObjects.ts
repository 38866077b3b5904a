import { isDirectoryMode } from './treeFormat';
import type { TreeStore } from './treeStore';

export interface NewObjects {
  treeIds: string[];
  blobIds: string[];
}

/** Lists the objects of the tree `newRootId` that `oldRootId` does not have at the same path. */
export async function listNewObjects(
  trees: TreeStore,
  oldRootId: string | undefined,
  newRootId: string | undefined,
): Promise<NewObjects> {
  const newObjects: NewObjects = { treeIds: [], blobIds: [] };

  async function visitTree(oldTreeId: string | undefined, newTreeId: string): Promise<void> {
    newObjects.treeIds.push(newTreeId);
    const oldIds = new Map((await trees.readTree(oldTreeId)).map(({ sortKey, id }) => [sortKey, id]));
    for (const { sortKey, mode, id } of await trees.readTree(newTreeId)) {
      if (oldIds.get(sortKey) === id) continue;
      if (isDirectoryMode(mode)) await visitTree(oldIds.get(sortKey), id);
      else newObjects.blobIds.push(id);
    }
  }

  if (newRootId !== undefined && newRootId !== oldRootId) await visitTree(oldRootId, newRootId);
  return newObjects;
}
