import { useSyncExternalStore } from 'react';

import type { Services } from '../../../domain/services';
import { useQuery } from '../../../hooks/useQuery';
import { useServices } from '../../../hooks/useServices';

function listConflictIds({ ledger }: Services, conflictCount: number): string[] {
  return conflictCount > 0 ? ledger.listConflictIds() : [];
}

/** Like `useConflicts`, for marking rows: it reads no record, and ignores the rest of the sync status. */
export function useConflictIds(): string[] {
  const { sync } = useServices();
  const conflictCount = useSyncExternalStore(sync.subscribe, () => sync.getState().conflictCount);
  return useQuery(listConflictIds, conflictCount);
}
