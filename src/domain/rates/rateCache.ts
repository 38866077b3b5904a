import type { DateRange } from '../dates/calendar';
import type { Revisioned } from '../ledger/ledger';

export interface CurrencyPair {
  base: string;
  quote: string;
}

/** One unit of `base` is worth `value` units of `quote`, as published on `date`. */
export interface Rate extends CurrencyPair {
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
  /** Returns whether no official rate exists for `date`, so that waiting for one is pointless. */
  isRateUnavailable(base: string, quote: string, date: string): boolean;
  /** A provisional run never replaces a final one. */
  storeRates(runs: readonly RateRun[], unavailableRanges?: readonly (CurrencyPair & DateRange)[]): void;
}
