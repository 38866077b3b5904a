import { groupItems } from '../../domain/collections';
import { AppError } from '../../domain/errors';
import { createYielder } from '../../domain/scheduling';
import type { ObjectStore } from './objectStore';
import {
  buildTreeEntry,
  decodeTree,
  DIRECTORY_MODE,
  encodeTree,
  FILE_MODE,
  isDirectoryMode,
  sortTreeEntries,
  type TreeEntry,
} from './treeFormat';

/** The cache is emptied when it holds more entries than this, in all its trees together. */
const MAX_CACHED_ENTRY_COUNT = 20_000;

/** Sets the file at `path` to `blobId`, or deletes it if that is undefined. */
export interface TreeEdit {
  path: string;
  blobId: string | undefined;
}

/** An undefined tree id stands for the empty tree. */
export interface TreeStore {
  readTree(treeId: string | undefined): Promise<readonly TreeEntry[]>;
  findEntry(treeId: string | undefined, path: string): Promise<TreeEntry | undefined>;
  /**
   * Stages the trees on the edited paths, and resolves to the new root's id. Of two edits to one path the later wins.
   *
   * @throws AppError `ledger.pathOccupied` if an edit would replace a directory with a file, or the reverse.
   */
  stageEdits(treeId: string | undefined, edits: readonly TreeEdit[]): Promise<string>;
}

export function createTreeStore(objects: ObjectStore): TreeStore {
  const cachedTrees = new Map<string, readonly TreeEntry[]>();
  let cachedEntryCount = 0;

  function cacheTree(treeId: string, entries: readonly TreeEntry[]): readonly TreeEntry[] {
    if (cachedEntryCount > MAX_CACHED_ENTRY_COUNT) {
      cachedTrees.clear();
      cachedEntryCount = 0;
    }
    cachedTrees.set(treeId, entries);
    cachedEntryCount += entries.length;
    return entries;
  }

  async function readTree(treeId: string | undefined): Promise<readonly TreeEntry[]> {
    if (treeId === undefined) return [];
    return cachedTrees.get(treeId) ?? cacheTree(treeId, decodeTree((await objects.readObject(treeId)).content));
  }

  async function stageTree(entries: readonly TreeEntry[]): Promise<string> {
    const treeId = await objects.stageObject('tree', encodeTree(entries));
    cacheTree(treeId, entries);
    return treeId;
  }

  async function stageEdits(rootId: string | undefined, allEdits: readonly TreeEdit[]): Promise<string> {
    const yieldIfDue = createYielder();

    async function editDirectory(
      prefix: string,
      treeId: string | undefined,
      edits: readonly TreeEdit[],
    ): Promise<TreeEntry[]> {
      const editsByName = groupItems(edits, ({ path }) => path.slice(prefix.length).split('/', 1)[0] ?? '');
      const oldEntries = await readTree(treeId);
      const entries = oldEntries.filter(({ name }) => !editsByName.has(name));
      const editedEntries = new Map(
        oldEntries.filter(({ name }) => editsByName.has(name)).map((entry) => [entry.name, entry]),
      );
      for (const [name, nameEdits] of editsByName) {
        const entry = await editEntry(prefix, name, editedEntries.get(name), nameEdits);
        if (entry) entries.push(entry);
        await yieldIfDue();
      }
      return sortTreeEntries(entries);
    }

    async function editEntry(
      prefix: string,
      name: string,
      oldEntry: TreeEntry | undefined,
      edits: readonly TreeEdit[],
    ): Promise<TreeEntry | undefined> {
      const path = prefix + name;
      const isDirectory = oldEntry ? isDirectoryMode(oldEntry.mode) : edits[0]?.path !== path;
      if (edits.some((edit) => (edit.path !== path) !== isDirectory))
        throw new AppError('ledger.pathOccupied', { path });
      if (!isDirectory) {
        const blobId = edits.at(-1)?.blobId;
        return blobId === undefined ? undefined : buildTreeEntry(name, FILE_MODE, blobId);
      }
      const entries = await editDirectory(`${path}/`, oldEntry?.id, edits);
      return entries.length === 0 ? undefined : buildTreeEntry(name, DIRECTORY_MODE, await stageTree(entries));
    }

    return stageTree(await editDirectory('', rootId, allEdits));
  }

  return {
    readTree,
    stageEdits,
    async findEntry(rootId, path) {
      let treeId = rootId;
      let entry: TreeEntry | undefined;
      for (const segment of path.split('/')) {
        entry = (await readTree(treeId)).find(({ name }) => name === segment);
        treeId = entry && isDirectoryMode(entry.mode) ? entry.id : undefined;
      }
      return entry;
    },
  };
}
