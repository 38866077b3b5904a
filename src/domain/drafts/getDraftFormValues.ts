import { getAbsoluteAmount } from '../money/amounts';
import { type DecimalMark, formatAmountInput } from '../money/parseAmount';
import type { Services } from '../services';
import { getTransactionType, type TransactionType } from '../transactions/effects';
import { suggestFields } from '../transactions/suggestFields';
import { EMPTY_FORM_VALUES, type TransactionFormValues } from '../transactions/transactionForm';
import type { Draft, ParsedFields } from './draft';

function getParsedType({ amount, isRefund }: ParsedFields): TransactionType {
  if (isRefund) return 'refund';
  return amount ? getTransactionType({ amount }) : 'expense';
}

/** Combines, from weakest to strongest: defaults, suggestions from history, the reader's answer, the user's edits. */
export function getDraftFormValues(
  services: Pick<Services, 'ledger' | 'transactions'>,
  { draft, decimalMark }: { draft: Pick<Draft, 'captureDate' | 'edits' | 'parsed'>; decimalMark: DecimalMark },
): TransactionFormValues {
  const { parsed, edits, captureDate } = draft;
  const parsedValues: TransactionFormValues = {
    ...EMPTY_FORM_VALUES,
    type: getParsedType(parsed),
    amount: formatAmountInput(getAbsoluteAmount(parsed.amount ?? ''), decimalMark),
    currency: parsed.currency ?? services.ledger.getSettings().homeCurrency,
    payee: parsed.payee ?? '',
    date: parsed.date ?? captureDate,
    note: parsed.note ?? '',
  };
  return { ...parsedValues, ...suggestFields(services, { ...parsedValues, ...edits }), ...edits };
}
