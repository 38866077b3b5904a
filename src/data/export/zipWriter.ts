import { deflateSync, Zip, ZipPassThrough } from 'fflate';

import type { FileSystem } from '../../domain/platform/storage';
import { concatBytes } from '../bytes';

export const DEFLATE_METHOD = 8;
const MAX_BUFFERED_BYTE_COUNT = 512 * 1024;

export interface ZipWriter {
  addFile(entryPath: string, bytes: Uint8Array): Promise<void>;
  /** Writes the central directory, with ZIP64 records above 65,535 entries. */
  finishZip(): Promise<void>;
}

/**
 * Uses deflate's uncompressed blocks. Compressing without a JIT is slow and gains little on JPEGs and small records,
 * and Java's unzippers refuse the method "stored" in a streamed zip.
 */
class UncompressedEntry extends ZipPassThrough {
  override compression = DEFLATE_METHOD;

  protected override process(wholeFile: Uint8Array): void {
    this.ondata(null, deflateSync(wholeFile, { level: 0 }), true);
  }
}

/** Appends to the file at `zipPath` as entries arrive, so that only the central directory stays in memory. */
export function createZipWriter(fileSystem: FileSystem, zipPath: string, modifiedAt: Date): ZipWriter {
  const chunks: Uint8Array[] = [];
  let bufferedByteCount = 0;
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
    bufferedByteCount += chunk.length;
  });

  function flushChunks(): Promise<void> {
    bufferedByteCount = 0;
    return fileSystem.appendFile(zipPath, concatBytes(chunks.splice(0)));
  }

  return {
    async addFile(entryPath, bytes) {
      const entry = new UncompressedEntry(entryPath);
      entry.mtime = modifiedAt;
      zip.add(entry);
      entry.push(bytes, true);
      if (bufferedByteCount > MAX_BUFFERED_BYTE_COUNT) await flushChunks();
    },
    finishZip() {
      zip.end();
      return flushChunks();
    },
  };
}
