import { isValidDate } from '../dates/calendar';
import { AppError } from '../errors';
import { parseFields, parseRequiredText } from '../forms';
import { getAbsoluteAmount, roundAmount } from '../money/amounts';
import { type DecimalMark, formatAmountInput, parsePositiveAmount } from '../money/parseAmount';
import { type Bill, MAX_REMIND_DAYS_BEFORE } from '../records/schemas';
import { MAX_PAYEE_LENGTH } from '../transactions/transactionForm';

export const DEFAULT_REMIND_DAYS_BEFORE = 3;

export type BillFields = Omit<Bill, 'id' | 'anchorDate' | 'isPaid'>;

/** The empty string is "not given". */
export interface BillFormValues extends Required<Omit<BillFields, 'remindDaysBefore'>> {
  remindDaysBefore: string;
}

export function toBillFormValues(
  bill: Pick<Bill, 'currency' | 'dueDate'> & Partial<Bill>,
  decimalMark: DecimalMark,
): BillFormValues {
  const { amount, currency } = bill;
  return {
    payee: bill.payee ?? '',
    amount: amount ? formatAmountInput(roundAmount(getAbsoluteAmount(amount), currency), decimalMark) : '',
    currency,
    dueDate: bill.dueDate,
    repeat: bill.repeat ?? 'monthly',
    remindDaysBefore: String(bill.remindDaysBefore ?? DEFAULT_REMIND_DAYS_BEFORE),
    accountId: bill.accountId ?? '',
    categoryId: bill.categoryId ?? '',
  };
}

function parseDueDate(text: string): string {
  if (!isValidDate(text)) throw new AppError('bills.invalidDueDate');
  return text;
}

function parseRemindDaysBefore(text: string): number {
  if (!/^\d+$/.test(text.trim()) || Number(text) > MAX_REMIND_DAYS_BEFORE) {
    throw new AppError('bills.invalidRemindDays', { limit: MAX_REMIND_DAYS_BEFORE });
  }
  return Number(text);
}

/** @throws FormError */
export function parseBillForm(values: BillFormValues, decimalMark: DecimalMark): BillFields {
  return {
    ...parseFields({
      payee: () => parseRequiredText(values.payee, MAX_PAYEE_LENGTH),
      amount: () => parsePositiveAmount(values.amount, values.currency, decimalMark),
      dueDate: () => parseDueDate(values.dueDate),
      remindDaysBefore: () => parseRemindDaysBefore(values.remindDaysBefore),
    }),
    currency: values.currency,
    repeat: values.repeat,
    accountId: values.accountId || undefined,
    categoryId: values.categoryId || undefined,
  };
}
