import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { Observable } from '../../domain/observable';
import type { Network } from '../../domain/platform/device';
import { runInBackground } from '../../domain/scheduling';
import { getSyncState, type SyncStatus } from '../../domain/sync/status';
import { listOpenConflicts } from './conflicts/listConflicts';
import type { PendingCommit } from './localHistory';
import type { RemoteSettings } from './remoteSettings';
import type { SyncContext } from './syncContext';

type SyncOutcome = Pick<SyncStatus, 'error' | 'isSyncing' | 'question'>;

export interface StatusStore extends Observable<SyncStatus> {
  updateStatus(changes: Partial<SyncOutcome>): void;
  /** Counts the pending commits and the open conflicts again. */
  refreshCounts(): Promise<void>;
}

export function createStatusStore(
  { history, store }: SyncContext,
  settings: RemoteSettings,
  network: Network,
): StatusStore {
  let outcome: SyncOutcome = { error: undefined, isSyncing: false, question: undefined };
  let pendingCount = 0;
  let conflictCount = 0;

  function buildStatus(): SyncStatus {
    const { remote, lastSyncAt } = settings.getState();
    const fields = { ...outcome, pendingCount, conflictCount, remote, lastSyncAt };
    return { ...fields, state: getSyncState(fields, network.getState().isOnline) };
  }

  const { getState, setState, subscribe } = createStore(buildStatus);

  function publishStatus(): void {
    const status = buildStatus();
    if (!shallow(status, getState())) setState(status);
  }

  async function listPendingCommits(): Promise<PendingCommit[]> {
    return settings.getState().remote ? (await history.readPendingHistory(store.getState().headId)).commits : [];
  }

  async function refreshCounts(): Promise<void> {
    const { headId } = store.getState();
    const commits = await listPendingCommits();
    if (headId !== store.getState().headId) return refreshCounts();
    pendingCount = commits.length;
    conflictCount = listOpenConflicts(store).length;
    publishStatus();
  }

  settings.subscribe(publishStatus);
  network.subscribe(publishStatus);
  store.subscribe(({ headId }, previous) => {
    if (headId === previous.headId || !settings.getState().remote) return;
    if (outcome.isSyncing) return runInBackground(refreshCounts());
    // Outside a sync the head moves by one commit. Counting it at once means that a save never shows as synced.
    pendingCount++;
    publishStatus();
  });

  return {
    getState,
    subscribe,
    refreshCounts,
    updateStatus(changes) {
      outcome = { ...outcome, ...changes };
      publishStatus();
    },
  };
}
