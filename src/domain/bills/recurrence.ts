import { addDays, addMonths, countMonthsBetween } from '../dates/calendar';
import { deriveId } from '../records/ids';
import type { Bill, Transaction } from '../records/schemas';

const MONTHS_BY_REPEAT = { monthly: 1, yearly: 12 };

/** One due date of one bill. */
export type BillOccurrence = NonNullable<Transaction['bill']>;

/** Two devices that pay the same occurrence derive the same id, so it is recorded once. */
export function getPaymentId({ id, dueDate }: BillOccurrence): string {
  return deriveId('bill-payment', id, dueDate);
}

/** Counts from the anchor, so that a day clamped in a short month comes back. Undefined for a one-off bill. */
export function getNextDueDate({ repeat, dueDate, anchorDate = dueDate }: Bill): string | undefined {
  if (repeat === 'none') return undefined;
  if (repeat === 'weekly') return addDays(dueDate, 7);
  return addMonths(anchorDate, countMonthsBetween(anchorDate, dueDate) + MONTHS_BY_REPEAT[repeat]);
}

/** Returns `bill` after its occurrence on `dueDate` is paid or skipped. Any other occurrence leaves it as it is. */
export function advanceBill(bill: Bill, dueDate: string): Bill {
  if (bill.dueDate !== dueDate) return bill;
  const nextDueDate = getNextDueDate(bill);
  return nextDueDate
    ? { ...bill, anchorDate: bill.anchorDate ?? dueDate, dueDate: nextDueDate }
    : { ...bill, isPaid: true };
}

/** Returns `bill` at its first occurrence with no payment, or `bill` itself if its due one has none. */
export function advancePastPayments(bill: Bill, hasPayment: (paymentId: string) => boolean): Bill {
  let current = bill;
  while (!isBillClosed(current) && hasPayment(getPaymentId(current))) current = advanceBill(current, current.dueDate);
  return current;
}

/** Returns `bill` after the payment for `dueDate` is deleted. Only the latest payment reopens it. */
export function reopenBill(bill: Bill, dueDate: string): Bill {
  if (bill.repeat === 'none') return bill.dueDate === dueDate ? { ...bill, isPaid: undefined } : bill;
  return getNextDueDate({ ...bill, dueDate }) === bill.dueDate ? { ...bill, dueDate } : bill;
}

/** Returns whether `bill` is a one-off that was paid or skipped. */
export function isBillClosed({ repeat, isPaid = false }: Bill): boolean {
  return repeat === 'none' && isPaid;
}

/** Yields the date of each unpaid occurrence in order. For a repeating bill the sequence is infinite. */
export function* iterateDueDates(bill: Bill): Generator<string> {
  const anchorDate = bill.anchorDate ?? bill.dueDate;
  let dueDate = isBillClosed(bill) ? undefined : bill.dueDate;
  while (dueDate) {
    yield dueDate;
    dueDate = getNextDueDate({ ...bill, anchorDate, dueDate });
  }
}
