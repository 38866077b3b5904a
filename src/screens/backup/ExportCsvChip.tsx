import type { ReactElement } from 'react';
import type { TransactionFilter } from '../../domain/transactions/queries';

export function ExportCsvChip(_props: { filter: TransactionFilter }): ReactElement | null {
  return null;
}
