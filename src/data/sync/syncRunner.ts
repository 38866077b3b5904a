import { Mutex } from 'async-mutex';

import { AppError } from '../../domain/errors';
import type { Clock, Network } from '../../domain/platform/device';
import { isSyncError, toSyncError } from '../../domain/sync/syncErrors';
import { assertPrivateRepository } from '../git/remote/discovery';
import type { Endpoint } from '../git/remote/endpoint';
import { deleteResolvedConflicts } from './conflicts/storeConflicts';
import type { RemoteSettings } from './remoteSettings';
import type { StatusStore } from './statusStore';
import type { SyncContext } from './syncContext';
import { type SyncRequest, syncWithRemote } from './syncWithRemote';

export interface RunnerDependencies {
  clock: Clock;
  context: SyncContext;
  network: Network;
  settings: RemoteSettings;
  status: StatusStore;
}

type RunOptions = Pick<SyncRequest, 'decision' | 'onPushProgress'>;

/** Runs one sync at a time, and reports each outcome in the status. */
export interface SyncRunner {
  /** Requests made while one is waiting share it. */
  requestSync(): Promise<void>;
  runSync(options: RunOptions): Promise<void>;
  /** Cancels any running sync's requests, then runs `task` while no sync runs. It rejects only with an AppError. */
  runExclusively<Result>(task: () => Promise<Result>): Promise<Result>;
}

export function assertOnline(network: Network): void {
  if (!network.getState().isOnline) throw new AppError('sync.offline');
}

export function createSyncRunner({ clock, context, network, settings, status }: RunnerDependencies): SyncRunner {
  const { store } = context;
  const mutex = new Mutex();
  let queuedSync: Promise<void> | undefined;
  let controller: AbortController | undefined;
  /** The URL that has proved to be private since this launch. */
  let privateUrl: string | undefined;

  async function assertPrivateOnce(endpoint: Endpoint): Promise<void> {
    if (privateUrl !== endpoint.url) await assertPrivateRepository(endpoint);
    privateUrl = endpoint.url;
  }

  async function syncOnce(options: RunOptions): Promise<void> {
    controller = new AbortController();
    try {
      await store.runExclusively(() => deleteResolvedConflicts(store));
      assertOnline(network);
      const endpoint = await settings.readEndpoint(controller.signal);
      const { branch } = settings.getRemote();
      const assertPrivate = (): Promise<void> => assertPrivateOnce(endpoint);
      const question = await syncWithRemote(context, { ...options, endpoint, branch, assertPrivate });
      status.updateStatus({ question });
      if (!question) await settings.storeSyncTime(clock.getNow());
    } finally {
      await status.refreshCounts();
    }
  }

  async function syncAndReport(options: RunOptions): Promise<void> {
    if (!settings.getState().remote) return;
    status.updateStatus({ isSyncing: true });
    try {
      await syncOnce(options);
      status.updateStatus({ isSyncing: false, error: undefined });
    } catch (error) {
      // A question that still applies is raised again by the next sync that gets as far.
      const outcome = isSyncError(error, 'cancelled') ? {} : { error: toSyncError(error), question: undefined };
      status.updateStatus({ isSyncing: false, ...outcome });
    }
  }

  return {
    requestSync: () =>
      (queuedSync ??= mutex.runExclusive(() => {
        queuedSync = undefined;
        return syncAndReport({});
      })),
    runSync: (options) => mutex.runExclusive(() => syncAndReport(options)),
    runExclusively(task) {
      controller?.abort();
      // The priority puts it ahead of a queued sync.
      return mutex.runExclusive(task, 1).catch((error: unknown) => Promise.reject(toSyncError(error)));
    },
  };
}
