import type { DateRange } from '../dates/calendar';

export const DIMENSIONS = ['category', 'payee', 'tag', 'member'] as const;

export type Dimension = (typeof DIMENSIONS)[number];

/** Both ends are inclusive ledger months. */
export interface MonthRange {
  startMonth: string;
  endMonth: string;
}

/** In home minor units. */
export interface FlowTotals {
  spentMinor: number;
  incomeMinor: number;
}

export interface SpendingGroup {
  /** A category id, a payee in its latest spelling, a tag or a member's name. Empty if the transactions have none. */
  key: string;
  /** Negative if refunds exceed purchases. */
  spentMinor: number;
  pendingCount: number;
}

export interface ReportQueries {
  /** Omits months with no entries. */
  listMonthTotals(months: MonthRange): (FlowTotals & { month: string })[];
  /** The largest first. Omits a group that nets to zero, unless it has a transaction that awaits a rate. */
  listSpendingGroups(dimension: Dimension, period: MonthRange & { range: DateRange }): SpendingGroup[];
  /** Lists what each month adds to each account, in the account's minor units. */
  listAccountChanges(
    months: MonthRange,
  ): { accountId: string; month: string; amountMinor: number; pendingCount: number }[];
}
