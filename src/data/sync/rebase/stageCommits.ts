import { splitIntoChunks } from '../../../domain/collections';
import { getRecordKind } from '../../../domain/records/paths';
import { createYielder } from '../../../domain/scheduling';
import { type Commit, readTreeId, stageCommit } from '../../git/commits';
import { diffTrees, type PathChange } from '../../git/diffTrees';
import type { TreeEdit } from '../../git/treeStore';
import type { Repository } from '../../ledger/repository';
import type { PendingHistory } from '../localHistory';

/** Older pending commits are squashed into one: each takes its own copy of a month's tree to the remote. */
export const MAX_REPLAYED_COMMIT_COUNT = 200;
/** A commit is pushed in one request, so one with more receipts than this is split. */
const MAX_COMMIT_ATTACHMENT_COUNT = 25;

type CommitDetails = Pick<Commit, 'author' | 'message'>;

export function toTreeEdit({ path, after }: PathChange): TreeEdit {
  return { path, blobId: after?.blobId };
}

/** Stages a child of `parentId` with the tree `treeId`. Resolves to `parentId` if that already has the tree. */
export async function stageTreeCommit(
  { objects }: Repository,
  parentId: string | undefined,
  treeId: string | undefined,
  { author, message }: CommitDetails,
): Promise<string | undefined> {
  if (treeId === undefined || treeId === (await readTreeId(objects, parentId))) return parentId;
  return stageCommit(objects, { treeId, parentIds: parentId ? [parentId] : [], author, message });
}

/** Stages `edits` on top of `parentId`, and resolves to the last commit. All records change in the first. */
export async function stageEditCommits(
  repository: Repository,
  parentId: string | undefined,
  edits: readonly TreeEdit[],
  { author, message }: CommitDetails,
): Promise<string | undefined> {
  if (edits.length === 0) return parentId;
  const isAttachment = ({ path, blobId }: TreeEdit): boolean => blobId !== undefined && !getRecordKind(path);
  const [firstChunk = [], ...laterChunks] = splitIntoChunks(edits.filter(isAttachment), MAX_COMMIT_ATTACHMENT_COUNT);
  const chunks = [[...edits.filter((edit) => !isAttachment(edit)), ...firstChunk], ...laterChunks];

  let commitId = parentId;
  for (const [index, chunk] of chunks.entries()) {
    const treeId = await repository.trees.stageEdits(await readTreeId(repository.objects, commitId), chunk);
    const details = { author, message: index === 0 ? message : 'Add receipts' };
    commitId = await stageTreeCommit(repository, commitId, treeId, details);
  }
  return commitId;
}

/**
 * Stages each pending commit again on top of `ontoId`, with its author and message but only its changes that pass
 * `isIncluded`. A commit with no such change is dropped. Resolves to the last commit.
 */
export async function replayCommits(
  repository: Repository,
  { baseId, commits }: PendingHistory,
  ontoId: string | undefined,
  isIncluded: (change: PathChange) => boolean,
): Promise<string | undefined> {
  const steps = commits.slice(0, MAX_REPLAYED_COMMIT_COUNT);
  const newestSquashedCommit = commits[MAX_REPLAYED_COMMIT_COUNT];
  if (newestSquashedCommit) steps.push({ ...newestSquashedCommit, message: 'Add earlier changes' });

  const yieldIfDue = createYielder();
  let previousTreeId = await readTreeId(repository.objects, baseId);
  let commitId = ontoId;
  for (const step of steps.reverse()) {
    const changes = await diffTrees(repository.trees, previousTreeId, step.treeId);
    commitId = await stageEditCommits(repository, commitId, changes.filter(isIncluded).map(toTreeEdit), step);
    previousTreeId = step.treeId;
    await yieldIfDue();
  }
  return commitId;
}
