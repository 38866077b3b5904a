export type TransactionErrorReason =
  | 'accountRequired'
  | 'boundsReversed'
  | 'dateRequired'
  | 'invalidRate'
  | 'sameAccount'
  | 'splitsOverTotal'
  | 'splitsUnderTotal';
