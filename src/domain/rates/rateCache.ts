import type { DateRange } from '../dates/calendar';
import type { Revisioned } from '../ledger/ledger';

/** One unit of `base` is worth `value` units of `quote`, as published on `date`. */
export interface Rate {
  base: string;
  quote: string;
  date: string;
  value: string;
  source: string;
  isFinal: boolean;
}

/** A rate with the days on which it applies. */
export type RateRun = Rate & DateRange;

/** The reference rates on this device. Reading never uses the network. */
export interface RateCache extends Revisioned {
  findRate(base: string, quote: string, date: string): Rate | undefined;
  findLatestRate(base: string, quote: string): Rate | undefined;
  storeRates(runs: readonly RateRun[]): void;
}
