export type BudgetErrorReason = 'awaitingRate' | 'categoryRequired';
