import { useEffect, useRef } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';

import type { TransactionFormValues } from '../../../domain/transactions/transactionForm';
import { useLookups } from '../../../hooks/useLookups';

function useClearOnCurrencyChange(
  control: Control<TransactionFormValues>,
  name: 'accountAmount' | 'rate' | 'transferAmount',
  currency: string | undefined,
): void {
  const { value, onChange } = useController({ control, name }).field;
  const previousCurrencyRef = useRef(currency);
  useEffect(() => {
    if (value && currency !== previousCurrencyRef.current) onChange('');
    previousCurrencyRef.current = currency;
  }, [currency, onChange, value]);
}

/** Clears a rate or an amount that was entered for one currency when the user, a reader or a suggestion sets another. */
export function useConversionReset(control: Control<TransactionFormValues>): void {
  const { findAccount } = useLookups();
  const [accountId, currency, transferAccountId] = useWatch({
    control,
    name: ['accountId', 'currency', 'transferAccountId'],
  });
  useClearOnCurrencyChange(control, 'rate', currency);
  useClearOnCurrencyChange(control, 'accountAmount', findAccount(accountId)?.currency);
  useClearOnCurrencyChange(control, 'transferAmount', findAccount(transferAccountId)?.currency);
}
