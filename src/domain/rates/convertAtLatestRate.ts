import { memoizeByText } from '../collections';
import { convertAmount, fromMinorUnits, toMinorUnits } from '../money/amounts';
import type { Services } from '../services';

type Dependencies = Pick<Services, 'ledger' | 'rates'>;

/** Returns `convertAtLatestRate` for many figures. It reads each currency's rate only once. */
export function createLatestRateConverter({
  ledger,
  rates,
}: Dependencies): (minorUnits: number, currency: string) => number | null {
  const { homeCurrency } = ledger.getSettings();
  const findRate = memoizeByText((currency) => rates.findLatestRate(currency, homeCurrency));
  return (minorUnits, currency) => {
    if (currency === homeCurrency || minorUnits === 0) return minorUnits;
    const rate = findRate(currency);
    if (!rate) return null;
    return toMinorUnits(convertAmount(fromMinorUnits(minorUnits, currency), rate.value, homeCurrency), homeCurrency);
  };
}

/** Converts a present-day figure, such as a balance, to home minor units. Returns null if no rate is cached. */
export function convertAtLatestRate(services: Dependencies, minorUnits: number, currency: string): number | null {
  return createLatestRateConverter(services)(minorUnits, currency);
}
