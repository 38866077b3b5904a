import fs from 'node:fs';
import { dirname } from 'node:path';
import { pathToFileURL } from 'node:url';

import type { FileSystem } from '../../src/domain/platform/storage';

const MISSING_PATH_CODES = ['ENOENT', 'ENOTDIR', 'EISDIR'];

function getErrorCode(error: unknown): string {
  return (error as NodeJS.ErrnoException).code ?? '';
}

function readIfPresent<Result>(read: () => Result): Result | undefined {
  try {
    return read();
  } catch (error) {
    if (MISSING_PATH_CODES.includes(getErrorCode(error))) return undefined;
    throw error;
  }
}

/** Tries the write first, because the parent directory nearly always exists. */
function writeWithParents(absolutePath: string, write: (absolutePath: string) => void): void {
  try {
    write(absolutePath);
  } catch (error) {
    if (getErrorCode(error) !== 'ENOENT') throw error;
    fs.mkdirSync(dirname(absolutePath), { recursive: true });
    write(absolutePath);
  }
}

/** Uses synchronous calls, as the phone's adapter does. */
export function createNodeFileSystem(rootDirectory: string): FileSystem {
  const resolvePath = (path: string): string => `${rootDirectory}/${path}`;

  return {
    async readFile(path) {
      const buffer = readIfPresent(() => fs.readFileSync(resolvePath(path)));
      // A phone returns a plain Uint8Array, which lacks Buffer's methods.
      return buffer && new Uint8Array(buffer.buffer, buffer.byteOffset, buffer.byteLength);
    },
    async writeFile(path, bytes) {
      writeWithParents(resolvePath(path), (target) => fs.writeFileSync(target, bytes));
    },
    async appendFile(path, bytes) {
      writeWithParents(resolvePath(path), (target) => fs.appendFileSync(target, bytes));
    },
    async movePath(sourcePath, targetPath) {
      writeWithParents(resolvePath(targetPath), (target) => fs.renameSync(resolvePath(sourcePath), target));
    },
    async deletePath(path) {
      fs.rmSync(resolvePath(path), { recursive: true, force: true });
    },
    async createDirectory(path) {
      fs.mkdirSync(resolvePath(path), { recursive: true });
    },
    async listDirectory(path) {
      const entries = readIfPresent(() => fs.readdirSync(resolvePath(path), { withFileTypes: true })) ?? [];
      return entries.map((entry) => ({ name: entry.name, isDirectory: entry.isDirectory() }));
    },
    async getPathInfo(path) {
      const stats = readIfPresent(() => fs.statSync(resolvePath(path), { throwIfNoEntry: false }));
      return stats && { isDirectory: stats.isDirectory(), byteCount: stats.isDirectory() ? 0 : stats.size };
    },
    getUri: async (path) => pathToFileURL(resolvePath(path)).href,
  };
}
