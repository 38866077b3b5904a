import type { BudgetFields } from '../../src/domain/budgets/budgetForm';
import { getBudgetMonth } from '../../src/domain/budgets/budgetMonth';
import { saveBudget } from '../../src/domain/budgets/editBudgets';
import { getDefaultCategoryId } from '../../src/domain/categories/defaultCategories';
import type { Services } from '../../src/domain/services';

export const GROCERIES_ID = getDefaultCategoryId('groceries');

/** By default, 200.00 GBP for Groceries from January 2027 on. */
export function buildBudgetFields(fields: Partial<BudgetFields> = {}): BudgetFields {
  return {
    categoryId: GROCERIES_ID,
    month: '2027-01',
    monthlyLimit: '200.00',
    currency: 'GBP',
    isRolloverEnabled: false,
    scope: 'onward',
    ...fields,
  };
}

export function setLimit(services: Services, fields?: Partial<BudgetFields>) {
  return saveBudget(services, buildBudgetFields(fields));
}

export function findBudgetLine(services: Services, month = '2027-01', categoryId = GROCERIES_ID) {
  return getBudgetMonth(services, month).lines.find((line) => line.categoryId === categoryId);
}

/** Returns each month's limit in minor units, or undefined for a month without one. */
export function listLimits(services: Services, months: string[], categoryId = GROCERIES_ID) {
  return months.map((month) => findBudgetLine(services, month, categoryId)?.balance?.limitMinor);
}
