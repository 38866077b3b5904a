import { getConversionContext } from '../domain/rates/convertTransaction';
import type { Transaction } from '../domain/records/schemas';
import {
  parseTransactionForm,
  type TransactionFields,
  type TransactionFormValues,
} from '../domain/transactions/transactionForm';
import { useFormatter } from './useFormatter';
import { type ParsedForm, useParsedForm } from './useParsedForm';
import { useServices } from './useServices';

export type TransactionForm = ParsedForm<TransactionFormValues, TransactionFields>;

export function useTransactionForm(defaultValues: TransactionFormValues, original?: Transaction): TransactionForm {
  const services = useServices();
  const { decimalMark } = useFormatter();
  return useParsedForm(defaultValues, (values) =>
    parseTransactionForm(values, { ...getConversionContext(services), decimalMark, original }),
  );
}
