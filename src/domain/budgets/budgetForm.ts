import { AppError } from '../errors';
import { parseFields } from '../forms';
import { fromMinorUnits } from '../money/amounts';
import { type DecimalMark, formatAmountInput, parsePositiveAmount } from '../money/parseAmount';
import type { Services } from '../services';
import { getCurrentMonth } from './budgetMonth';
import { findPeriod } from './periods';

export const BUDGET_SCOPES = ['onward', 'singleMonth'] as const;

/** `onward` also replaces the limits of all later months; `singleMonth` leaves them as they are. */
export type BudgetScope = (typeof BUDGET_SCOPES)[number];

export interface CategoryMonth {
  categoryId: string;
  month: string;
}

/** In the form, `monthlyLimit` is the text as typed. */
export interface BudgetFields extends CategoryMonth {
  monthlyLimit: string;
  currency: string;
  isRolloverEnabled: boolean;
  scope: BudgetScope;
}

/** Returns `singleMonth` where `onward` would overwrite a past month's limit, or one that was set for a later month. */
export function getDefaultScope(
  services: Pick<Services, 'budgets' | 'ledger' | 'today'>,
  { categoryId, month }: CategoryMonth,
): BudgetScope {
  const periods = services.budgets.listPeriods();
  const period = findPeriod(periods, categoryId, month);
  const hasLaterLimit = periods.some(({ budget }) => budget.categoryId === categoryId && budget.startMonth > month);
  const isPastLimit = period !== undefined && month < getCurrentMonth(services);
  return hasLaterLimit || isPastLimit || period?.endMonth !== undefined ? 'singleMonth' : 'onward';
}

/** A limit that is still in an earlier home currency is left empty. */
export function getBudgetFormValues(
  services: Pick<Services, 'budgets' | 'ledger' | 'today'>,
  { categoryId, month, decimalMark }: CategoryMonth & { decimalMark: DecimalMark },
): BudgetFields {
  const currency = services.ledger.getSettings().homeCurrency;
  const period = findPeriod(services.budgets.listPeriods(), categoryId, month);
  return {
    categoryId,
    month,
    monthlyLimit: period?.limitMinor ? formatAmountInput(fromMinorUnits(period.limitMinor, currency), decimalMark) : '',
    currency,
    isRolloverEnabled: period?.budget.isRolloverEnabled ?? false,
    scope: getDefaultScope(services, { categoryId, month }),
  };
}

function parseCategoryId(categoryId: string): string {
  if (!categoryId) throw new AppError('budgets.categoryRequired');
  return categoryId;
}

/** @throws FormError */
export function parseBudgetForm(values: BudgetFields, decimalMark: DecimalMark): BudgetFields {
  return {
    ...values,
    ...parseFields({
      categoryId: () => parseCategoryId(values.categoryId),
      monthlyLimit: () => parsePositiveAmount(values.monthlyLimit, values.currency, decimalMark),
    }),
  };
}
