import { createBudgetQueries } from '../../data/queries/budgetQueries';
import type { BudgetServices } from '../../domain/budgets/services';
import type { FeatureContext } from './featureContext';

export function createBudgetServices({ services, store }: FeatureContext): BudgetServices {
  return { budgets: createBudgetQueries(store.database, services.ledger) };
}
