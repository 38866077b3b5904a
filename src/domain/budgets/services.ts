import type { BudgetPeriod } from './periods';

/** In home minor units, net of refunds. */
export interface Spending {
  spentMinor: number;
  /** Transactions that are left out because they await a rate. */
  pendingCount: number;
}

export interface CategorySpending extends Spending {
  categoryId: string;
}

/** Both months are inclusive. */
export interface SpendingRange {
  categoryId: string;
  startMonth: string;
  endMonth: string;
}

export interface BudgetQueries {
  listPeriods(): readonly BudgetPeriod[];
  listSpending(month: string): CategorySpending[];
  sumSpending(range: SpendingRange): Spending;
}

export interface BudgetServices {
  budgets: BudgetQueries;
}
