import type { ActivityEntry } from '../../domain/activity/services';
import { groupItems } from '../../domain/collections';
import type { RecordVersions } from '../../domain/ledger/ledger';
import { getRecordId, getRecordKind } from '../../domain/records/paths';
import type { LedgerRecord, RecordKind } from '../../domain/records/schemas';
import { createYielder } from '../../domain/scheduling';
import { DEFAULT_AUTHOR_NAME, getSignatureTime, readCommit } from '../git/commits';
import { parseRecordBlob } from '../ledger/projectCommit';
import { diffCommits, type Repository } from '../ledger/repository';

/** One record's file before and after a commit. A transaction's path changes with its month. */
export interface FileMove {
  kind: RecordKind;
  before?: { path: string; blobId: string };
  after?: { path: string; blobId: string };
}

/** Resolves to the first parent, unless the history on this device ends at `commitId`. */
export async function findParentId({ objects }: Repository, commitId: string): Promise<string | undefined> {
  const [parentId] = (await readCommit(objects, commitId)).parentIds;
  return parentId && (await objects.hasObject(parentId)) ? parentId : undefined;
}

/** Pairs the changed record files by file name, so that none has to be read. `ledger.json` comes first. */
export async function listFileMoves(repository: Repository, commitId: string): Promise<FileMove[]> {
  const parentId = await findParentId(repository, commitId);
  const movesByName = new Map<string, FileMove>();
  const yieldIfDue = createYielder();
  for (const { path, before, after } of parentId ? await diffCommits(repository, parentId, commitId) : []) {
    const kind = getRecordKind(path);
    if (!kind) continue;
    const name = kind + path.slice(path.lastIndexOf('/'));
    const move = movesByName.get(name) ?? { kind };
    if (before?.isSafe) move.before = { path, blobId: before.blobId };
    if (after?.isSafe) move.after = { path, blobId: after.blobId };
    movesByName.set(name, move);
    await yieldIfDue();
  }
  const groups = groupItems(movesByName.values(), ({ kind }) => kind === 'settings');
  return [...(groups.get(true) ?? []), ...(groups.get(false) ?? [])];
}

export async function readRecord(
  { objects }: Repository,
  kind: RecordKind,
  blobId?: string,
): Promise<LedgerRecord | undefined> {
  const blob = blobId && (await objects.findObject(blobId));
  return blob ? parseRecordBlob(kind, blob.content).record : undefined;
}

/** Leaves out a file that is invalid after the commit, which must not look like a deletion. */
export async function readChanges(repository: Repository, moves: readonly FileMove[]): Promise<RecordVersions[]> {
  const changes: RecordVersions[] = [];
  for (const move of moves) {
    const { kind } = move;
    const before = await readRecord(repository, kind, move.before?.blobId);
    const after = await readRecord(repository, kind, move.after?.blobId);
    const record = move.after ? after : before;
    if (record) changes.push({ kind, id: getRecordId(kind, record), before, after });
  }
  return changes;
}

/** Counts `moves`, and reads the first `changeCount` of them. */
export async function readEntry(
  repository: Repository,
  commitId: string,
  moves: FileMove[],
  changeCount: number,
): Promise<ActivityEntry> {
  const { author, message } = await readCommit(repository.objects, commitId);
  return {
    commitId,
    parentId: await findParentId(repository, commitId),
    authorName: author.name === DEFAULT_AUTHOR_NAME ? undefined : author.name,
    committedAt: getSignatureTime(author),
    message: message.split('\n', 1).join(),
    addedCount: moves.filter(({ before }) => !before).length,
    deletedCount: moves.filter(({ after }) => !after).length,
    changedCount: moves.length,
    changes: await readChanges(repository, moves.slice(0, changeCount)),
  };
}
