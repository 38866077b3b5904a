import type { DateRange } from '../dates/calendar';
import type { Flow, TransactionType } from './effects';

/** Every given condition must hold. An empty list or search is no condition. */
export interface TransactionFilter {
  /** A substring of the payee or a note, in any case and with or without accents. */
  search?: string;
  /** A whole payee, compared like `search`. */
  payee?: string;
  accountIds?: string[];
  /** May hold `NO_CATEGORY_ID`. Of a split transaction, only the matching splits count in totals. */
  categoryIds?: string[];
  flow?: Flow;
  types?: TransactionType[];
  /** Matches a transaction with any of these tags. */
  tags?: string[];
  /** The empty string matches transactions with no `createdBy`. */
  createdBy?: string;
  billId?: string;
  startDate?: string;
  endDate?: string;
  /** Bounds of the absolute amount, in home minor units. */
  minHomeMinor?: number;
  maxHomeMinor?: number;
  isRatePending?: true;
}

export interface TransactionListItem {
  id: string;
  date: string;
  createdAt: string;
  type: TransactionType;
  payee: string;
  accountId: string;
  transferAccountId: string | null;
  /** Of a split transaction, the first split's category. */
  categoryId: string | null;
  splitCount: number;
  amountMinor: number;
  currency: string;
  /** Null while the rate is pending. */
  homeMinor: number | null;
  /** The part of `homeMinor` that the filter's `categoryIds` and `flow` match. */
  matchedHomeMinor: number | null;
}

export interface TransactionPageRequest {
  filter: TransactionFilter;
  limit: number;
  /** The last item of the previous page. */
  after?: Pick<TransactionListItem, 'date' | 'createdAt' | 'id'>;
}

/** In home minor units. Transfers and adjustments count nowhere, and refunds reduce `spentMinor`. */
export interface Totals {
  spentMinor: number;
  incomeMinor: number;
  /** Transactions that are left out because they await a rate. */
  pendingCount: number;
}

export interface TransactionQueries {
  /** Newest first. */
  listTransactions(request: TransactionPageRequest): TransactionListItem[];
  countTransactions(filter: TransactionFilter): number;
  getTotals(filter: TransactionFilter): Totals;
  /** Returns the dates of the earliest and the latest transaction, or undefined for an empty ledger. */
  findDateRange(): DateRange | undefined;
  /** Payees that contain `search`, each in its latest spelling, the most recently used first. */
  listPayees(search: string, limit: number): string[];
  /** The most used first. */
  listTags(): string[];
}

export function hasConditions({ search = '', ...filter }: TransactionFilter): boolean {
  return (
    search.trim() !== '' ||
    Object.values(filter)
      .flat()
      .some((value) => value !== undefined)
  );
}

/** Returns `filter` limited to the dates that are also in `range`. */
export function narrowFilter(filter: TransactionFilter, range: DateRange): TransactionFilter {
  const { startDate = range.startDate, endDate = range.endDate } = filter;
  return {
    ...filter,
    startDate: startDate > range.startDate ? startDate : range.startDate,
    endDate: endDate < range.endDate ? endDate : range.endDate,
  };
}
