export type TransactionErrorReason = never;
