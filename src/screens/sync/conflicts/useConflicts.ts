import type { Services } from '../../../domain/services';
import type { Conflict } from '../../../domain/sync/conflicts';
import { useQuery } from '../../../hooks/useQuery';
import { useSyncStatus } from '../../../hooks/useSyncStatus';

/** Keeping the other side's version makes no commit, so `conflictCount` is what tells that the result has changed. */
function listConflicts({ sync }: Services, conflictCount: number): Conflict[] {
  return conflictCount > 0 ? sync.listConflicts() : [];
}

export function useConflicts(): Conflict[] {
  return useQuery(listConflicts, useSyncStatus().conflictCount);
}
