import { countMonthsBetween } from '../dates/calendar';
import { getMonthOfDate, shiftMonth } from '../dates/months';
import { Decimal, fromMinorUnits, toMinorUnits } from '../money/amounts';
import type { Services } from '../services';
import { getCurrentMonth } from './budgetMonth';

const MAX_MONTH_COUNT = 3;
const SIGNIFICANT_DIGIT_COUNT = 2;

export interface LimitSuggestion {
  /** `averageMinor`, rounded up to a whole amount with two significant digits. */
  limitMinor: number;
  averageMinor: number;
  monthCount: number;
}

/** Averages the latest completed months since the ledger's first transaction. Undefined if they have no spending. */
export function suggestLimit(
  services: Pick<Services, 'budgets' | 'ledger' | 'today' | 'transactions'>,
  categoryId: string,
): LimitSuggestion | undefined {
  const dateRange = services.transactions.findDateRange();
  if (!dateRange || !categoryId) return undefined;
  const { homeCurrency, monthStartDay } = services.ledger.getSettings();
  const currentMonth = getCurrentMonth(services);
  const firstMonth = getMonthOfDate(dateRange.startDate, monthStartDay);
  const monthCount = Math.min(countMonthsBetween(firstMonth, currentMonth), MAX_MONTH_COUNT);
  const { spentMinor } = services.budgets.sumSpending({
    categoryId,
    startMonth: shiftMonth(currentMonth, -monthCount),
    endMonth: shiftMonth(currentMonth, -1),
  });
  if (spentMinor <= 0) return undefined;

  const average = new Decimal(fromMinorUnits(spentMinor, homeCurrency)).dividedBy(monthCount);
  const limit = average.ceil().toSignificantDigits(SIGNIFICANT_DIGIT_COUNT, Decimal.ROUND_UP);
  return {
    limitMinor: toMinorUnits(limit.toFixed(), homeCurrency),
    averageMinor: toMinorUnits(average.toFixed(), homeCurrency),
    monthCount,
  };
}
