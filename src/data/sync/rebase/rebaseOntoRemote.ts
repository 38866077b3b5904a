import { isSameValue } from '../../../domain/records/userFields';
import type { ProgressListener } from '../../../domain/scheduling';
import type { SyncAnswer, SyncQuestion } from '../../../domain/sync/status';
import { readTreeId } from '../../git/commits';
import { deleteResolvedConflicts, storeConflicts, updateRemoteAuthors } from '../conflicts/storeConflicts';
import { readHeadId, type SyncContext } from '../syncContext';
import { archiveHistory, recordSyncedCommit } from '../syncRefs';
import { findDataLoss } from './findDataLoss';
import { mergeTrees } from './mergeTrees';
import { createRecordFileReader } from './recordFileReader';
import { MAX_REPLAYED_COMMIT_COUNT, replayCommits, stageEditCommits, stageTreeCommit } from './stageCommits';

export interface Decision {
  question: SyncQuestion;
  answer: SyncAnswer;
}

export interface RebaseOptions {
  /** It counts only if the rebase raises the same question again. */
  decision?: Decision;
  onProgress?: ProgressListener;
}

/**
 * Makes the local branch a descendant of the fetched `remoteId`, which is undefined if the remote lacks the branch.
 * Resolves to a question, with nothing changed, if the user must decide first.
 *
 * Everything is staged in memory and the branch moves once, so a rebase that stops at any write can be run again.
 */
export async function rebaseOntoRemote(
  context: SyncContext,
  remoteId: string | undefined,
  { decision, onProgress }: RebaseOptions = {},
): Promise<SyncQuestion | undefined> {
  const { history, store } = context;
  const { fileSystem, objects } = store;
  // This needs no lock: a commit saved meanwhile cannot be on the remote.
  const mergeBase = await history.findMergeBase(await readHeadId(store), remoteId);
  const { baseId } = mergeBase;

  return store.runExclusively(async ({ headId, moveHead }) => {
    const reader = createRecordFileReader(store);
    const author = context.getAuthor();

    let ontoId = remoteId;
    const loss = await findDataLoss(store, reader, mergeBase, remoteId);
    if (loss) {
      if (!decision || !isSameValue(decision.question, loss.question)) return loss.question;
      const edits = loss.editsByAnswer[decision.answer];
      ontoId = await stageEditCommits(store, remoteId, edits, { author, message: 'Restore records from a device' });
    }

    const merge = await mergeTrees(context, reader, {
      base: await readTreeId(objects, baseId),
      local: await readTreeId(objects, headId),
      remote: await readTreeId(objects, ontoId),
    });

    // The replay keeps messages and authors. Whatever it leaves out, the last commit has the merged tree.
    const pending = await history.readPendingHistory(headId, baseId);
    const replayedId = await replayCommits(store, pending, ontoId, merge.isIndependent);
    const message = 'Merge changes from another device';
    const newHeadId = await stageTreeCommit(store, replayedId, merge.treeId, { author, message });

    if (newHeadId && newHeadId !== headId) {
      const isHistoryDropped = mergeBase.isRewritten || pending.commits.length > MAX_REPLAYED_COMMIT_COUNT;
      if (headId && isHistoryDropped) await archiveHistory(fileSystem, headId);
      if (headId && ontoId) await storeConflicts(store, merge.conflicts, { localId: headId, remoteId: ontoId });
      if (remoteId) await updateRemoteAuthors(store, baseId, remoteId);
      await moveHead(newHeadId, onProgress);
    }
    await recordSyncedCommit(store, remoteId);
    await deleteResolvedConflicts(store);
    return undefined;
  });
}
