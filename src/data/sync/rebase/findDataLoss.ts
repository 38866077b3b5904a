import { sumItems } from '../../../domain/collections';
import { getRecordKind, SETTINGS_PATH } from '../../../domain/records/paths';
import { hasSameUserFields } from '../../../domain/records/userFields';
import { isDeletion, isMassDeletion, type RecordDiff } from '../../../domain/sync/recordDiffs';
import type { SyncAnswer, SyncQuestion } from '../../../domain/sync/status';
import type { PathChange } from '../../git/diffTrees';
import type { TreeEdit } from '../../git/treeStore';
import { diffCommits, type Repository } from '../../ledger/repository';
import type { MergeBase } from '../localHistory';
import { countLocalRecords, isLedgerAttachment } from '../remoteLedger';
import type { RecordFileReader } from './recordFileReader';

export interface DataLoss {
  question: SyncQuestion;
  /** What each answer changes in the remote's tree before the merge. */
  editsByAnswer: Record<SyncAnswer, TreeEdit[]>;
}

function isEdit({ kind, before, after }: RecordDiff): boolean {
  return before !== undefined && after !== undefined && !hasSameUserFields(kind, before, after);
}

function revertChange({ path, before }: PathChange): TreeEdit {
  return { path, blobId: before?.isSafe ? before.blobId : undefined };
}

/** A rewritten remote may have dropped a blob for good, so only a file that this device holds can return to it. */
async function listRestorableAttachments(
  { objects }: Repository,
  changes: readonly PathChange[],
  isRewritten: boolean,
): Promise<PathChange[]> {
  const attachments: PathChange[] = [];
  for (const change of changes) {
    const { path, before, after } = change;
    if (after || !before || !isLedgerAttachment(path)) continue;
    if (!isRewritten || (await objects.hasObject(before.blobId))) attachments.push(change);
  }
  return attachments;
}

/**
 * Finds what following `remoteId` would take from this device, if the user must be asked first: any record that a
 * rewritten remote lost or replaced, or a mass deletion.
 */
export async function findDataLoss(
  repository: Repository,
  reader: RecordFileReader,
  { baseId, isRewritten }: MergeBase,
  remoteId: string | undefined,
): Promise<DataLoss | undefined> {
  if (baseId === undefined) return undefined;
  const changes = await diffCommits(repository, baseId, remoteId);
  const deletedFiles = changes.filter(({ path, after }) => !after && getRecordKind(path));
  // An ordinary sync ends here, before any record is read or counted.
  if (!isRewritten && !isMassDeletion(deletedFiles.length, deletedFiles.length)) return undefined;

  const diffs = (await reader.diffRecords(changes)).filter(({ kind, id }) => repository.index.findRecordFile(kind, id));
  const deletions = diffs.filter(isDeletion);
  const replacements = isRewritten ? diffs.filter(isEdit) : [];
  const recordCount = sumItems(countLocalRecords(repository), (row) => row.recordCount);
  const lostPaths = new Set([...deletions, ...replacements].flatMap(({ paths }) => paths));
  if (isRewritten ? lostPaths.size === 0 : !isMassDeletion(deletions.length, recordCount)) return undefined;

  const attachments = await listRestorableAttachments(repository, changes, isRewritten);
  return {
    question: {
      kind: isRewritten ? 'rewritten' : 'massDeletion',
      deletedCount: deletions.length,
      changedCount: replacements.length,
      recordCount,
    },
    editsByAnswer: {
      restore: [...changes.filter(({ path }) => lostPaths.has(path)), ...attachments].map(revertChange),
      // A ledger needs its home currency even when it is empty.
      accept: deletedFiles.filter(({ path }) => path === SETTINGS_PATH).map(revertChange),
    },
  };
}
