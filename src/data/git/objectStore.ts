import { Errors, type PromiseFsClient, readObject as readStoredObject } from 'isomorphic-git';

import { splitIntoChunks } from '../../domain/collections';
import { AppError, getTechnicalMessage } from '../../domain/errors';
import type { Cryptography } from '../../domain/platform/device';
import type { FileSystem } from '../../domain/platform/storage';
import { createYielder } from '../../domain/scheduling';
import { GIT_DIRECTORY, PACK_DIRECTORY } from '../files/directories';
import type { WriteJournal } from '../files/writeJournal';
import { createGitFileSystem } from './gitFileSystem';
import {
  buildObject,
  decodeLooseObject,
  encodeLooseObject,
  getLooseObjectPath,
  type GitObject,
  MAX_SMALL_BLOB_BYTE_COUNT,
  type ObjectType,
} from './objects';
import { encodePack, type Pack } from './packs';

/** A flush with more blobs than this, such as an import, writes packs instead of one file for each. */
const MAX_LOOSE_BLOB_COUNT = 100;
const MAX_PACK_OBJECT_COUNT = 5_000;

/** The arguments that every isomorphic-git call on the ledger's repository takes. */
export interface GitOptions {
  fs: PromiseFsClient;
  gitdir: string;
  cache: object;
}

/** Git's object database. Reading needs no lock; staging and flushing need the ledger's write lock. */
export interface ObjectStore {
  getGitOptions(): GitOptions;
  /** Resolves to undefined if the object is not on this device. Rejects with `ledger.damaged` if it is corrupt. */
  findObject(objectId: string): Promise<GitObject | undefined>;
  /** Does not read a loose object, so it is cheap for a receipt. */
  hasObject(objectId: string): Promise<boolean>;
  /** Like `findObject`, but a missing object is also `ledger.damaged`. */
  readObject(objectId: string): Promise<GitObject>;
  /** Makes the object readable at once, and resolves to its id. It is on disk after `flushObjects`. */
  stageObject(type: ObjectType, content: Uint8Array): Promise<string>;
  flushObjects(): Promise<void>;
  /** Frees staged objects, which stay in memory after a flush so that the projection need not read them back. */
  releaseStagedObjects(): void;
  /** Writes `objects` to disk at once. Needs no lock. */
  writeLooseObjects(objects: readonly GitObject[]): Promise<void>;
  writePack(pack: Pack): Promise<void>;
  /** Frees the packs that isomorphic-git holds in memory, and lists the pack directory again on the next read. */
  releasePackCache(): void;
}

/** @throws Errors.NotFoundError */
export async function readPackedObject(gitOptions: GitOptions, id: string): Promise<GitObject> {
  const { type, object } = await readStoredObject({ ...gitOptions, oid: id, format: 'content' });
  return { id, type: type as ObjectType, content: object as Uint8Array };
}

export function createObjectStore(
  fileSystem: FileSystem,
  cryptography: Cryptography,
  journal: WriteJournal,
): ObjectStore {
  let gitOptions: GitOptions = { fs: createGitFileSystem(fileSystem), gitdir: GIT_DIRECTORY, cache: {} };
  const stagedObjects = new Map<string, GitObject>();
  let unflushedObjects: GitObject[] = [];

  /** isomorphic-git looks in the packs first for an object written after it listed the loose ones. */
  async function findLooseObject(id: string): Promise<GitObject | undefined> {
    const fileBytes = await fileSystem.readFile(getLooseObjectPath(id));
    const object = fileBytes && (await decodeLooseObject(cryptography, fileBytes));
    if (object && object.id !== id) throw new Error(`The content of the loose object has the id ${object.id}`);
    return object;
  }

  async function findObject(id: string): Promise<GitObject | undefined> {
    const stagedObject = stagedObjects.get(id);
    if (stagedObject) return stagedObject;
    try {
      return (await findLooseObject(id)) ?? (await readPackedObject(gitOptions, id));
    } catch (error) {
      if (error instanceof Errors.NotFoundError) return undefined;
      throw new AppError('ledger.damaged', { objectId: id, cause: getTechnicalMessage(error) }, { cause: error });
    }
  }

  async function writeLooseObjects(objects: readonly GitObject[]): Promise<void> {
    const writes = objects.map((object) => ({ path: getLooseObjectPath(object.id), bytes: encodeLooseObject(object) }));
    journal.recordWrites(writes);
    const yieldIfDue = createYielder();
    for (const { path, bytes } of writes) {
      await fileSystem.writeFile(path, bytes);
      await yieldIfDue();
    }
  }

  async function writePack({ name, packBytes, indexBytes }: Pack): Promise<void> {
    // Readers find a pack through its index, so the index is written last.
    await gitOptions.fs.promises.writeFile(`${PACK_DIRECTORY}/${name}.pack`, packBytes);
    await gitOptions.fs.promises.writeFile(`${PACK_DIRECTORY}/${name}.idx`, indexBytes);
  }

  return {
    findObject,
    writeLooseObjects,
    writePack,
    getGitOptions: () => gitOptions,
    async hasObject(objectId) {
      return (
        ((await fileSystem.getPathInfo(getLooseObjectPath(objectId))) ?? (await findObject(objectId))) !== undefined
      );
    },
    async readObject(objectId) {
      const object = await findObject(objectId);
      if (!object) throw new AppError('ledger.damaged', { objectId, cause: 'The object is missing' });
      return object;
    },
    async stageObject(type, content) {
      const object = await buildObject(cryptography, type, content);
      if (type === 'blob' && content.length > MAX_SMALL_BLOB_BYTE_COUNT) {
        // Written now, so that a commit with many receipts does not hold them all in memory.
        await writeLooseObjects([object]);
      } else if (!stagedObjects.has(object.id)) {
        stagedObjects.set(object.id, object);
        unflushedObjects.push(object);
      }
      return object.id;
    },
    async flushObjects() {
      const blobs = unflushedObjects.filter(({ type }) => type === 'blob');
      if (blobs.length > MAX_LOOSE_BLOB_COUNT) {
        for (const chunk of splitIntoChunks(blobs, MAX_PACK_OBJECT_COUNT)) {
          await writePack(await encodePack(cryptography, chunk));
        }
        // Trees and commits stay loose, so that the next save opens no pack.
        unflushedObjects = unflushedObjects.filter(({ type }) => type !== 'blob');
      }
      await writeLooseObjects(unflushedObjects);
      unflushedObjects = [];
    },
    releaseStagedObjects() {
      stagedObjects.clear();
      unflushedObjects = [];
    },
    releasePackCache() {
      gitOptions = { ...gitOptions, fs: createGitFileSystem(fileSystem), cache: {} };
    },
  };
}
