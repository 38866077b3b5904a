import type { CategoryMonth } from '../../domain/budgets/budgetForm';
import type { Screens } from '../../navigation/routeParams';
import { BudgetDetailScreen } from './BudgetDetailScreen';
import { EditBudgetScreen } from './EditBudgetScreen';

export type BudgetRouteParams = {
  /** A category's spending in one month, with or without a budget. */
  BudgetDetail: CategoryMonth;
  /** Without a `categoryId`, the form asks for one. */
  EditBudget: { month: string; categoryId?: string };
};

export const BUDGET_SCREENS: Screens<BudgetRouteParams> = {
  BudgetDetail: BudgetDetailScreen,
  EditBudget: EditBudgetScreen,
};
