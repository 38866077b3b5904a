import type { CurrencyPair, RateCache } from './rateCache';

/** No publisher's series starts earlier. */
export const FIRST_RATE_DATE = '1999-01-01';

export interface RateRequest extends CurrencyPair {
  date: string;
}

/** The facts about a transaction that decide which rates it needs. */
export interface ConversionItem {
  id: string;
  accountId: string;
  currency: string;
  date: string;
}

export interface IncompleteItem extends ConversionItem {
  /** Its amount in the account's currency is known. */
  hasAccountAmount: boolean;
}

export interface ConversionQueries {
  /** Lists the transactions whose conversion is missing, provisional or in an earlier home currency. */
  listIncompleteItems(): IncompleteItem[];
  listAllItems(): ConversionItem[];
}

export interface RateServices {
  conversions: ConversionQueries;
  /**
   * Caches those of the rates that are not yet final, with one request for each currency pair.
   *
   * @throws AppError `rates.offline` or `rates.unreachable`.
   */
  downloadRates(requests: readonly RateRequest[]): Promise<void>;
  rates: RateCache;
}
