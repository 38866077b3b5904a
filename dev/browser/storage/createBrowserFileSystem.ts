import type LightningFs from '@isomorphic-git/lightning-fs';

import type { DirectoryEntry, FileSystem, PathInfo } from '../../../src/domain/platform/storage';

function hasErrorCode(error: unknown, ...codes: string[]): boolean {
  return codes.includes((error as { code: string }).code);
}

function getParentPath(path: string): string {
  return path.split('/').slice(0, -1).join('/');
}

export function createBrowserFileSystem(fs: LightningFs.PromisifiedFS, onChange: () => void): FileSystem {
  async function getPathInfo(path: string): Promise<PathInfo | undefined> {
    try {
      const stats = await fs.stat(`/${path}`);
      return { isDirectory: stats.isDirectory(), byteCount: stats.size };
    } catch (error) {
      if (hasErrorCode(error, 'ENOENT', 'ENOTDIR')) return undefined;
      throw error;
    }
  }

  async function readFile(path: string): Promise<Uint8Array<ArrayBuffer> | undefined> {
    const info = await getPathInfo(path);
    return info && !info.isDirectory ? new Uint8Array(await fs.readFile(`/${path}`)) : undefined;
  }

  async function createDirectory(path: string): Promise<void> {
    if (await getPathInfo(path)) return;
    await createDirectory(getParentPath(path));
    try {
      await fs.mkdir(`/${path}`);
    } catch (error) {
      // A concurrent write may have created it.
      if (!hasErrorCode(error, 'EEXIST')) throw error;
    }
    onChange();
  }

  async function writeFile(path: string, bytes: Uint8Array): Promise<void> {
    await createDirectory(getParentPath(path));
    // IndexedDB would store the whole buffer behind a view.
    await fs.writeFile(`/${path}`, new Uint8Array(bytes));
    onChange();
  }

  async function listDirectory(path: string): Promise<DirectoryEntry[]> {
    if (!(await getPathInfo(path))?.isDirectory) return [];
    const entries: DirectoryEntry[] = [];
    for (const name of await fs.readdir(`/${path}`)) {
      const info = await getPathInfo(`${path}/${name}`);
      if (info) entries.push({ name, isDirectory: info.isDirectory });
    }
    return entries;
  }

  async function deletePath(path: string): Promise<void> {
    const info = await getPathInfo(path);
    if (!info) return;
    for (const { name } of await listDirectory(path)) await deletePath(`${path}/${name}`);
    await (info.isDirectory ? fs.rmdir(`/${path}`) : fs.unlink(`/${path}`));
    onChange();
  }

  return {
    getPathInfo,
    readFile,
    createDirectory,
    writeFile,
    listDirectory,
    deletePath,
    async appendFile(path, bytes) {
      await writeFile(path, Buffer.concat([(await readFile(path)) ?? new Uint8Array(), bytes]));
    },
    async movePath(sourcePath, targetPath) {
      await createDirectory(getParentPath(targetPath));
      await fs.rename(`/${sourcePath}`, `/${targetPath}`);
      onChange();
    },
    getUri: async (path) => URL.createObjectURL(new Blob([(await readFile(path)) ?? ''])),
  };
}
