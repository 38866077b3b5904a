export type ActivityErrorReason = never;
