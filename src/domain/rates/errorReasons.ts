export type RateErrorReason = never;
