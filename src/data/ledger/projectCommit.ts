import { splitIntoChunks } from '../../domain/collections';
import { getRecordKind } from '../../domain/records/paths';
import { MAX_RECORD_BYTE_COUNT, type ParsedRecord, parseRecordFile } from '../../domain/records/recordFiles';
import type { RecordKind } from '../../domain/records/schemas';
import { createYielder, type ProgressListener } from '../../domain/scheduling';
import { decodeText } from '../bytes';
import type { FileWrite } from '../files/writeJournal';
import type { PathChange } from '../git/diffTrees';
import { INDEX_CHUNK_SIZE } from './index/ledgerIndex';
import type { RecordFileChange } from './index/recordFileRows';
import { diffCommits, type Repository } from './repository';
import { deleteEmptyDirectories, getWorkingTreePath } from './workingTree';

/** Files that are not records, such as receipts, are large, so fewer are held in memory at once. */
const ATTACHMENT_CHUNK_SIZE = 10;

export function parseRecordBlob(kind: RecordKind, bytes: Uint8Array): ParsedRecord & { content: string | null } {
  if (bytes.length > MAX_RECORD_BYTE_COUNT) {
    return { content: null, problem: { reason: 'tooLarge', value: String(bytes.length) } };
  }
  const content = decodeText(bytes);
  return { content, ...parseRecordFile(kind, content) };
}

/** Resolves to undefined if the file must not be on disk: deleted, unsafe, or an attachment not yet downloaded. */
async function readNewContent({ objects }: Repository, { path, after }: PathChange): Promise<Uint8Array | undefined> {
  if (!after?.isSafe) return undefined;
  const blob = getRecordKind(path) ? await objects.readObject(after.blobId) : await objects.findObject(after.blobId);
  return blob?.content;
}

async function projectChunk(
  repository: Repository,
  changes: readonly PathChange[],
  yieldIfDue: ReturnType<typeof createYielder>,
): Promise<void> {
  const { fileSystem, index, journal } = repository;
  const writes: FileWrite[] = [];
  const recordChanges: RecordFileChange[] = [];
  for (const change of changes) {
    await yieldIfDue();
    const { path, before, after } = change;
    const bytes = await readNewContent(repository, change);
    if (bytes || before?.isSafe) writes.push({ path: getWorkingTreePath(path), bytes });
    const kind = getRecordKind(path);
    if (!kind) continue;
    const unsafeFile = after && { content: null, problem: { reason: 'unsafeEntry' as const } };
    recordChanges.push({ path, kind, file: bytes ? parseRecordBlob(kind, bytes) : unsafeFile });
  }

  journal.recordWrites(writes);
  for (const { path, bytes } of writes) {
    await (bytes ? fileSystem.writeFileInPlace(path, bytes) : fileSystem.deletePath(path));
    await yieldIfDue();
  }
  const deletedPaths = writes.filter(({ bytes }) => !bytes).map(({ path }) => path);
  await deleteEmptyDirectories(fileSystem, deletedPaths);
  index.applyFileChanges(recordChanges);
}

/**
 * Brings the working tree and the index from the indexed commit to `commitId`. It is the only code that writes either,
 * after a save, a sync, an import or a crash. The indexed commit moves last, so an interrupted run can be repeated.
 */
export async function projectCommit(
  repository: Repository,
  commitId: string,
  onProgress?: ProgressListener,
): Promise<void> {
  const { index } = repository;
  const changes = await diffCommits(repository, index.getState().commitId, commitId);
  const yieldIfDue = createYielder();
  let completedCount = 0;

  async function projectChanges(isIncluded: (change: PathChange) => boolean, chunkSize: number): Promise<void> {
    for (const chunk of splitIntoChunks(changes.filter(isIncluded), chunkSize)) {
      await projectChunk(repository, chunk, yieldIfDue);
      completedCount += chunk.length;
      onProgress?.({ completedCount, totalCount: changes.length });
      await yieldIfDue();
    }
  }

  function affectsContext({ path }: PathChange): boolean {
    const kind = getRecordKind(path);
    return kind === 'settings' || kind === 'account';
  }

  // Deletions free their paths first. Settings and accounts come next, since transaction rows depend on them.
  await projectChanges(({ after }) => !after, INDEX_CHUNK_SIZE);
  await projectChanges((change) => !!change.after && affectsContext(change), INDEX_CHUNK_SIZE);
  if (changes.some(affectsContext)) await index.refreshContext();
  await projectChanges(
    (change) => !!change.after && !!getRecordKind(change.path) && !affectsContext(change),
    INDEX_CHUNK_SIZE,
  );
  await projectChanges(({ after, path }) => !!after && !getRecordKind(path), ATTACHMENT_CHUNK_SIZE);
  index.updateState({ commitId });
}
