import { convertAmount, roundAmount } from '../money/amounts';
import type { Budget } from '../records/schemas';
import type { RateCache } from './rateCache';
import type { RateRequest } from './services';

/** Converts the limit at the requested rate. Without that rate the budget stays, marked as being in `base`. */
export function convertBudget(budget: Budget, rates: RateCache, { base, quote, date }: RateRequest): Budget {
  const rate = rates.findRate(base, quote, date);
  if (!rate) return { ...budget, currency: base };
  return {
    ...budget,
    currency: quote,
    monthlyLimit: roundAmount(convertAmount(budget.monthlyLimit, rate.value, quote), quote),
  };
}
