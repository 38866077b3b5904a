import type { RecordByKind, RecordKind } from '../domain/records/schemas';
import type { Services } from '../domain/services';
import { useQuery } from './useQuery';

function findRecord<Kind extends RecordKind>(
  { ledger }: Services,
  { kind, id }: { kind: Kind; id?: string },
): RecordByKind[Kind] | undefined {
  return id === undefined ? undefined : ledger.findRecord(kind, id);
}

/** Returns the current version of a record, or undefined once it is deleted. */
export function useRecord<Kind extends RecordKind>(kind: Kind, id: string | undefined): RecordByKind[Kind] | undefined {
  return useQuery(findRecord<Kind>, { kind, id });
}
