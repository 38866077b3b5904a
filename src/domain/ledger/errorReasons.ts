export type LedgerErrorReason =
  | 'damaged'
  | 'invalidRecord'
  | 'pathOccupied'
  | 'readOnly'
  | 'recordInConflict'
  | 'recordMissing'
  | 'textRequired'
  | 'textTooLong';
