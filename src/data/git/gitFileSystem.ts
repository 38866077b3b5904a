import type { PromiseFsClient } from 'isomorphic-git';

import type { FileSystem, PathInfo } from '../../domain/platform/storage';
import { decodeText, encodeText } from '../bytes';
import { GIT_DIRECTORY, PACK_DIRECTORY } from '../files/directories';

type EncodingOption = string | { encoding?: string } | undefined;

function createMissingPathError(path: string): Error {
  return Object.assign(new Error(`ENOENT: no such file or directory: ${path}`), { code: 'ENOENT' });
}

function buildStats({ isDirectory, byteCount }: PathInfo): object {
  return {
    size: byteCount,
    mode: isDirectory ? 0o40000 : 0o100644,
    isDirectory: () => isDirectory,
    isFile: () => !isDirectory,
    isSymbolicLink: () => false,
  };
}

function rejectSymbolicLink(path: string): Promise<never> {
  return Promise.reject(new Error(`Symbolic links are not supported: ${path}`));
}

/** Adapts `fileSystem` to the interface that isomorphic-git expects. Write and delete packs only through it. */
export function createGitFileSystem(fileSystem: FileSystem): PromiseFsClient {
  // isomorphic-git lists the pack directory for every packed object that it reads.
  let packFileNames: Promise<string[]> | undefined;

  async function listNames(path: string): Promise<string[]> {
    return (await fileSystem.listDirectory(path)).map(({ name }) => name);
  }

  async function changePath(path: string, change: Promise<void>): Promise<void> {
    await change;
    if (path.startsWith(PACK_DIRECTORY)) packFileNames = undefined;
  }

  async function getStats(path: string): Promise<object> {
    // Every isomorphic-git call begins with this probe.
    if (path === GIT_DIRECTORY) return buildStats({ isDirectory: true, byteCount: 0 });
    const info = await fileSystem.getPathInfo(path);
    if (!info) throw createMissingPathError(path);
    return buildStats(info);
  }

  return {
    promises: {
      async readFile(path: string | undefined, option: EncodingOption) {
        // isomorphic-git calls this with no path to learn whether it returns a promise.
        if (path === undefined) return undefined;
        const bytes = await fileSystem.readFile(path);
        if (!bytes) throw createMissingPathError(path);
        return (typeof option === 'string' ? option : option?.encoding) ? decodeText(bytes) : bytes;
      },
      writeFile: (path: string, content: Uint8Array | string) =>
        changePath(path, fileSystem.writeFile(path, typeof content === 'string' ? encodeText(content) : content)),
      unlink: (path: string) => changePath(path, fileSystem.deletePath(path)),
      rmdir: (path: string) => changePath(path, fileSystem.deletePath(path)),
      readdir: (path: string) => (path === PACK_DIRECTORY ? (packFileNames ??= listNames(path)) : listNames(path)),
      mkdir: (path: string) => fileSystem.createDirectory(path),
      stat: getStats,
      lstat: getStats,
      readlink: rejectSymbolicLink,
      symlink: rejectSymbolicLink,
    },
  };
}
