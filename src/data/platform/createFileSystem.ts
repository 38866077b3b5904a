import { Directory, File, Paths } from 'expo-file-system';

import type { FileSystem } from '../../domain/platform/storage';
import { toNativeBytes } from './toNativeBytes';

const ROOT_DIRECTORY_NAME = 'storage';

function ensureDirectory(uri: string): void {
  if (!Paths.info(uri).exists) new Directory(uri).create({ intermediates: true });
}

function ensureParentDirectory(uri: string): void {
  ensureDirectory(uri.slice(0, uri.lastIndexOf('/')));
}

/** Uses the synchronous calls: git reads many small files, and a thread switch costs more than each read. */
export function createFileSystem(): FileSystem {
  const rootUri = Paths.join(Paths.document, ROOT_DIRECTORY_NAME);

  // `Paths.join` leaves `[`, `]` and `|` unescaped, and Android's URI parser throws on them.
  function buildUri(path: string): string {
    return [rootUri, ...path.split('/').filter(Boolean).map(encodeURIComponent)].join('/');
  }

  function writeBytes(path: string, bytes: Uint8Array, options: { append: boolean }): void {
    const uri = buildUri(path);
    ensureParentDirectory(uri);
    new File(uri).write(toNativeBytes(bytes), options);
  }

  function findEntry(path: string): File | Directory | undefined {
    const uri = buildUri(path);
    const { exists, isDirectory } = Paths.info(uri);
    if (!exists) return undefined;
    return isDirectory ? new Directory(uri) : new File(uri);
  }

  return {
    async readFile(path) {
      const entry = findEntry(path);
      return entry instanceof File ? entry.bytesSync() : undefined;
    },
    writeFile: async (path, bytes) => writeBytes(path, bytes, { append: false }),
    appendFile: async (path, bytes) => writeBytes(path, bytes, { append: true }),
    async movePath(sourcePath, targetPath) {
      // Checked first, because iOS deletes the target before it looks for the source.
      const source = findEntry(sourcePath);
      if (!source) throw new Error(`Nothing exists at sourcePath ${sourcePath}`);
      const targetUri = buildUri(targetPath);
      ensureParentDirectory(targetUri);
      source.moveSync(source instanceof File ? new File(targetUri) : new Directory(targetUri), { overwrite: true });
    },
    deletePath: async (path) => findEntry(path)?.delete(),
    createDirectory: async (path) => ensureDirectory(buildUri(path)),
    async listDirectory(path) {
      const entry = findEntry(path);
      if (!(entry instanceof Directory)) return [];
      return entry.list().map((child) => ({ name: child.name, isDirectory: child instanceof Directory }));
    },
    async getPathInfo(path) {
      const entry = findEntry(path);
      if (!entry) return undefined;
      return entry instanceof File
        ? { isDirectory: false, byteCount: entry.size }
        : { isDirectory: true, byteCount: 0 };
    },
    getUri: async (path) => buildUri(path),
  };
}
