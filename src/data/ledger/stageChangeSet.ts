import { AppError } from '../../domain/errors';
import type { ChangeSet, FileChange, LedgerCommit, RecordChange, RecordVersions } from '../../domain/ledger/ledger';
import { getRecordKind, getRecordPath, isSafePath } from '../../domain/records/paths';
import {
  findRecordProblem,
  MAX_RECORD_BYTE_COUNT,
  parseValidRecordFile,
  serializeRecord,
} from '../../domain/records/recordFiles';
import type { LedgerRecord, RecordKind } from '../../domain/records/schemas';
import { isSameValue } from '../../domain/records/userFields';
import { createYielder, type ProgressListener } from '../../domain/scheduling';
import { encodeText } from '../bytes';
import { readTreeId, type Signature, stageCommit } from '../git/commits';
import type { TreeEdit } from '../git/treeStore';
import type { Repository } from './repository';

/** @throws AppError `ledger.invalidRecord`, so that the app never writes a file that it would skip. */
export function encodeRecord(kind: RecordKind, record: LedgerRecord): Uint8Array {
  const problem = findRecordProblem(kind, record);
  if (problem)
    throw new AppError('ledger.invalidRecord', { kind, field: problem.field ?? '', value: problem.value ?? '' });
  const bytes = encodeText(serializeRecord(kind, record));
  if (bytes.length > MAX_RECORD_BYTE_COUNT) {
    throw new AppError('ledger.invalidRecord', { kind, field: 'size', value: bytes.length });
  }
  return bytes;
}

/** Resolves to undefined if the record already has this content. */
async function stageRecordChange(
  { index, objects }: Repository,
  { kind, id, record, sourceFile }: RecordChange,
): Promise<{ versions: RecordVersions; edits: TreeEdit[] } | undefined> {
  const oldFile = index.findRecordFile(kind, id);
  const before = oldFile && parseValidRecordFile(kind, oldFile.content);
  if (isSameValue(before, record)) return undefined;

  const edits: TreeEdit[] = oldFile ? [{ path: oldFile.path, blobId: undefined }] : [];
  if (record) {
    const bytes = sourceFile ? await sourceFile.readBytes() : encodeRecord(kind, record);
    const preferredPath = sourceFile?.path ?? getRecordPath(kind, record);
    // No other file is overwritten. A record that is blocked by one stays where it is.
    const path = index.hasRecordFile(preferredPath) ? oldFile?.path : preferredPath;
    if (!path) throw new AppError('ledger.pathOccupied', { path: preferredPath });
    edits.push({ path, blobId: await objects.stageObject('blob', bytes) });
  }
  return { versions: { kind, id, before, after: record }, edits };
}

async function stageFileContent({ objects }: Repository, { path, content }: FileChange): Promise<string | undefined> {
  if (!isSafePath(path) || getRecordKind(path)) throw new Error(`A file change cannot write the path ${path}`);
  if (content === undefined) return undefined;
  if ('blobId' in content) return content.blobId;
  return objects.stageObject('blob', 'readBytes' in content ? await content.readBytes() : content);
}

/** Stages `changeSet` as a child of the indexed commit, or resolves to undefined if it changes nothing. */
export async function stageChangeSet(
  repository: Repository,
  { message, records: recordChanges, files: fileChanges = [], invalidFiles = [] }: ChangeSet,
  author: Signature,
  onProgress?: ProgressListener,
): Promise<LedgerCommit | undefined> {
  const { index, objects, trees } = repository;
  const parentId = index.getState().commitId;
  const parentTreeId = await readTreeId(objects, parentId);
  const edits: TreeEdit[] = [];
  const records: LedgerCommit['records'] = [];
  const files: LedgerCommit['files'] = [];
  const progress = { completedCount: 0, totalCount: recordChanges.length + fileChanges.length };
  const yieldIfDue = createYielder(() => onProgress?.({ ...progress }));

  for (const change of recordChanges) {
    const stagedChange = await stageRecordChange(repository, change);
    if (stagedChange) {
      records.push(stagedChange.versions);
      edits.push(...stagedChange.edits);
    }
    progress.completedCount++;
    await yieldIfDue();
  }
  for (const change of fileChanges) {
    const blobId = await stageFileContent(repository, change);
    const previousBlobId = (await trees.findEntry(parentTreeId, change.path))?.id;
    if (blobId !== previousBlobId) {
      files.push({ path: change.path, blobId, previousBlobId });
      edits.push({ path: change.path, blobId });
    }
    progress.completedCount++;
    await yieldIfDue();
  }
  for (const { path, readBytes } of invalidFiles) {
    if (index.hasRecordFile(path)) throw new AppError('ledger.pathOccupied', { path });
    edits.push({ path, blobId: await objects.stageObject('blob', await readBytes()) });
    await yieldIfDue();
  }
  if (edits.length === 0) return undefined;

  const treeId = await trees.stageEdits(parentTreeId, edits);
  const commitId = await stageCommit(objects, { treeId, parentIds: parentId ? [parentId] : [], author, message });
  return { commitId, message, records, files };
}
