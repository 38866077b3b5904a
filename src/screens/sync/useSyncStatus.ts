import type { SyncStatus } from '../../domain/sync/status';
import { useObservable } from '../../hooks/useObservable';
import { useServices } from '../../hooks/useServices';

export function useSyncStatus(): SyncStatus {
  return useObservable(useServices().sync);
}
