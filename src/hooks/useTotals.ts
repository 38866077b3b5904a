import type { Services } from '../domain/services';
import type { Totals, TransactionFilter } from '../domain/transactions/queries';
import { useQuery } from './useQuery';

function getTotals({ transactions }: Services, filter: TransactionFilter): Totals {
  return transactions.getTotals(filter);
}

export function useTotals(filter: TransactionFilter): Totals {
  return useQuery(getTotals, filter);
}
