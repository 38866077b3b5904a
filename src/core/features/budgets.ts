import { createBudgetQueries } from '../../data/queries/budgetQueries';
import type { BudgetServices } from '../../domain/budgets/services';
import type { FeatureContext } from './featureContext';
import { createReminderServices } from './reminders';

export function createBudgetServices(context: FeatureContext): BudgetServices {
  return {
    ...createReminderServices(context),
    budgets: createBudgetQueries(context.store.database, context.services.ledger),
  };
}
