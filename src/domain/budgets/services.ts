import type { ReminderServices } from '../bills/services';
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

export interface BudgetQueries {
  listPeriods(): readonly BudgetPeriod[];
  listSpending(month: string): CategorySpending[];
  /** Both months are inclusive. */
  sumSpending(range: { categoryId: string; startMonth: string; endMonth: string }): Spending;
}

export interface BudgetServices extends ReminderServices {
  budgets: BudgetQueries;
}
