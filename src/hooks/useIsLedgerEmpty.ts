import type { Services } from '../domain/services';
import { useQuery } from './useQuery';

function isLedgerEmpty({ transactions }: Services): boolean {
  return transactions.findDateRange() === undefined;
}

/** Returns whether the ledger has no transaction. */
export function useIsLedgerEmpty(): boolean {
  return useQuery(isLedgerEmpty);
}
