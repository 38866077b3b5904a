import type { FileSystem } from '../../domain/platform/storage';
import { TEMPORARY_DIRECTORY } from './directories';

export interface AtomicFileSystem extends FileSystem {
  /** Faster, for a file that is written again after an interruption. */
  writeFileInPlace: FileSystem['writeFile'];
}

/** Returns `fileSystem` with a `writeFile` that an interrupted process never leaves half written. */
export function createAtomicFileSystem(fileSystem: FileSystem): AtomicFileSystem {
  let writeCount = 0;
  return {
    ...fileSystem,
    writeFileInPlace: fileSystem.writeFile,
    async writeFile(path, bytes) {
      const temporaryPath = `${TEMPORARY_DIRECTORY}/write-${++writeCount}`;
      await fileSystem.writeFile(temporaryPath, bytes);
      await fileSystem.movePath(temporaryPath, path);
    },
  };
}
