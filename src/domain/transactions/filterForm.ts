import { getMonthOfDate, getMonthRange } from '../dates/months';
import { AppError } from '../errors';
import { FormError, parseFields } from '../forms';
import { fromMinorUnits, toMinorUnits } from '../money/amounts';
import { type DecimalMark, formatAmountInput, parseAmount } from '../money/parseAmount';
import type { TransactionFilter } from './queries';

export interface FilterFormValues extends Required<
  Pick<TransactionFilter, 'accountIds' | 'categoryIds' | 'tags' | 'types'>
> {
  month: string;
  minAmount: string;
  maxAmount: string;
}

export interface FilterFormContext {
  decimalMark: DecimalMark;
  homeCurrency: string;
  monthStartDay: number;
}

export function toFilterFormValues(
  filter: TransactionFilter,
  { decimalMark, homeCurrency, monthStartDay }: FilterFormContext,
): FilterFormValues {
  const { accountIds = [], categoryIds = [], tags = [], types = [], startDate } = filter;
  const formatBound = (minorUnits?: number): string =>
    minorUnits === undefined ? '' : formatAmountInput(fromMinorUnits(minorUnits, homeCurrency), decimalMark);
  const month = startDate ? getMonthOfDate(startDate, monthStartDay) : '';
  return {
    accountIds,
    categoryIds,
    tags,
    types,
    month,
    minAmount: formatBound(filter.minHomeMinor),
    maxAmount: formatBound(filter.maxHomeMinor),
  };
}

/** @throws FormError */
export function parseFilterForm(
  { month, minAmount, maxAmount, ...lists }: FilterFormValues,
  { decimalMark, homeCurrency, monthStartDay }: FilterFormContext,
): TransactionFilter {
  const parseBound = (text: string): number | undefined =>
    text.trim() ? Math.abs(toMinorUnits(parseAmount(text, homeCurrency, decimalMark), homeCurrency)) : undefined;
  const { minAmount: minHomeMinor, maxAmount: maxHomeMinor } = parseFields({
    minAmount: () => parseBound(minAmount),
    maxAmount: () => parseBound(maxAmount),
  });
  if ((minHomeMinor ?? 0) > (maxHomeMinor ?? Infinity))
    throw new FormError({ maxAmount: new AppError('transactions.boundsReversed') });
  return { ...lists, ...(month && getMonthRange(month, monthStartDay)), minHomeMinor, maxHomeMinor };
}
