import { FormError } from '../forms';
import { reopenBill } from '../bills/recurrence';
import { deleteRecord, getRecord, putRecord } from '../ledger/changes';
import type { ChangeSet, LedgerCommit } from '../ledger/ledger';
import {
  type ConversionContext,
  convertTransaction,
  getConversionContext,
  reconvertTransaction,
} from '../rates/convertTransaction';
import { getReceiptPath } from '../records/paths';
import type { Transaction } from '../records/schemas';
import { hasSameUserFields, MONEY_FIELDS, USER_RATE_SOURCE, listDifferingFields } from '../records/userFields';
import type { Services } from '../services';
import { type TransactionFields, parseTransactionForm, toFormValues } from './transactionForm';

export type NewTransaction = TransactionFields &
  Pick<Transaction, 'id' | 'source' | 'receiptPath' | 'bill' | 'importId'>;

/** Returns the part of a commit message that names `transaction`. */
export function describeTransaction({ kind, payee, amount, currency, date }: Transaction): string {
  return `${payee || kind || 'transaction'}, ${amount} ${currency} on ${date}`;
}

/** In a form, a rate and an account amount are always the user's own. */
function markUserConversion({ rate }: TransactionFields, homeCurrency: string): Partial<Transaction> {
  return { rateSource: rate && USER_RATE_SOURCE, isAccountAmountEstimated: undefined, homeCurrency };
}

/** Adds the timestamps, the author and the conversion to `fields`. It never waits for a rate. */
export function buildTransaction(
  { clock, preferences }: Pick<Services, 'clock' | 'preferences'>,
  fields: NewTransaction,
  context: ConversionContext,
): Transaction {
  const createdAt = clock.getNow().toISOString();
  const createdBy = preferences.getState().authorName || undefined;
  const conversion = markUserConversion(fields, context.homeCurrency);
  return convertTransaction(
    { ...fields, ...conversion, homeAmount: null, createdBy, createdAt, updatedAt: createdAt },
    context,
  );
}

export function applyFields(original: Transaction, fields: TransactionFields, context: ConversionContext): Transaction {
  return reconvertTransaction(
    { ...original, ...fields, ...markUserConversion(fields, context.homeCurrency) },
    original,
    context,
  );
}

/** Returns what saving the untouched form gives, which for a hand-written file is not always `original`. */
function getUneditedVersion(original: Transaction, context: ConversionContext): Transaction {
  try {
    const fields = parseTransactionForm(toFormValues(original, '.'), { ...context, decimalMark: '.', original });
    return applyFields(original, fields, context);
  } catch (error) {
    if (!(error instanceof FormError)) throw error;
    return original;
  }
}

/** Applies to `current` only what the user changed, so that an edit which a sync brought in meanwhile survives. */
function rebaseEdit(current: Transaction, original: Transaction, edited: Transaction): Transaction {
  const names = listDifferingFields('transaction', original, edited);
  if (names.some((name) => MONEY_FIELDS.includes(name))) names.push(...MONEY_FIELDS);
  return { ...current, ...Object.fromEntries(names.map((name) => [name, Reflect.get(edited, name)])) };
}

/** `original` is the version that the form was opened with. */
export function updateTransaction(
  services: Pick<Services, 'clock' | 'ledger' | 'rates'>,
  { original, fields }: { original: Transaction; fields: TransactionFields },
): Promise<LedgerCommit | undefined> {
  const { clock, ledger } = services;
  return ledger.commitChanges(() => {
    const context = getConversionContext(services);
    const current = getRecord(ledger, 'transaction', original.id);
    const edited = reconvertTransaction(
      rebaseEdit(current, getUneditedVersion(original, context), applyFields(original, fields, context)),
      current,
      context,
    );
    const isUnchanged = hasSameUserFields('transaction', current, edited);
    return {
      message: `Edit ${describeTransaction(edited)}`,
      records: isUnchanged ? [] : [putRecord('transaction', { ...edited, updatedAt: clock.getNow().toISOString() })],
    };
  });
}

/** Attaches or replaces the receipt of `transaction`, or removes it if `receipt` is undefined. */
export function planReceiptChange(
  { clock }: Pick<Services, 'clock'>,
  transaction: Transaction,
  receipt: Uint8Array | undefined,
): ChangeSet {
  const path = getReceiptPath(transaction.id);
  const updatedAt = clock.getNow().toISOString();
  return {
    message: `${receipt ? 'Attach receipt to' : 'Remove receipt from'} ${describeTransaction(transaction)}`,
    records: [putRecord('transaction', { ...transaction, receiptPath: receipt && path, updatedAt })],
    // A file at any other `receiptPath` was put there by the user, and stays.
    files: [{ path, content: receipt }],
  };
}

/** Also deletes the transaction's receipt, and reopens the bill whose latest payment it is. */
export function deleteTransaction({ ledger }: Pick<Services, 'ledger'>, id: string): Promise<LedgerCommit | undefined> {
  return ledger.commitChanges(() => {
    const transaction = getRecord(ledger, 'transaction', id);
    const { bill: occurrence, receiptPath } = transaction;
    const bill = occurrence && ledger.findRecord('bill', occurrence.id);
    return {
      message: `Delete ${describeTransaction(transaction)}`,
      records: [
        deleteRecord('transaction', id),
        ...(bill ? [putRecord('bill', reopenBill(bill, occurrence.dueDate))] : []),
      ],
      files: receiptPath === getReceiptPath(id) ? [{ path: receiptPath, content: undefined }] : [],
    };
  });
}
