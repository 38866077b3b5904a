import type { FileSystem } from '../../domain/platform/storage';
import { TEMPORARY_DIRECTORY } from './directories';

/** Returns `fileSystem` with a `writeFile` that an interrupted process never leaves half written. */
export function createAtomicFileSystem(fileSystem: FileSystem): FileSystem {
  let writeCount = 0;
  return {
    ...fileSystem,
    async writeFile(path, bytes) {
      const temporaryPath = `${TEMPORARY_DIRECTORY}/write-${++writeCount}`;
      await fileSystem.writeFile(temporaryPath, bytes);
      await fileSystem.movePath(temporaryPath, path);
    },
  };
}
