import { sumItems } from '../collections';
import { addDays } from '../dates/calendar';
import { toMinorUnits } from '../money/amounts';
import { convertAtLatestRate } from '../rates/convertAtLatestRate';
import type { Bill } from '../records/schemas';
import type { Services } from '../services';
import type { TransactionListItem } from '../transactions/queries';
import { isBillClosed, iterateDueDates } from './recurrence';

/** How many days ahead the total reaches, and how many days back the paid list does. */
export const OVERVIEW_DAY_COUNT = 30;

export interface PaidBill {
  bill: Bill;
  /** The latest payment. Undefined for a one-off bill that was closed without one. */
  payment?: TransactionListItem;
  date: string;
}

export interface DueTotal {
  homeMinor: number;
  occurrenceCount: number;
  /** Occurrences that `homeMinor` leaves out because their currency has no rate. */
  pendingCount: number;
}

export interface BillOverview {
  /** Earliest first, as is `upcoming`. */
  overdue: Bill[];
  upcoming: Bill[];
  /** Every closed one-off bill, and each repeating bill with a recent payment. Latest first. */
  paid: PaidBill[];
  /** Every unpaid occurrence up to `OVERVIEW_DAY_COUNT` days from today, overdue ones included. */
  dueTotal: DueTotal;
}

/** Returns the unsigned amount in minor units of the bill's currency. A file may hold either sign. */
export function getBillMinorUnits({ amount, currency }: Bill): number {
  return Math.abs(toMinorUnits(amount, currency));
}

/** Latest first. */
export function listPayments(
  { transactions }: Pick<Services, 'transactions'>,
  { billId, limit }: { billId: string; limit: number },
): TransactionListItem[] {
  return transactions.listTransactions({ filter: { billId }, limit });
}

function countOccurrences(bill: Bill, endDate: string): number {
  let count = 0;
  for (const dueDate of iterateDueDates(bill)) {
    if (dueDate > endDate) break;
    count++;
  }
  return count;
}

function sumDueBills(services: Pick<Services, 'ledger' | 'rates'>, endDate: string): DueTotal {
  const lines = services.ledger.listRecords('bill').map((bill) => ({
    count: countOccurrences(bill, endDate),
    homeMinor: convertAtLatestRate(services, getBillMinorUnits(bill), bill.currency),
  }));
  return {
    homeMinor: sumItems(lines, ({ count, homeMinor }) => count * (homeMinor ?? 0)),
    occurrenceCount: sumItems(lines, ({ count }) => count),
    pendingCount: sumItems(lines, ({ count, homeMinor }) => (homeMinor === null ? count : 0)),
  };
}

function listPaidBills(services: Pick<Services, 'ledger' | 'transactions'>, startDate: string): PaidBill[] {
  return services.ledger
    .listRecords('bill')
    .map((bill): PaidBill => {
      const [payment] = listPayments(services, { billId: bill.id, limit: 1 });
      return { bill, payment, date: payment?.date ?? bill.dueDate };
    })
    .filter(({ bill, payment }) => isBillClosed(bill) || (payment && payment.date >= startDate))
    .sort((left, right) => Date.parse(right.date) - Date.parse(left.date));
}

export function getBillOverview(services: Pick<Services, 'ledger' | 'rates' | 'today' | 'transactions'>): BillOverview {
  const today = services.today.getState().date;
  const openBills = services.ledger
    .listRecords('bill')
    .filter((bill) => !isBillClosed(bill))
    .sort((left, right) => Date.parse(left.dueDate) - Date.parse(right.dueDate));
  return {
    overdue: openBills.filter(({ dueDate }) => dueDate < today),
    upcoming: openBills.filter(({ dueDate }) => dueDate >= today),
    paid: listPaidBills(services, addDays(today, -OVERVIEW_DAY_COUNT)),
    dueTotal: sumDueBills(services, addDays(today, OVERVIEW_DAY_COUNT)),
  };
}
