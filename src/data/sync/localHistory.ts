import { createYielder } from '../../domain/scheduling';
import { type Commit, findCommit } from '../git/commits';
import { readRef } from '../git/refs';
import type { Repository } from '../ledger/repository';
import { BASE_REF, REMOTE_REF } from './syncRefs';

/** A history that was never synced is listed only this far. A rebase squashes everything older anyway. */
const MAX_UNSYNCED_HISTORY_LENGTH = 1_000;

export interface PendingCommit extends Commit {
  id: string;
}

export interface PendingHistory {
  /** The newest commit known to have been on the remote, if any. */
  baseId: string | undefined;
  /** The commits after it, newest first. */
  commits: PendingCommit[];
}

export interface MergeBase {
  /** Undefined if the ledger was never synced with this history. */
  baseId: string | undefined;
  /** The remote had `baseId` and no longer does. */
  isRewritten: boolean;
}

export interface LocalHistory {
  /** Walks back from `headId` to a commit that a sync ref names, or to `mergeBaseId`. */
  readPendingHistory(headId: string | undefined, mergeBaseId?: string): Promise<PendingHistory>;
  /** Finds the newest ancestor of `headId` that the fetched `remoteId` contains, as after a lost push response. */
  findMergeBase(headId: string | undefined, remoteId: string | undefined): Promise<MergeBase>;
}

export function createLocalHistory({ fileSystem, objects }: Repository): LocalHistory {
  let cachedCommits = new Map<string, PendingCommit>();

  async function readPendingHistory(headId: string | undefined, mergeBaseId?: string): Promise<PendingHistory> {
    const recordedBaseId = await readRef(fileSystem, BASE_REF);
    const syncedIds = [mergeBaseId, recordedBaseId, await readRef(fileSystem, REMOTE_REF)];
    const maxLength = recordedBaseId ? Infinity : MAX_UNSYNCED_HISTORY_LENGTH;
    const commits: PendingCommit[] = [];
    const yieldIfDue = createYielder();
    let id = headId;
    while (id !== undefined && !syncedIds.includes(id)) {
      const commit: Commit | undefined = cachedCommits.get(id) ?? (await findCommit(objects, id));
      if (commit) commits.push({ ...commit, id });
      id = commits.length < maxLength ? commit?.parentIds[0] : undefined;
      await yieldIfDue();
    }
    cachedCommits = new Map(commits.map((commit) => [commit.id, commit]));
    return { baseId: id, commits };
  }

  async function findMergeBase(headId: string | undefined, remoteId: string | undefined): Promise<MergeBase> {
    if (headId === undefined) return { baseId: undefined, isRewritten: false };
    const { baseId, commits } = await readPendingHistory(headId);
    const localIds = new Set([...commits.map(({ id }) => id), ...(baseId ? [baseId] : [])]);

    // Iterating over a Set also visits the items added meanwhile, so this is a breadth-first search.
    const remoteIds = new Set(remoteId ? [remoteId] : []);
    const yieldIfDue = createYielder();
    for (const id of remoteIds) {
      if (id === headId) break;
      if (localIds.has(id)) continue;
      for (const parentId of (await findCommit(objects, id))?.parentIds ?? []) remoteIds.add(parentId);
      await yieldIfDue();
    }
    const commonId = [...localIds].find((id) => remoteIds.has(id));
    return { baseId: commonId ?? baseId, isRewritten: commonId === undefined && baseId !== undefined };
  }

  return { readPendingHistory, findMergeBase };
}
