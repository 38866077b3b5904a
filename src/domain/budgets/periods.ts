// A category's budget is a series of records. Each applies from its `startMonth` until its `endMonth` or the next
// record, whichever comes first. When a record ends, an earlier one does not apply again.
import { groupItems } from '../collections';
import { countMonthsBetween } from '../dates/calendar';
import { shiftMonth } from '../dates/months';
import { toMinorUnits } from '../money/amounts';
import { deriveId } from '../records/ids';
import type { Budget } from '../records/schemas';

/** An unbroken run of months with rollover enabled. */
export interface Rollover {
  startMonth: string;
  /** The sum of the run's monthly limits before this period. Null if one of them awaits a rate. */
  earlierLimitMinor: number | null;
}

/** The months in which one record applies. */
export interface BudgetPeriod {
  budget: Budget;
  /** Inclusive. Undefined if the period has no end. */
  endMonth?: string;
  /** Null while the record is in an earlier home currency. */
  limitMinor: number | null;
  rollover?: Rollover;
}

/** Two devices that set a limit for the same category and month write the same record. */
export function getBudgetId(categoryId: string, startMonth: string): string {
  return deriveId('budget', categoryId, startMonth);
}

export function coversMonth({ budget, endMonth }: BudgetPeriod, month: string): boolean {
  return budget.startMonth <= month && (endMonth === undefined || month <= endMonth);
}

export function findPeriod(
  periods: readonly BudgetPeriod[],
  categoryId: string,
  month: string,
): BudgetPeriod | undefined {
  return periods.find((period) => period.budget.categoryId === categoryId && coversMonth(period, month));
}

/** Sums the monthly limits from the start of the rollover run until before `month`. Null if one awaits a rate. */
export function sumLimitsBefore({ budget, limitMinor, rollover }: BudgetPeriod, month: string): number | null {
  const earlierLimitMinor = rollover ? rollover.earlierLimitMinor : 0;
  if (earlierLimitMinor === null || limitMinor === null) return null;
  return earlierLimitMinor + limitMinor * countMonthsBetween(budget.startMonth, month);
}

function getEndMonth({ endMonth }: Budget, nextBudget: Budget | undefined): string | undefined {
  if (!nextBudget || (endMonth !== undefined && endMonth < nextBudget.startMonth)) return endMonth;
  return shiftMonth(nextBudget.startMonth, -1);
}

function getRollover({ isRolloverEnabled, startMonth }: Budget, previous?: BudgetPeriod): Rollover | undefined {
  if (!isRolloverEnabled) return undefined;
  if (!previous?.rollover || previous.endMonth !== shiftMonth(startMonth, -1)) {
    return { startMonth, earlierLimitMinor: 0 };
  }
  return { startMonth: previous.rollover.startMonth, earlierLimitMinor: sumLimitsBefore(previous, startMonth) };
}

function buildCategoryPeriods(budgets: Budget[], homeCurrency: string): BudgetPeriod[] {
  const sortedBudgets = [...budgets].sort((left, right) => countMonthsBetween(right.startMonth, left.startMonth));
  const periods: BudgetPeriod[] = [];
  for (const [index, budget] of sortedBudgets.entries()) {
    const endMonth = getEndMonth(budget, sortedBudgets[index + 1]);
    if (endMonth !== undefined && endMonth < budget.startMonth) continue;
    const isConverted = (budget.currency ?? homeCurrency) === homeCurrency;
    const limitMinor = isConverted ? toMinorUnits(budget.monthlyLimit, homeCurrency) : null;
    periods.push({ budget, endMonth, limitMinor, rollover: getRollover(budget, periods.at(-1)) });
  }
  return periods;
}

/** Returns periods that do not overlap within a category. Of records with one `startMonth`, the last applies. */
export function buildPeriods(budgets: readonly Budget[], homeCurrency: string): BudgetPeriod[] {
  const budgetsByCategory = groupItems(budgets, ({ categoryId }) => categoryId);
  return [...budgetsByCategory.values()].flatMap((group) => buildCategoryPeriods(group, homeCurrency));
}
