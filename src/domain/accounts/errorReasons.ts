export type AccountErrorReason = never;
