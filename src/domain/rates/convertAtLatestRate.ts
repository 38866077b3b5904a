import { convertAmount, fromMinorUnits, toMinorUnits } from '../money/amounts';
import type { Services } from '../services';

/** Converts a present-day figure, such as a balance, to home minor units. Returns null if no rate is cached. */
export function convertAtLatestRate(
  { ledger, rates }: Pick<Services, 'ledger' | 'rates'>,
  minorUnits: number,
  currency: string,
): number | null {
  const { homeCurrency } = ledger.getSettings();
  if (currency === homeCurrency || minorUnits === 0) return minorUnits;
  const rate = rates.findLatestRate(currency, homeCurrency);
  if (!rate) return null;
  return toMinorUnits(convertAmount(fromMinorUnits(minorUnits, currency), rate.value, homeCurrency), homeCurrency);
}
