import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import type { TransactionFormValues } from '../../domain/transactions/transactionForm';

export function ConversionFields(_props: { control: Control<TransactionFormValues> }): ReactElement | null {
  return null;
}
