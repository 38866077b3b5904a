import { createLatestRateConverter } from '../rates/convertAtLatestRate';
import { type AccountBalance, listBalances, sumBalances } from '../accounts/balances';
import type { EntryTotal } from '../accounts/queries';
import { getCurrentMonth } from '../budgets/budgetMonth';
import { countMonthsBetween } from '../dates/calendar';
import { getMonthRange, shiftMonth } from '../dates/months';
import type { Services } from '../services';
import { getFirstMonth } from './periods';

export const TREND_MONTH_COUNT = 12;

type NetWorthServices = Pick<Services, 'accounts' | 'ledger' | 'rates' | 'reports' | 'today' | 'transactions'>;

export interface NetWorthPoint {
  /** The last day of a ledger month, or today. */
  date: string;
  homeMinor: number;
  pendingCount: number;
  balances: AccountBalance[];
}

export interface NetWorthHistory {
  /** The earliest first. */
  points: NetWorthPoint[];
  first: NetWorthPoint;
  latest: NetWorthPoint;
}

function subtractTotals(total: EntryTotal, subtracted: EntryTotal): EntryTotal {
  return {
    amountMinor: total.amountMinor - subtracted.amountMinor,
    pendingCount: total.pendingCount - subtracted.pendingCount,
  };
}

/** Returns a look-up of what a month from `startMonth` on, up to today, added to an account. */
function loadAccountChanges(
  services: NetWorthServices,
  startMonth: string,
): (accountId: string, month: string) => EntryTotal | undefined {
  const { accounts, ledger, reports, today } = services;
  const endMonth = shiftMonth(getCurrentMonth(services), -1);
  const { endDate } = getMonthRange(endMonth, ledger.getSettings().monthStartDay);
  const changes = reports.listAccountChanges({ startMonth, endMonth });
  const changesByKey = new Map(changes.map((change) => [change.month + change.accountId, change]));
  return (accountId, month) =>
    month > endMonth
      ? subtractTotals(accounts.sumEntries(accountId, today.getState().date), accounts.sumEntries(accountId, endDate))
      : changesByKey.get(month + accountId);
}

function buildPoint(date: string, balances: AccountBalance[]): NetWorthPoint {
  return { date, balances, ...sumBalances(balances) };
}

/**
 * Returns today's net worth, preceded by up to `maxMonthCount` month ends, back to the one before the first transaction.
 *
 * Each earlier balance is today's without the transactions since. That also holds before an account's `openingDate`, so
 * imported history shapes the past, and adding an account is not a gain. Every point uses the latest rates.
 */
export function getNetWorthHistory(services: NetWorthServices, maxMonthCount: number): NetWorthHistory {
  const { monthStartDay } = services.ledger.getSettings();
  const currentMonth = getCurrentMonth(services);
  const monthCount = Math.min(countMonthsBetween(getFirstMonth(services), currentMonth) + 1, maxMonthCount);
  const latest = buildPoint(services.today.getState().date, listBalances(services));
  const findChange = loadAccountChanges(services, shiftMonth(currentMonth, 1 - monthCount));
  const convertToHome = createLatestRateConverter(services);

  function revertMonth(balance: AccountBalance, month: string): AccountBalance {
    const change = findChange(balance.accountId, month);
    if (!change) return balance;
    const total = subtractTotals(balance, change);
    return { ...balance, ...total, homeMinor: convertToHome(total.amountMinor, balance.currency) };
  }

  const points = [latest];
  let first = latest;
  for (let index = 0; index < monthCount; index++) {
    const month = shiftMonth(currentMonth, -index);
    const balances = first.balances.map((balance) => revertMonth(balance, month));
    first = buildPoint(getMonthRange(shiftMonth(month, -1), monthStartDay).endDate, balances);
    points.push(first);
  }
  return { points: points.reverse(), first, latest };
}
