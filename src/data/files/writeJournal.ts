import { lte, sql } from 'drizzle-orm';

import type { FileSystem } from '../../domain/platform/storage';
import { toBuffer } from '../bytes';
import type { Database } from '../database/database';
import { journalEntries } from '../database/schema/journal';

/** Covers the last 40 or so saves, far more than the operating system leaves unflushed. */
const MAX_ENTRY_COUNT = 300;

/** `bytes` is undefined for a deletion. */
export interface FileWrite {
  path: string;
  bytes: Uint8Array | undefined;
}

/**
 * The file API has no fsync, so a power cut can lose or truncate a file that was written seconds before. SQLite has
 * one. The journal keeps the latest writes there, and the next launch repeats those that did not reach the disk.
 */
export interface WriteJournal {
  recordWrites(writes: readonly FileWrite[]): void;
  replayWrites(): Promise<void>;
  clearWrites(): void;
}

export function createWriteJournal(database: Database, fileSystem: FileSystem): WriteJournal {
  const insertEntry = database
    .insert(journalEntries)
    .values({ path: sql.placeholder('path'), bytes: sql.placeholder('bytes') })
    .prepare();
  const deleteOldEntries = database
    .delete(journalEntries)
    .where(lte(journalEntries.sequence, sql`(select max(sequence) from ${journalEntries}) - ${MAX_ENTRY_COUNT}`))
    .prepare();

  function clearWrites(): void {
    database.delete(journalEntries).run();
  }

  async function repairFile(path: string, expectedBytes: Uint8Array | null): Promise<void> {
    const actualBytes = await fileSystem.readFile(path);
    if (!expectedBytes) {
      if (actualBytes) await fileSystem.deletePath(path);
    } else if (!actualBytes || !toBuffer(actualBytes).equals(toBuffer(expectedBytes))) {
      await fileSystem.writeFile(path, expectedBytes);
    }
  }

  return {
    clearWrites,
    recordWrites(writes) {
      database.transaction(() => {
        for (const { path, bytes } of writes.slice(-MAX_ENTRY_COUNT)) insertEntry.run({ path, bytes: bytes ?? null });
        deleteOldEntries.run();
      });
    },
    async replayWrites() {
      const entries = database.select().from(journalEntries).orderBy(journalEntries.sequence).all();
      const latestBytesByPath = new Map(entries.map(({ path, bytes }) => [path, bytes]));
      for (const [path, bytes] of latestBytesByPath) await repairFile(path, bytes);
      if (entries.length > 0) clearWrites();
    },
  };
}
