import { countDaysBetween, type DateRange } from '../dates/calendar';
import { getRecord } from '../ledger/changes';
import { toMinorUnits } from '../money/amounts';
import type { Services } from '../services';
import type { TransactionFilter } from '../transactions/queries';
import type { EqualPayment } from './queries';

const MAX_AGE_IN_DAYS = 30;
const MAX_DAYS_APART = 1;
/** A third equal payment this close marks a usual price, such as a fare, that two people may well both pay. */
const USUAL_PRICE_DAY_COUNT = 21;

export interface DuplicatePurchase {
  type: 'duplicatePurchase';
  id: string;
  payee: string;
  amountMinor: number;
  currency: string;
  members: [string, string];
  filter: TransactionFilter & DateRange;
}

function isUsualPrice(payments: EqualPayment[], { date }: EqualPayment): boolean {
  return (
    payments.filter((payment) => Math.abs(countDaysBetween(payment.date, date)) <= USUAL_PRICE_DAY_COUNT).length > 2
  );
}

/** Finds recent pairs among `payments` that two different people entered at most a day apart. */
export function findDuplicatePurchases(
  { ledger, today }: Pick<Services, 'ledger' | 'today'>,
  payments: EqualPayment[],
): DuplicatePurchase[] {
  return payments.flatMap((second, index): DuplicatePurchase[] => {
    const first = payments[index - 1];
    if (!first?.createdBy || !second.createdBy || first.createdBy === second.createdBy) return [];
    const isSuspect =
      countDaysBetween(first.date, second.date) <= MAX_DAYS_APART &&
      countDaysBetween(second.date, today.getState().date) <= MAX_AGE_IN_DAYS &&
      // Two rows from bank statements are two payments.
      !(first.isImported && second.isImported) &&
      !isUsualPrice(payments, second);
    if (!isSuspect) return [];

    const { payee, amount, currency } = getRecord(ledger, 'transaction', second.id);
    return [
      {
        type: 'duplicatePurchase',
        id: `duplicatePurchase:${[first.id, second.id].sort().join(':')}`,
        payee,
        amountMinor: toMinorUnits(amount, currency),
        currency,
        members: [first.createdBy, second.createdBy],
        filter: { payee, types: ['expense'], startDate: first.date, endDate: second.date },
      },
    ];
  });
}
