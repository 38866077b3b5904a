export type AccountErrorReason = 'balanceNotZero' | 'currencyLocked' | 'inUse';
