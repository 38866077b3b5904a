import { type BudgetLine, getBudgetMonth, getCurrentMonth } from '../budgets/budgetMonth';
import { groupItems, sumItems } from '../collections';
import { addDays, countDaysBetween } from '../dates/calendar';
import { getMonthRange } from '../dates/months';
import type { Services } from '../services';
import type { TransactionFilter } from '../transactions/queries';

const MIN_ELAPSED_DAY_COUNT = 7;
/** An amount is part of a trend only if at least as much was spent on this many days. */
const TREND_DAY_COUNT = 3;

export type BudgetPaceServices = Pick<Services, 'budgets' | 'ledger' | 'observations' | 'today'>;

export interface BudgetPace {
  type: 'budgetPace';
  id: string;
  categoryId: string;
  /** As on the Budgets screen. */
  remainingMinor: number;
  runOutDate: string;
  filter: TransactionFilter;
}

/** Sums `dailyAmounts`, each capped at the `TREND_DAY_COUNT`th largest, so that a rent or a one-off sets no pace. */
function sumTrendSpending(dailyAmounts: number[]): number {
  const capMinor = [...dailyAmounts].sort((left, right) => right - left)[TREND_DAY_COUNT - 1] ?? 0;
  return sumItems(dailyAmounts, (amountMinor) => Math.min(amountMinor, capMinor));
}

/** Lists the budgets that still have money, but are on course to use it up before the month's last day. */
export function listBudgetPaces(services: BudgetPaceServices): BudgetPace[] {
  const today = services.today.getState().date;
  const month = getCurrentMonth(services);
  const range = getMonthRange(month, services.ledger.getSettings().monthStartDay);
  const elapsedDayCount = countDaysBetween(range.startDate, today) + 1;
  if (elapsedDayCount < MIN_ELAPSED_DAY_COUNT) return [];
  const days = services.observations.listDailySpending({ ...range, endDate: today });
  const daysByCategory = groupItems(days, ({ categoryId }) => categoryId);

  function findPace({ categoryId, balance, pendingCount }: BudgetLine): BudgetPace | undefined {
    if (!balance || balance.remainingMinor <= 0 || pendingCount > 0) return undefined;
    const { remainingMinor } = balance;
    const trendMinor = sumTrendSpending((daysByCategory.get(categoryId) ?? []).map(({ spentMinor }) => spentMinor));
    if (trendMinor <= 0) return undefined;
    const coveredDayCount = Math.ceil((remainingMinor * elapsedDayCount) / trendMinor);
    if (coveredDayCount >= countDaysBetween(today, range.endDate)) return undefined;
    return {
      type: 'budgetPace',
      id: `budgetPace:${categoryId}:${month}`,
      categoryId,
      remainingMinor,
      runOutDate: addDays(today, coveredDayCount),
      filter: { ...range, categoryIds: [categoryId], flow: 'spending' },
    };
  }

  return getBudgetMonth(services, month)
    .lines.flatMap((line) => findPace(line) ?? [])
    .sort((left, right) => countDaysBetween(right.runOutDate, left.runOutDate));
}
