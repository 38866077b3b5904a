export type MoneyErrorReason = 'empty' | 'malformed' | 'noDecimals' | 'notPositive' | 'tooLarge' | 'tooManyDecimals';
