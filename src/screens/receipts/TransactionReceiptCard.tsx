import type { ReactElement } from 'react';

import type { Transaction } from '../../domain/records/schemas';
import { useServices } from '../../hooks/useServices';
import { ReceiptCard } from './ReceiptCard';

/** A read-only ledger shows its receipts, and does not offer to attach one. */
export function TransactionReceiptCard({ transaction }: { transaction: Transaction }): ReactElement | null {
  const { ledger } = useServices();
  if (ledger.isReadOnly() && !transaction.receiptPath) return null;
  return <ReceiptCard owner={{ transactionId: transaction.id }} />;
}
