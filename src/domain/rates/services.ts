import type { RateCache } from './rateCache';

export interface RateServices {
  rates: RateCache;
}
