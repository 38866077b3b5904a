import { sumItems } from '../collections';
import { shiftMonth } from '../dates/months';
import { AppError } from '../errors';
import type { RecordChange } from '../ledger/ledger';
import { fromMinorUnits } from '../money/amounts';
import type { Budget } from '../records/schemas';
import type { Services } from '../services';
import { listCategoryBudgets, replaceBudgets } from './editBudgets';
import { type BudgetPeriod, coversMonth, findPeriod, getBudgetId } from './periods';

/** Returns, in order, each month in which one of `periods` starts to apply or no longer does. */
function listBoundaryMonths(periods: readonly BudgetPeriod[]): string[] {
  const months = periods.flatMap(({ budget, endMonth }) =>
    endMonth ? [budget.startMonth, shiftMonth(endMonth, 1)] : [budget.startMonth],
  );
  return [...new Set(months)].sort();
}

/**
 * Moves the source category's budget to the target, whose limit in each month becomes the sum of both.
 *
 * @throws AppError `budgets.awaitingRate` if one of the limits is still in an earlier home currency.
 */
export function planBudgetMerge(
  { budgets, ledger }: Pick<Services, 'budgets' | 'ledger'>,
  { sourceId, targetId }: { sourceId: string; targetId: string },
): RecordChange[] {
  const sourceBudgets = listCategoryBudgets(ledger, sourceId);
  if (sourceBudgets.length === 0) return [];
  const periods = budgets.listPeriods().filter(({ budget }) => [sourceId, targetId].includes(budget.categoryId));
  if (periods.some(({ limitMinor }) => limitMinor === null)) throw new AppError('budgets.awaitingRate');

  const { homeCurrency } = ledger.getSettings();
  const boundaryMonths = listBoundaryMonths(periods);
  const mergedBudgets = boundaryMonths.flatMap((startMonth, index): Budget[] => {
    const basePeriod = findPeriod(periods, targetId, startMonth) ?? findPeriod(periods, sourceId, startMonth);
    if (!basePeriod) return [];
    const limitMinor = sumItems(periods, (period) => (coversMonth(period, startMonth) ? (period.limitMinor ?? 0) : 0));
    const nextBoundaryMonth = boundaryMonths[index + 1];
    return [
      {
        ...basePeriod.budget,
        id: getBudgetId(targetId, startMonth),
        categoryId: targetId,
        monthlyLimit: fromMinorUnits(limitMinor, homeCurrency),
        currency: homeCurrency,
        startMonth,
        endMonth: nextBoundaryMonth && shiftMonth(nextBoundaryMonth, -1),
      },
    ];
  });
  return replaceBudgets([...sourceBudgets, ...listCategoryBudgets(ledger, targetId)], mergedBudgets);
}
