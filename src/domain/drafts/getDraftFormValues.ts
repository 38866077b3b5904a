import { getAbsoluteAmount } from '../money/amounts';
import { type DecimalMark, formatAmountInput } from '../money/parseAmount';
import type { Services } from '../services';
import { getTransactionType, type TransactionType } from '../transactions/effects';
import { suggestFields } from '../transactions/suggestFields';
import { EMPTY_FORM_VALUES, type TransactionFormValues } from '../transactions/transactionForm';
import type { Draft, ParsedFields } from './draft';

const READ_FIELD_NAMES = ['amount', 'currency', 'payee', 'date'] as const;
const FIELD_NAMES_WITHOUT_DEFAULT = ['amount', 'payee'] as const;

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
  const values = { ...parsedValues, ...suggestFields(services, { ...parsedValues, ...edits }), ...edits };
  const accountCurrency = services.ledger.findRecord('account', values.accountId)?.currency;
  return { ...values, currency: edits.currency ?? parsed.currency ?? accountCurrency ?? values.currency };
}

/** Lists the fields that the reader did not find and the user has not set. No reader gives a category. */
export function listMissingFields({ input, parsed, edits, status }: Draft): (keyof TransactionFormValues)[] {
  if (input === 'manual' || status === 'reading') return [];
  const names = status === 'ready' ? READ_FIELD_NAMES : FIELD_NAMES_WITHOUT_DEFAULT;
  const unreadFields = names.filter((name) => !parsed[name]);
  return [...unreadFields, 'categoryId' as const].filter((name) => !(name in edits));
}
