import { Mutex } from 'async-mutex';

import { groupItems } from '../../domain/collections';
import type { Cryptography } from '../../domain/platform/device';
import type { FileSystem } from '../../domain/platform/storage';
import { createYielder } from '../../domain/scheduling';
import { GIT_DIRECTORY, PACK_DIRECTORY } from '../files/directories';
import { getLooseObjectPath, type GitObject, MAX_SMALL_BLOB_BYTE_COUNT } from './objects';
import type { ObjectStore } from './objectStore';
import { encodePack, hasValidChecksum, listIndexedObjectIds } from './packs';

/** About 170 saves. Fewer loose objects than this are left as they are. */
export const PACKING_BATCH_SIZE = 1_000;
const OBJECT_DIRECTORY = `${GIT_DIRECTORY}/objects`;
/** No reader looks here, so a pack that a power cut truncated does no harm. */
export const UNVERIFIED_PACK_DIRECTORY = `${GIT_DIRECTORY}/unverified-packs`;

interface PackerDependencies {
  cryptography: Cryptography;
  fileSystem: FileSystem;
  objects: ObjectStore;
  /** Resolves to the objects that must stay loose. */
  listExcludedIds(): Promise<Set<string>>;
}

/**
 * Returns the function that packs one batch of loose objects, and resolves to whether there was one. The file API has
 * no fsync, so the loose copies are deleted only at a later launch, once the pack has been read back and verified.
 */
export function createObjectPacker(dependencies: PackerDependencies): () => Promise<boolean> {
  const { cryptography, fileSystem, objects, listExcludedIds } = dependencies;
  const mutex = new Mutex();
  const yieldIfDue = createYielder();
  const visitedIds = new Set<string>();
  let hasInstalledEarlierPacks = false;

  async function readVerifiedFile(fileName: string): Promise<Uint8Array | undefined> {
    const bytes = await fileSystem.readFile(`${UNVERIFIED_PACK_DIRECTORY}/${fileName}`);
    return bytes && (await hasValidChecksum(cryptography, bytes)) ? bytes : undefined;
  }

  async function installPack(name: string, excludedIds: Set<string>): Promise<void> {
    const indexBytes = await readVerifiedFile(`${name}.idx`);
    if (!indexBytes || !(await readVerifiedFile(`${name}.pack`))) return;
    for (const fileName of [`${name}.pack`, `${name}.idx`]) {
      await fileSystem.movePath(`${UNVERIFIED_PACK_DIRECTORY}/${fileName}`, `${PACK_DIRECTORY}/${fileName}`);
    }
    objects.releasePackCache();
    for (const id of listIndexedObjectIds(indexBytes)) {
      if (!excludedIds.has(id)) await fileSystem.deletePath(getLooseObjectPath(id));
      await yieldIfDue();
    }
  }

  async function installEarlierPacks(excludedIds: Set<string>): Promise<void> {
    for (const { name } of await fileSystem.listDirectory(UNVERIFIED_PACK_DIRECTORY)) {
      if (name.endsWith('.idx')) await installPack(name.replace('.idx', ''), excludedIds);
    }
    await fileSystem.deletePath(UNVERIFIED_PACK_DIRECTORY);
    hasInstalledEarlierPacks = true;
  }

  async function findBatch(excludedIds: Set<string>): Promise<string[] | undefined> {
    const ids: string[] = [];
    for (const { name: prefix } of await fileSystem.listDirectory(OBJECT_DIRECTORY)) {
      if (prefix.length !== 2) continue;
      const entries = await fileSystem.listDirectory(`${OBJECT_DIRECTORY}/${prefix}`);
      ids.push(...entries.map(({ name }) => prefix + name).filter((id) => !excludedIds.has(id) && !visitedIds.has(id)));
      if (ids.length >= PACKING_BATCH_SIZE) return ids;
      await yieldIfDue();
    }
    return undefined;
  }

  async function packBatch(ids: readonly string[]): Promise<void> {
    const batch: GitObject[] = [];
    for (const id of ids) {
      // Marked first, so that an unreadable object does not fail every later batch.
      visitedIds.add(id);
      const object = await objects.readObject(id);
      if (object.type !== 'blob' || object.content.length <= MAX_SMALL_BLOB_BYTE_COUNT) batch.push(object);
      await yieldIfDue();
    }
    // A pack is read whole, and old trees are most of the bytes but are seldom read, so they get their own.
    for (const group of groupItems(batch, ({ type }) => type === 'tree').values()) {
      const { name, packBytes, indexBytes } = await encodePack(cryptography, group);
      await fileSystem.writeFile(`${UNVERIFIED_PACK_DIRECTORY}/${name}.pack`, packBytes);
      await fileSystem.writeFile(`${UNVERIFIED_PACK_DIRECTORY}/${name}.idx`, indexBytes);
    }
  }

  return () =>
    mutex.runExclusive(async () => {
      const excludedIds = await listExcludedIds();
      if (!hasInstalledEarlierPacks) await installEarlierPacks(excludedIds);
      const ids = await findBatch(excludedIds);
      if (ids) await packBatch(ids);
      return ids !== undefined;
    });
}
