import { isSafeName, isSafePath } from '../../domain/records/paths';
import { createYielder } from '../../domain/scheduling';
import { isDirectoryMode, isFileMode, type TreeEntry } from './treeFormat';
import type { TreeStore } from './treeStore';

export interface FileVersion {
  blobId: string;
  /** False for a symbolic link, a submodule or an unsafe name, none of which may be written to disk. */
  isSafe: boolean;
}

export interface PathChange {
  path: string;
  before: FileVersion | undefined;
  after: FileVersion | undefined;
}

/**
 * Lists the files that differ between two trees, reading only the subtrees that differ. With an undefined `oldRootId`
 * it lists every file. A directory with an unsafe name is reported as one unsafe file.
 */
export async function diffTrees(
  trees: TreeStore,
  oldRootId: string | undefined,
  newRootId: string | undefined,
): Promise<PathChange[]> {
  const changes: PathChange[] = [];
  const yieldIfDue = createYielder();

  async function diffEntries(
    prefix: string,
    entry: TreeEntry,
    oldEntry?: TreeEntry,
    newEntry?: TreeEntry,
  ): Promise<void> {
    const path = prefix + entry.name;
    const hasSafePath = isSafeName(entry.name) && isSafePath(path);
    if (hasSafePath && isDirectoryMode(entry.mode)) return diffDirectories(`${path}/`, oldEntry?.id, newEntry?.id);
    const [before, after] = [oldEntry, newEntry].map(
      (version) => version && { blobId: version.id, isSafe: hasSafePath && isFileMode(version.mode) },
    );
    changes.push({ path, before, after });
  }

  async function diffDirectories(prefix: string, oldTreeId?: string, newTreeId?: string): Promise<void> {
    if (oldTreeId === newTreeId) return;
    const oldEntries = new Map((await trees.readTree(oldTreeId)).map((entry) => [entry.sortKey, entry]));
    for (const newEntry of await trees.readTree(newTreeId)) {
      const oldEntry = oldEntries.get(newEntry.sortKey);
      oldEntries.delete(newEntry.sortKey);
      if (oldEntry?.id === newEntry.id && oldEntry.mode === newEntry.mode) continue;
      await diffEntries(prefix, newEntry, oldEntry, newEntry);
    }
    for (const oldEntry of oldEntries.values()) await diffEntries(prefix, oldEntry, oldEntry, undefined);
    await yieldIfDue();
  }

  await diffDirectories('', oldRootId, newRootId);
  return changes;
}
