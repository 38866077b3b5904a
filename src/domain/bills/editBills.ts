import { deleteRecord, getRecord, putRecord } from '../ledger/changes';
import type { LedgerCommit } from '../ledger/ledger';
import { getAbsoluteAmount } from '../money/amounts';
import type { Bill } from '../records/schemas';
import type { Services } from '../services';
import type { BillFields } from './billForm';
import { advanceBill, type BillOccurrence } from './recurrence';

/** `fields.amount` may have either sign, and is written positive. */
export function createBill(
  { cryptography, ledger }: Pick<Services, 'cryptography' | 'ledger'>,
  fields: BillFields,
): Promise<LedgerCommit | undefined> {
  const bill: Bill = {
    ...fields,
    id: cryptography.createId(),
    amount: getAbsoluteAmount(fields.amount),
    anchorDate: fields.dueDate,
  };
  return ledger.commitChanges(() => ({ message: `Add bill ${bill.payee}`, records: [putRecord('bill', bill)] }));
}

/**
 * Applies only the `fields` that differ from `original`, the version that the form was opened with, so that a payment
 * which a sync brought in meanwhile is not reverted. A new due date or repeat starts a new schedule.
 */
export function updateBill(
  { ledger }: Pick<Services, 'ledger'>,
  { original, fields }: { original: Bill; fields: BillFields },
): Promise<LedgerCommit | undefined> {
  const changes: Partial<BillFields> = Object.fromEntries(
    Object.entries(fields).filter(([name, value]) => value !== original[name as keyof BillFields]),
  );
  return ledger.commitChanges(() => {
    const bill = { ...getRecord(ledger, 'bill', original.id), ...changes };
    const isRescheduled = 'dueDate' in changes || 'repeat' in changes;
    return {
      message: `Edit bill ${bill.payee}`,
      records: [putRecord('bill', isRescheduled ? { ...bill, anchorDate: bill.dueDate, isPaid: undefined } : bill)],
    };
  });
}

/** Advances the bill without a payment. Does nothing if the occurrence is no longer the one that is due. */
export function skipBill(
  { ledger }: Pick<Services, 'ledger'>,
  { id, dueDate }: BillOccurrence,
): Promise<LedgerCommit | undefined> {
  return ledger.commitChanges(() => {
    const bill = getRecord(ledger, 'bill', id);
    return {
      message: `Skip bill ${bill.payee}, due ${dueDate}`,
      records: [putRecord('bill', advanceBill(bill, dueDate))],
    };
  });
}

/** The bill's payments stay in the ledger. */
export function deleteBill({ ledger }: Pick<Services, 'ledger'>, id: string): Promise<LedgerCommit | undefined> {
  return ledger.commitChanges(() => ({
    message: `Delete bill ${getRecord(ledger, 'bill', id).payee}`,
    records: [deleteRecord('bill', id)],
  }));
}
