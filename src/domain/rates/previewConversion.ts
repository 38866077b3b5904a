import { FormError } from '../forms';
import type { DecimalMark } from '../money/parseAmount';
import type { Transaction } from '../records/schemas';
import type { Services } from '../services';
import { applyFields, buildTransaction } from '../transactions/editTransactions';
import { EMPTY_FORM_VALUES, parseTransactionForm, type TransactionFormValues } from '../transactions/transactionForm';
import { getConversionContext } from './convertTransaction';

export type ConversionValues = Pick<
  TransactionFormValues,
  'accountAmount' | 'accountId' | 'amount' | 'currency' | 'date' | 'rate' | 'type'
>;

/** Returns the transaction that filing would convert `values` to, or undefined while they are invalid. */
export function previewConversion(
  services: Pick<Services, 'clock' | 'ledger' | 'preferences' | 'rates'>,
  { values, decimalMark, original }: { values: ConversionValues; decimalMark: DecimalMark; original?: Transaction },
): Transaction | undefined {
  const context = getConversionContext(services);
  try {
    const fields = parseTransactionForm({ ...EMPTY_FORM_VALUES, ...values }, { ...context, decimalMark, original });
    return original
      ? applyFields(original, fields, context)
      : buildTransaction(services, { ...fields, id: '', source: 'manual' }, context);
  } catch (error) {
    if (!(error instanceof FormError)) throw error;
    return undefined;
  }
}
