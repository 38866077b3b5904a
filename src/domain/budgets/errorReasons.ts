export type BudgetErrorReason = never;
