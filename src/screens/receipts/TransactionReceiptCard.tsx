import type { ReactElement } from 'react';
import type { Transaction } from '../../domain/records/schemas';

export function TransactionReceiptCard(_props: { transaction: Transaction }): ReactElement | null {
  return null;
}
