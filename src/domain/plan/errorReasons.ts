export type PlanErrorReason =
  | 'nothingToRestore'
  | 'purchaseFailed'
  | 'purchaseInvalid'
  | 'serverUnreachable'
  | 'storeNotConfigured'
  | 'storeUnavailable';
