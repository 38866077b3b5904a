import type { Archives } from '../../domain/backup/services';
import type { Clock } from '../../domain/platform/device';
import { createYielder } from '../../domain/scheduling';
import type { PathChange } from '../git/diffTrees';
import type { LedgerStore } from '../ledger/ledgerStore';
import { parseRecordBlob } from '../ledger/projectCommit';
import { diffCommits } from '../ledger/repository';
import { readHeadFile } from './readHeadFile';
import { listZipEntries } from './zipReader';
import { createZipWriter } from './zipWriter';

export function createArchives(store: LedgerStore, clock: Clock): Archives {
  function listHeadFiles(): Promise<PathChange[]> {
    return diffCommits(store, undefined, store.getState().headId);
  }

  return {
    listZipEntries,
    parseRecordBlob,
    listLedgerPaths: async () => new Set((await listHeadFiles()).map(({ path }) => path)),
    async writeLedgerZip(zipPath, onProgress) {
      const files = await listHeadFiles();
      const writer = createZipWriter(store.fileSystem, zipPath, clock.getNow());
      let completedCount = 0;
      const yieldIfDue = createYielder(() => onProgress?.({ completedCount, totalCount: files.length }));
      for (const { path, after } of files) {
        const bytes = after?.isSafe && (await readHeadFile(store, path, after.blobId));
        if (bytes) await writer.addFile(path, bytes);
        completedCount++;
        await yieldIfDue();
      }
      await writer.finishZip();
    },
  };
}
