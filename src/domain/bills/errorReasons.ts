export type BillErrorReason = never;
