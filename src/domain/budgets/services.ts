export type BudgetServices = object;
