import type { DateRange } from '../dates/calendar';
import type { Revisioned } from '../ledger/ledger';

/** One of several expenses with the same payee, amount and currency. */
export interface EqualPayment {
  id: string;
  date: string;
  createdBy: string | null;
  billId: string | null;
  isImported: boolean;
}

export interface ObservationQueries {
  /** Lists a total for each category and day of `range` that has entries. Bill payments are left out. */
  listDailySpending(range: DateRange): { categoryId: string; spentMinor: number }[];
  /** Lists each group of two or more equal payments dated `startDate` or later, ordered by date within the group. */
  listEqualPayments(startDate: string): EqualPayment[][];
}

/** The observations that this device never shows again. */
export interface DismissalStore extends Revisioned {
  listDismissedIds(): string[];
  dismissObservation(id: string): void;
}
