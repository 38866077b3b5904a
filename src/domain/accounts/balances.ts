import { sumItems } from '../collections';
import { addDays } from '../dates/calendar';
import { toMinorUnits } from '../money/amounts';
import { convertAtLatestRate } from '../rates/convertAtLatestRate';
import type { Account } from '../records/schemas';
import type { Services } from '../services';
import type { EntryTotal } from './queries';

export interface AccountBalance extends EntryTotal {
  accountId: string;
  /** Undefined if transactions name an account that the ledger lacks. Its balance is then in the home currency. */
  account: Account | undefined;
  currency: string;
  /** At the latest rate, or null if none is cached. */
  homeMinor: number | null;
}

/** Returns the balance at the end of `date`. The opening balance already includes all before `openingDate`. */
export function getBalance({ accounts }: Pick<Services, 'accounts'>, account: Account, date: string): EntryTotal {
  const { id, openingBalance, openingDate, currency } = account;
  const openingMinor = toMinorUnits(openingBalance, currency);
  if (openingDate && date < openingDate) return { amountMinor: openingMinor, pendingCount: 0 };
  const total = accounts.sumEntries(id, date);
  const excluded = openingDate
    ? accounts.sumEntries(id, addDays(openingDate, -1))
    : { amountMinor: 0, pendingCount: 0 };
  return {
    amountMinor: openingMinor + total.amountMinor - excluded.amountMinor,
    pendingCount: total.pendingCount - excluded.pendingCount,
  };
}

/** Returns today's balance of every account, archived ones included. */
export function listBalances(services: Pick<Services, 'accounts' | 'ledger' | 'rates' | 'today'>): AccountBalance[] {
  const { accounts, ledger, today } = services;
  const { date } = today.getState();
  const accountsById = new Map(ledger.listRecords('account').map((account) => [account.id, account]));
  return [...new Set([...accountsById.keys(), ...accounts.listUsedAccountIds()])].map((accountId) => {
    const account = accountsById.get(accountId);
    const currency = account?.currency ?? ledger.getSettings().homeCurrency;
    const total = account ? getBalance(services, account, date) : accounts.sumEntries(accountId, date);
    return {
      accountId,
      account,
      currency,
      ...total,
      homeMinor: convertAtLatestRate(services, total.amountMinor, currency),
    };
  });
}

/** Adds converted balances. `pendingCount` counts the accounts and transactions left out because they await a rate. */
export function sumBalances(balances: readonly AccountBalance[]): { homeMinor: number; pendingCount: number } {
  return {
    homeMinor: sumItems(balances, ({ homeMinor }) => homeMinor ?? 0),
    pendingCount: sumItems(balances, ({ homeMinor, pendingCount }) => (homeMinor === null ? 1 : pendingCount)),
  };
}
