export type CategoryErrorReason = never;
