export type TransactionErrorReason =
  'accountRequired' | 'dateRequired' | 'invalidRate' | 'sameAccount' | 'splitsOverTotal' | 'splitsUnderTotal';
