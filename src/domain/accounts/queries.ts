/** In the account's minor units. */
export interface EntryTotal {
  amountMinor: number;
  /** Transactions that are left out because they await a rate. */
  pendingCount: number;
}

export interface AccountQueries {
  /** Sums what the transactions dated up to and including `endDate` add to the account. */
  sumEntries(accountId: string, endDate: string): EntryTotal;
  /** Lists what each transaction dated `startDate` or later adds to the account, in the ledger's order. */
  listEntries(
    accountId: string,
    startDate: string,
  ): { transactionId: string; date: string; amountMinor: number | null }[];
  /** Lists every account id that a transaction names, whether or not the ledger has that account. */
  listUsedAccountIds(): string[];
}
