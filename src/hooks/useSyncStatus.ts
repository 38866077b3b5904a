import type { SyncStatus } from '../domain/sync/status';
import { useObservable } from './useObservable';
import { useServices } from './useServices';

export function useSyncStatus(): SyncStatus {
  return useObservable(useServices().sync);
}
