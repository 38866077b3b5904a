import { putRecord } from '../ledger/changes';
import type { Ledger, RecordChange } from '../ledger/ledger';
import type { Bill, Transaction } from '../records/schemas';
import { advanceBill, advancePastPayments, type BillOccurrence } from './recurrence';

/** Returns the change that paying `occurrence` makes to its bill, if the ledger has that bill. */
export function planBillAdvance(ledger: Ledger, occurrence: BillOccurrence | undefined): RecordChange[] {
  const bill = occurrence && ledger.findRecord('bill', occurrence.id);
  return bill ? [putRecord('bill', advanceBill(bill, occurrence.dueDate))] : [];
}

/** Plans `change`, which brings back another version of a record, so that no paid occurrence of a bill is due. */
export function planVersionChange(ledger: Ledger, change: RecordChange): RecordChange[] {
  const { kind, record } = change;
  if (record && kind === 'transaction') return [change, ...planBillAdvance(ledger, (record as Transaction).bill)];
  if (record && kind === 'bill') {
    const hasPayment = (id: string): boolean => ledger.findRecord('transaction', id) !== undefined;
    return [putRecord('bill', advancePastPayments(record as Bill, hasPayment))];
  }
  return [change];
}
