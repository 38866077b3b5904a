import type { LedgerSettings } from '../../domain/records/schemas';
import { SETTINGS_PATH } from '../../domain/records/paths';
import { isRestoringMessage } from '../../domain/activity/restoreVersion';
import type { Activity, ActivityEntry, HistoryCursor } from '../../domain/activity/services';
import { createYielder } from '../../domain/scheduling';
import { readTreeId } from '../git/commits';
import type { LedgerStore } from '../ledger/ledgerStore';
import { findParentId, listFileMoves, readChanges, readEntry, readRecord } from './readEntry';

const PAGE_SIZE = 25;
/** Enough to describe a commit such as a payment that also advances its bill. */
const PREVIEW_CHANGE_COUNT = 3;
/** How many commits one page of a record's history searches. */
const SEARCHED_COMMIT_COUNT = 200;

export function createActivity(store: LedgerStore): Activity {
  async function findBlobId(commitId: string, path: string): Promise<string | undefined> {
    return (await store.trees.findEntry(await readTreeId(store.objects, commitId), path))?.id;
  }

  /** Returns the commit's entry if it changed the record or ends the history, and where the search continues. */
  async function searchCommit({
    commitId,
    path,
  }: HistoryCursor): Promise<{ entry?: ActivityEntry; next?: HistoryCursor }> {
    const parentId = await findParentId(store, commitId);
    if (!parentId) return { entry: await readEntry(store, commitId, [], 0) };
    if ((await findBlobId(commitId, path)) === (await findBlobId(parentId, path)))
      return { next: { commitId: parentId, path } };

    const moves = (await listFileMoves(store, commitId)).filter(
      ({ before, after }) => (after ?? before)?.path === path,
    );
    const entry = await readEntry(store, commitId, moves, 1);
    const isCreation = entry.addedCount > 0 && !isRestoringMessage(entry.message);
    return { entry, next: isCreation ? undefined : { commitId: parentId, path: moves[0]?.before?.path ?? path } };
  }

  return {
    findBlobId,
    async findHomeCurrency(commitId) {
      const settings = await readRecord(store, 'settings', await findBlobId(commitId, SETTINGS_PATH));
      return (settings as LedgerSettings | undefined)?.homeCurrency;
    },
    async listEntries(startCommitId = store.getState().headId) {
      const items: ActivityEntry[] = [];
      const yieldIfDue = createYielder();
      let next = startCommitId;
      while (next && items.length < PAGE_SIZE) {
        const entry = await readEntry(store, next, await listFileMoves(store, next), PREVIEW_CHANGE_COUNT);
        items.push(entry);
        next = entry.parentId;
        await yieldIfDue();
      }
      return { items, next };
    },
    async listChanges(commitId, startIndex = 0) {
      const moves = await listFileMoves(store, commitId);
      const endIndex = startIndex + PAGE_SIZE;
      return {
        items: await readChanges(store, moves.slice(startIndex, endIndex)),
        next: endIndex < moves.length ? endIndex : undefined,
      };
    },
    async listRecordEntries(kind, id, cursor) {
      const { headId } = store.getState();
      const path = store.index.findRecordFile(kind, id)?.path;
      const items: ActivityEntry[] = [];
      const yieldIfDue = createYielder();
      let next = cursor ?? (headId && path ? { commitId: headId, path } : undefined);
      for (
        let commitCount = 0;
        next && commitCount < SEARCHED_COMMIT_COUNT && items.length < PAGE_SIZE;
        commitCount++
      ) {
        const result = await searchCommit(next);
        if (result.entry) items.push(result.entry);
        next = result.next;
        await yieldIfDue();
      }
      return { items, next };
    },
  };
}
