import type { Transaction } from '../../domain/records/schemas';
import type { TransactionFormValues } from '../../domain/transactions/transactionForm';

export function useConversionHint(_values: TransactionFormValues, _original?: Transaction): string | undefined {
  return undefined;
}
