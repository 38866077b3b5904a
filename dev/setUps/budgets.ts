import { getCurrentMonth } from '../../src/domain/budgets/budgetMonth';
import { saveBudget } from '../../src/domain/budgets/editBudgets';
import { getDefaultCategoryId } from '../../src/domain/categories/defaultCategories';
import type { SetUpContext } from '../browser/pageApi';

/** The currency has no official rate, so the budget is never reconverted. */
export async function addUnconvertedBudget({ services }: SetUpContext): Promise<void> {
  await saveBudget(services, {
    categoryId: getDefaultCategoryId('groceries'),
    month: getCurrentMonth(services),
    monthlyLimit: '200.00',
    currency: 'KPW',
    isRolloverEnabled: false,
    scope: 'onward',
  });
}
