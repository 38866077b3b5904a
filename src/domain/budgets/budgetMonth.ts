import { sumItems } from '../collections';
import { countDaysBetween } from '../dates/calendar';
import { getMonthOfDate, getMonthRange, shiftMonth } from '../dates/months';
import type { Budget } from '../records/schemas';
import type { Services } from '../services';
import { type BudgetPeriod, coversMonth, sumLimitsBefore } from './periods';
import type { CategorySpending, Spending } from './services';

export type BudgetState = 'under' | 'near' | 'over';

export interface BudgetBalance {
  limitMinor: number;
  /** What earlier months left over. Negative if they overspent. */
  rolloverMinor: number;
  availableMinor: number;
  /** Negative when over budget. */
  remainingMinor: number;
  state: BudgetState;
  /** The share of `availableMinor` that is spent, for display only. */
  spentFraction: number;
}

export interface BudgetLine extends CategorySpending {
  budget: Budget;
  /** Undefined while a limit that it depends on is in an earlier home currency. */
  balance?: BudgetBalance;
}

export interface MonthProgress {
  /** Today counts in both. */
  elapsedFraction: number;
  remainingDayCount: number;
}

export interface BudgetMonth {
  /** The most used first. */
  lines: BudgetLine[];
  /** The largest first. */
  unbudgeted: CategorySpending[];
  remainingMinor: number;
  /** Budgets and their entries that `remainingMinor` leaves out because they await a rate. */
  pendingCount: number;
  /** Only in the current month. */
  progress?: MonthProgress;
}

const NEAR_PERCENT = 80;
const NO_SPENDING: Spending = { spentMinor: 0, pendingCount: 0 };

export function getCurrentMonth({ ledger, today }: Pick<Services, 'ledger' | 'today'>): string {
  return getMonthOfDate(today.getState().date, ledger.getSettings().monthStartDay);
}

export function getBudgetState(spentMinor: number, availableMinor: number): BudgetState {
  if (spentMinor > availableMinor) return 'over';
  return spentMinor * 100 >= availableMinor * NEAR_PERCENT ? 'near' : 'under';
}

/** Rounds down, so that spending it every day never goes over. */
export function getDailyAllowance(remainingMinor: number, { remainingDayCount }: MonthProgress): number {
  return Math.floor(Math.max(remainingMinor, 0) / remainingDayCount);
}

function getMonthProgress(services: Pick<Services, 'ledger' | 'today'>, month: string): MonthProgress | undefined {
  if (month !== getCurrentMonth(services)) return undefined;
  const today = services.today.getState().date;
  const { startDate, endDate } = getMonthRange(month, services.ledger.getSettings().monthStartDay);
  return {
    elapsedFraction: (countDaysBetween(startDate, today) + 1) / (countDaysBetween(startDate, endDate) + 1),
    remainingDayCount: countDaysBetween(today, endDate) + 1,
  };
}

function computeBalance(limitMinor: number, rolloverMinor: number, spentMinor: number): BudgetBalance {
  const availableMinor = limitMinor + rolloverMinor;
  return {
    limitMinor,
    rolloverMinor,
    availableMinor,
    remainingMinor: availableMinor - spentMinor,
    state: getBudgetState(spentMinor, availableMinor),
    spentFraction: availableMinor > 0 ? spentMinor / availableMinor : 1,
  };
}

/** Reads monthly totals only, so its cost does not depend on the number of transactions. */
export function getBudgetMonth(services: Pick<Services, 'budgets' | 'ledger' | 'today'>, month: string): BudgetMonth {
  const { budgets } = services;
  const monthSpending = budgets.listSpending(month);
  const previousMonth = shiftMonth(month, -1);

  function buildLine(period: BudgetPeriod): BudgetLine {
    const { budget, limitMinor, rollover } = period;
    const { categoryId } = budget;
    const { spentMinor, pendingCount } = monthSpending.find((row) => row.categoryId === categoryId) ?? NO_SPENDING;
    const earlierSpending = rollover
      ? budgets.sumSpending({ categoryId, startMonth: rollover.startMonth, endMonth: previousMonth })
      : NO_SPENDING;
    const earlierLimitMinor = rollover ? sumLimitsBefore(period, month) : 0;
    const balance =
      limitMinor === null || earlierLimitMinor === null
        ? undefined
        : computeBalance(limitMinor, earlierLimitMinor - earlierSpending.spentMinor, spentMinor);
    return { budget, categoryId, spentMinor, pendingCount: pendingCount + earlierSpending.pendingCount, balance };
  }

  const lines = budgets
    .listPeriods()
    .filter((period) => coversMonth(period, month))
    .map(buildLine)
    .sort((left, right) => (right.balance?.spentFraction ?? 0) - (left.balance?.spentFraction ?? 0));
  const budgetedIds = new Set(lines.map(({ categoryId }) => categoryId));
  return {
    lines,
    unbudgeted: monthSpending
      .filter((row) => !budgetedIds.has(row.categoryId) && (row.spentMinor !== 0 || row.pendingCount > 0))
      .sort((left, right) => right.spentMinor - left.spentMinor),
    remainingMinor: sumItems(lines, ({ balance }) => balance?.remainingMinor ?? 0),
    pendingCount: sumItems(lines, ({ balance, pendingCount }) => (balance ? pendingCount : 1)),
    progress: getMonthProgress(services, month),
  };
}
