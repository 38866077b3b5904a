import { reopenBill } from '../bills/recurrence';
import { deleteRecord, getRecord, putRecord } from '../ledger/changes';
import type { LedgerCommit } from '../ledger/ledger';
import {
  type ConversionContext,
  convertTransaction,
  getConversionContext,
  reconvertTransaction,
} from '../rates/convertTransaction';
import { getReceiptPath } from '../records/paths';
import type { Transaction } from '../records/schemas';
import { getUserFields, hasSameUserFields, isSameValue, MONEY_FIELDS, USER_RATE_SOURCE } from '../records/userFields';
import type { Services } from '../services';
import type { TransactionFields } from './transactionForm';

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

/** Applies to `current` only what the user changed, so that an edit which a sync brought in meanwhile survives. */
function rebaseEdit(current: Transaction, original: Transaction, edited: Transaction): Transaction {
  const originalFields = getUserFields('transaction', original);
  const editedFields = getUserFields('transaction', edited);
  const names = Object.keys({ ...originalFields, ...editedFields }).filter(
    (name) => !isSameValue(originalFields[name], editedFields[name]),
  );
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
      rebaseEdit(current, original, applyFields(original, fields, context)),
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
