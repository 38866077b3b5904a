import { MAX_DATE } from '../dates/calendar';
import type { Account } from '../records/schemas';
import type { Services } from '../services';
import { getBalance } from './balances';

export interface RunningBalance {
  /** What the transaction adds to the account, or null while it awaits a rate. */
  amountMinor: number | null;
  /** The balance after the transaction. Undefined before the account's opening date. */
  balanceMinor: number | undefined;
}

/** Returns the running balance by transaction id, for the transactions dated `startDate` or later. */
export function getRunningBalances(
  services: Pick<Services, 'accounts'>,
  { account, startDate }: { account: Account; startDate: string },
): Map<string, RunningBalance> {
  const runningBalances = new Map<string, RunningBalance>();
  let balanceMinor = getBalance(services, account, MAX_DATE).amountMinor;
  for (const { transactionId, date, amountMinor } of services.accounts.listEntries(account.id, startDate)) {
    const isCounted = !account.openingDate || date >= account.openingDate;
    runningBalances.set(transactionId, { amountMinor, balanceMinor: isCounted ? balanceMinor : undefined });
    balanceMinor -= amountMinor ?? 0;
  }
  return runningBalances;
}
