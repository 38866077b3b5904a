export type BackupErrorReason = never;
