// The one form behind Draft review, manual entry and editing. Its amounts are unsigned text; the type gives the sign.
import { isValidDate } from '../dates/calendar';
import { AppError } from '../errors';
import { parseFields, parseText } from '../forms';
import { computeRate, Decimal, getAbsoluteAmount, negateAmount, roundAmount } from '../money/amounts';
import {
  type DecimalMark,
  formatAmountInput,
  parseAmount,
  parseDecimal,
  parsePositiveAmount,
} from '../money/parseAmount';
import { type ConversionContext, getChargedAmount } from '../rates/convertTransaction';
import { rateField } from '../records/fields';
import type { Split, Transaction } from '../records/schemas';
import { USER_RATE_SOURCE } from '../records/userFields';
import { getTransactionType, type TransactionType } from './effects';

export const MAX_PAYEE_LENGTH = 200;
export const MAX_NOTE_LENGTH = 2_000;
const MAX_TAG_LENGTH = 40;

export interface SplitFormValues {
  categoryId: string;
  amount: string;
  note: string;
}

/** The empty string is "not given". */
export interface TransactionFormValues {
  type: TransactionType;
  amount: string;
  currency: string;
  payee: string;
  date: string;
  accountId: string;
  categoryId: string;
  splits: SplitFormValues[];
  tags: string[];
  note: string;
  transferAccountId: string;
  /** What the other account received, if its currency differs. */
  transferAmount: string;
  /** What the account was charged, if its currency differs. */
  accountAmount: string;
  /** The user's own rate to the home currency. */
  rate: string;
}

/** Each optional field is present, if only as undefined, so that spreading these over a record also clears fields. */
export type TransactionFields = Pick<
  Transaction,
  | 'kind'
  | 'date'
  | 'payee'
  | 'amount'
  | 'currency'
  | 'accountId'
  | 'accountAmount'
  | 'transfer'
  | 'categoryId'
  | 'splits'
  | 'tags'
  | 'note'
  | 'rate'
>;

export interface TransactionFormContext extends Pick<ConversionContext, 'findAccountCurrency' | 'homeCurrency'> {
  decimalMark: DecimalMark;
  /** The transaction that is being edited. */
  original?: Transaction;
}

export const EMPTY_FORM_VALUES: TransactionFormValues = {
  type: 'expense',
  amount: '',
  currency: '',
  payee: '',
  date: '',
  accountId: '',
  categoryId: '',
  splits: [],
  tags: [],
  note: '',
  transferAccountId: '',
  transferAmount: '',
  accountAmount: '',
  rate: '',
};

export function hasCategory(type: TransactionType): boolean {
  return type !== 'transfer' && type !== 'adjustment';
}

/** An edit that keeps the type keeps the sign, since an adjustment or an imported transfer can have either. */
export function isOutflow(type: TransactionType, original?: Transaction): boolean {
  if (original && getTransactionType(original) === type) return original.amount.startsWith('-');
  return type === 'expense' || type === 'transfer';
}

export function toFormValues(transaction: Transaction, decimalMark: DecimalMark): TransactionFormValues {
  const { amount, currency, payee, date, accountId, transfer, splits = [] } = transaction;
  const formatMagnitude = (value = ''): string => formatAmountInput(getAbsoluteAmount(value), decimalMark);
  return {
    type: getTransactionType(transaction),
    amount: formatMagnitude(amount),
    currency,
    payee,
    date,
    accountId,
    categoryId: transaction.categoryId ?? '',
    splits: splits.map((split) => ({
      categoryId: split.categoryId ?? '',
      amount: formatAmountInput(amount.startsWith('-') ? negateAmount(split.amount) : split.amount, decimalMark),
      note: split.note ?? '',
    })),
    tags: transaction.tags ?? [],
    note: transaction.note ?? '',
    transferAccountId: transfer?.accountId ?? '',
    transferAmount: formatMagnitude(transfer?.amount),
    accountAmount: formatMagnitude(getChargedAmount(transaction)),
    rate: transaction.rateSource === USER_RATE_SOURCE ? formatMagnitude(transaction.rate) : '',
  };
}

function parseAccountId(accountId: string, otherAccountId?: string): string {
  if (!accountId) throw new AppError('transactions.accountRequired');
  if (accountId === otherAccountId) throw new AppError('transactions.sameAccount');
  return accountId;
}

function parseDate(date: string): string {
  if (!isValidDate(date)) throw new AppError('transactions.dateRequired');
  return date;
}

function parseRate(text: string, decimalMark: DecimalMark): string {
  const rate = rateField.safeParse(parseDecimal(text, decimalMark)).data;
  if (!rate || new Decimal(rate).isZero()) throw new AppError('transactions.invalidRate');
  return computeRate(rate, '1');
}

/** Returns the splits with amounts that are positive in the transaction's direction. */
function parseSplits({ amount, currency, splits }: TransactionFormValues, decimalMark: DecimalMark): Split[] {
  const parsedSplits = splits.map((split) => ({
    categoryId: split.categoryId || undefined,
    amount: parseAmount(split.amount, currency, decimalMark),
    note: parseText(split.note, MAX_NOTE_LENGTH) || undefined,
  }));
  const splitTotal = Decimal.sum(...parsedSplits.map((split) => split.amount));
  const excess = splitTotal.minus(parsePositiveAmount(amount, currency, decimalMark));
  if (excess.isZero()) return parsedSplits;
  const difference = formatAmountInput(roundAmount(excess.abs().toFixed(), currency), decimalMark);
  throw new AppError(excess.isPositive() ? 'transactions.splitsOverTotal' : 'transactions.splitsUnderTotal', {
    difference,
    currency,
  });
}

/** Values that the chosen type and currencies make irrelevant are ignored. @throws FormError */
export function parseTransactionForm(
  values: TransactionFormValues,
  context: TransactionFormContext,
): TransactionFields {
  const { type, currency } = values;
  const { decimalMark, homeCurrency, original } = context;
  const isTransfer = type === 'transfer';
  const isForeignTo = (accountId: string): boolean => (context.findAccountCurrency(accountId) ?? currency) !== currency;
  const parseAccountAmount = (text: string, accountId: string): string =>
    parsePositiveAmount(text, context.findAccountCurrency(accountId) ?? currency, decimalMark);
  const applySign = (amount: string): string => (isOutflow(type, original) ? negateAmount(amount) : amount);

  const { amount, accountAmount, transferAccountId, transferAmount, splits, tags, ...fields } = parseFields({
    amount: () => parsePositiveAmount(values.amount, currency, decimalMark),
    payee: () => (values.payee === original?.payee ? values.payee : parseText(values.payee, MAX_PAYEE_LENGTH)),
    date: () => parseDate(values.date),
    accountId: () => parseAccountId(values.accountId),
    note: () => (values.note === original?.note ? values.note : parseText(values.note, MAX_NOTE_LENGTH) || undefined),
    tags: () => values.tags.map((tag) => parseText(tag, MAX_TAG_LENGTH)),
    splits: () => (hasCategory(type) && values.splits.length > 0 ? parseSplits(values, decimalMark) : undefined),
    transferAccountId: () => (isTransfer ? parseAccountId(values.transferAccountId, values.accountId) : undefined),
    transferAmount: () =>
      isTransfer && isForeignTo(values.transferAccountId)
        ? parseAccountAmount(values.transferAmount, values.transferAccountId)
        : undefined,
    accountAmount: () =>
      values.accountAmount.trim() && isForeignTo(values.accountId)
        ? parseAccountAmount(values.accountAmount, values.accountId)
        : undefined,
    rate: () => (values.rate.trim() && currency !== homeCurrency ? parseRate(values.rate, decimalMark) : undefined),
  });

  return {
    ...fields,
    kind: type === 'expense' || type === 'income' ? undefined : type,
    amount: applySign(amount),
    currency,
    accountAmount: accountAmount && applySign(accountAmount),
    transfer: transferAccountId
      ? {
          ...original?.transfer,
          accountId: transferAccountId,
          amount: transferAmount ?? amount,
          currency: context.findAccountCurrency(transferAccountId),
        }
      : undefined,
    categoryId: (hasCategory(type) && !splits && values.categoryId) || undefined,
    splits: splits?.map((split, index) => ({
      ...original?.splits?.[index],
      ...split,
      amount: applySign(split.amount),
    })),
    tags: tags.length > 0 ? tags : undefined,
  };
}
