export type AccountErrorReason = 'balanceIncomplete' | 'balanceNotZero' | 'currencyLocked' | 'inUse' | 'notOpenYet';
