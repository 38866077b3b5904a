import type { RateRun } from '../../src/domain/rates/rateCache';
import type { Services } from '../../src/domain/services';

/** Caches a final rate, by default for all of January 2027. */
export function storeRate(
  { rates }: Services,
  run: Pick<RateRun, 'base' | 'quote' | 'value'> & Partial<RateRun>,
): void {
  const { startDate = '2027-01-01', endDate = '2027-01-31' } = run;
  rates.storeRates([{ date: startDate, source: 'ecb', isFinal: true, ...run, startDate, endDate }]);
}
