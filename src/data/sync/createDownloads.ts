import { splitIntoChunks } from '../../domain/collections';
import { AppError } from '../../domain/errors';
import { getRecordKind, isSafePath } from '../../domain/records/paths';
import { createYielder } from '../../domain/scheduling';
import type { Sync } from '../../domain/sync/services';
import { readTreeId } from '../git/commits';
import { isFileMode } from '../git/treeFormat';
import { diffCommits } from '../ledger/repository';
import { getWorkingTreePath } from '../ledger/workingTree';
import { BLOB_BATCH_SIZE, fetchBlobs } from './fetchCommit';
import { assertOnline, type RunnerDependencies } from './syncRunner';

type Downloads = Pick<Sync, 'downloadFile' | 'downloadMissingFiles' | 'listMissingFiles'>;

interface HeadFile {
  path: string;
  blobId: string;
}

/** Brings the files that fetches leave out into the working tree. */
export function createDownloads({ context: { store }, network, settings }: RunnerDependencies): Downloads {
  const { fileSystem, journal, objects, trees } = store;

  async function findSafeBlobId(path: string): Promise<string | undefined> {
    const entry = await trees.findEntry(await readTreeId(objects, store.getState().headId), path);
    return entry && isSafePath(path) && isFileMode(entry.mode) ? entry.id : undefined;
  }

  async function isInWorkingTree(path: string): Promise<boolean> {
    return (await fileSystem.getPathInfo(getWorkingTreePath(path))) !== undefined;
  }

  async function listMissingFiles(): Promise<HeadFile[]> {
    const files: HeadFile[] = [];
    const yieldIfDue = createYielder();
    for (const { path, after } of await diffCommits(store, undefined, store.getState().headId)) {
      if (!after?.isSafe || getRecordKind(path)) continue;
      if (!(await isInWorkingTree(path))) files.push({ path, blobId: after.blobId });
      await yieldIfDue();
    }
    return files;
  }

  /** Does nothing if the head replaced or deleted the file during its download. */
  function writeHeadFile({ path, blobId }: HeadFile): Promise<void> {
    return store.runExclusively(async () => {
      if ((await findSafeBlobId(path)) !== blobId) return;
      const write = { path: getWorkingTreePath(path), bytes: (await objects.readObject(blobId)).content };
      journal.recordWrites([write]);
      await fileSystem.writeFile(write.path, write.bytes);
    });
  }

  async function downloadFiles(files: readonly HeadFile[], signal?: AbortSignal): Promise<void> {
    const missingBlobIds: string[] = [];
    for (const { blobId } of files) if (!(await objects.hasObject(blobId))) missingBlobIds.push(blobId);
    if (missingBlobIds.length > 0) {
      if (!settings.getState().remote) throw new AppError('sync.fileUnavailable');
      assertOnline(network);
      await fetchBlobs(store, await settings.readEndpoint(signal), missingBlobIds);
    }
    for (const file of files) await writeHeadFile(file);
  }

  async function downloadFile(path: string): Promise<string> {
    const blobId = await findSafeBlobId(path);
    if (!blobId) throw new AppError('sync.fileUnavailable');
    if (!(await isInWorkingTree(path))) await downloadFiles([{ path, blobId }]);
    return (await findSafeBlobId(path)) === blobId ? getWorkingTreePath(path) : downloadFile(path);
  }

  return {
    downloadFile,
    listMissingFiles: async () => (await listMissingFiles()).map(({ path }) => path),
    async downloadMissingFiles({ onProgress, signal } = {}) {
      const files = await listMissingFiles();
      let completedCount = 0;
      for (const batch of splitIntoChunks(files, BLOB_BATCH_SIZE)) {
        await downloadFiles(batch, signal);
        completedCount += batch.length;
        onProgress?.({ completedCount, totalCount: files.length });
      }
    },
  };
}
