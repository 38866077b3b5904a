import { indexPack } from 'isomorphic-git';

import type { Cryptography } from '../../domain/platform/device';
import type { FileSystem } from '../../domain/platform/storage';
import { createYielder, type ProgressListener } from '../../domain/scheduling';
import { createSyncError } from '../../domain/sync/syncErrors';
import { TEMPORARY_DIRECTORY } from '../files/directories';
import { createGitFileSystem } from './gitFileSystem';
import type { GitObject } from './objects';
import { type ObjectStore, readPackedObject } from './objectStore';
import { getPackName, hasValidChecksum } from './packs';

/** A pack with no more objects than this is unpacked, as in git, so that frequent syncs do not leave many packs. */
const MAX_UNPACKED_OBJECT_COUNT = 200;

interface PackStorage {
  cryptography: Cryptography;
  fileSystem: FileSystem;
  objects: ObjectStore;
}

export interface ReceivedPack {
  objectIds: Set<string>;
  isUnpacked: boolean;
}

/**
 * Verifies and indexes `packBytes` in a temporary directory, then adds its objects to the repository.
 *
 * @throws AppError `sync.unreachable` if the pack is truncated or corrupt. Nothing is stored then.
 */
export async function storeReceivedPack(
  { cryptography, fileSystem, objects }: PackStorage,
  packBytes: Uint8Array,
  onProgress?: ProgressListener,
): Promise<ReceivedPack> {
  if (!(await hasValidChecksum(cryptography, packBytes))) throw createSyncError('unreachable', 'Bad pack checksum');

  const name = getPackName(packBytes);
  const gitdir = `${TEMPORARY_DIRECTORY}/fetch-${cryptography.createId()}`;
  const gitOptions = { fs: createGitFileSystem(fileSystem), gitdir, cache: {} };
  const yieldIfDue = createYielder();
  try {
    await fileSystem.writeFile(`${gitdir}/objects/pack/${name}.pack`, packBytes);
    const { oids } = await indexPack({
      ...gitOptions,
      dir: gitdir,
      filepath: `objects/pack/${name}.pack`,
      onProgress({ phase, loaded, total }) {
        if (phase === 'Receiving objects') onProgress?.({ completedCount: loaded, totalCount: total });
        return yieldIfDue();
      },
    });

    const isUnpacked = oids.length <= MAX_UNPACKED_OBJECT_COUNT;
    if (isUnpacked) {
      const looseObjects: GitObject[] = [];
      for (const id of oids) {
        looseObjects.push(await readPackedObject(gitOptions, id));
        await yieldIfDue();
      }
      await objects.writeLooseObjects(looseObjects);
    } else {
      const indexBytes = await gitOptions.fs.promises.readFile(`${gitdir}/objects/pack/${name}.idx`);
      await objects.writePack({ name, packBytes, indexBytes });
    }
    return { objectIds: new Set(oids), isUnpacked };
  } finally {
    await fileSystem.deletePath(gitdir);
  }
}
