export type SyncErrorReason = never;
