export type BackupErrorReason =
  | 'conflictsOpen'
  | 'damagedEntry'
  | 'entryTooLarge'
  | 'newerFormat'
  | 'noLedger'
  | 'notZip'
  | 'tooLarge'
  | 'tooManyEntries'
  | 'unsupportedZip';
