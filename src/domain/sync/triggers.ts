import type { Unsubscribe } from '../observable';
import {
  combineSubscriptions,
  subscribeToForeground,
  subscribeToInterval,
  subscribeToReconnect,
} from '../platform/events';
import { runInBackground } from '../scheduling';
import type { Services } from '../services';
import type { SyncStatus } from './status';

/** GitHub recommends at most 6 pushes a minute. */
export const MIN_PUSH_INTERVAL_MS = 10_000;
export const REMOTE_CHECK_INTERVAL_MS = 60_000;
export const PACKING_IDLE_DELAY_MS = 20_000;

function hasNewPendingCommit(status: SyncStatus, previous: SyncStatus): boolean {
  const hasSyncSucceeded = previous.isSyncing && !status.isSyncing && !status.error && !status.question;
  // A commit that is still pending after a successful sync was saved during it.
  if (hasSyncSucceeded) return status.pendingCount > 0;
  return !status.isSyncing && status.pendingCount > previous.pendingCount;
}

/** Syncs at once after a commit, and at most once in `MIN_PUSH_INTERVAL_MS` for the commits that follow it. */
function startPushAfterCommit({ sync }: Pick<Services, 'sync'>): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isPushRequested = false;

  function pushIfRequested(): void {
    timer = undefined;
    if (!isPushRequested || sync.getState().pendingCount === 0) return;
    isPushRequested = false;
    timer = setTimeout(pushIfRequested, MIN_PUSH_INTERVAL_MS);
    runInBackground(sync.syncNow());
  }

  const unsubscribe = sync.subscribe((status, previous) => {
    if (!hasNewPendingCommit(status, previous)) return;
    isPushRequested = true;
    if (timer === undefined) pushIfRequested();
  });
  return combineSubscriptions([unsubscribe, () => clearTimeout(timer)]);
}

/** Syncs now, and on every later trigger except pull-to-refresh. */
export function startSyncTriggers(services: Pick<Services, 'lifecycle' | 'network' | 'sync'>): Unsubscribe {
  const { lifecycle, network, sync } = services;
  const requestSync = (): void => runInBackground(sync.syncNow());
  requestSync();
  return combineSubscriptions([
    startPushAfterCommit(services),
    subscribeToForeground(lifecycle, requestSync),
    subscribeToReconnect(network, requestSync),
    subscribeToInterval(REMOTE_CHECK_INTERVAL_MS, () => {
      if (lifecycle.getState().status === 'active') requestSync();
    }),
    // Timers stop in the background, so a coalesced push would wait until the app is next opened.
    lifecycle.subscribe(({ status }) => {
      if (status === 'background' && sync.getState().pendingCount > 0) requestSync();
    }),
  ]);
}

/** Packs one batch of loose objects each time that the ledger has not changed for `PACKING_IDLE_DELAY_MS`. */
export function startIdlePacking({ ledger, sync }: Pick<Services, 'ledger' | 'sync'>): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  async function packBatch(): Promise<void> {
    if (sync.getState().isSyncing || (await sync.packLooseObjects())) restartTimer();
  }

  function restartTimer(): void {
    clearTimeout(timer);
    if (!isStopped) timer = setTimeout(() => runInBackground(packBatch()), PACKING_IDLE_DELAY_MS);
  }

  function stopTimer(): void {
    isStopped = true;
    clearTimeout(timer);
  }

  restartTimer();
  return combineSubscriptions([ledger.subscribe(restartTimer), stopTimer]);
}
