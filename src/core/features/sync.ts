import { createStore } from 'zustand/vanilla';

import { getWorkingTreePath } from '../../data/ledger/workingTree';
import { AppError } from '../../domain/errors';
import type { Unsubscribe } from '../../domain/observable';
import { combineSubscriptions } from '../../domain/platform/events';
import type { Services } from '../../domain/services';
import type { SyncServices } from '../../domain/sync/services';
import type { SyncStatus } from '../../domain/sync/status';
import type { FeatureContext } from './featureContext';

export async function createSyncServices(context: FeatureContext): Promise<SyncServices> {
  const { getState, subscribe } = createStore<SyncStatus>(() => ({
    state: 'localOnly',
    isSyncing: false,
    pendingCount: 0,
    conflictCount: 0,
    lastSyncAt: undefined,
    remote: undefined,
    error: undefined,
    question: undefined,
  }));
  const rejectCall = (): Promise<never> => Promise.reject(new AppError('sync.notConnected'));
  return {
    sync: {
      getState,
      subscribe,
      syncNow: async () => {},
      answerQuestion: rejectCall,
      listPendingChanges: async () => [],
      inspectRemote: rejectCall,
      completeConnection: rejectCall,
      replaceToken: rejectCall,
      disconnectRemote: rejectCall,
      listConflicts: () => [],
      resolveConflict: rejectCall,
      downloadFile: async (path) => getWorkingTreePath(path),
      listMissingFiles: async () => [],
      downloadMissingFiles: async () => {},
      packLooseObjects: async () => false,
    },
  };
}

export function startSync(services: Services): Unsubscribe {
  return combineSubscriptions([]);
}
