import type { BudgetServices } from '../../domain/budgets/services';
import type { FeatureContext } from './featureContext';

export function createBudgetServices(context: FeatureContext): BudgetServices {
  return {};
}
