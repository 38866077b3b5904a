import { createRateCache } from '../../data/rates/createRateCache';
import type { Unsubscribe } from '../../domain/observable';
import { combineSubscriptions } from '../../domain/platform/events';
import type { Services } from '../../domain/services';
import type { RateServices } from '../../domain/rates/services';
import type { FeatureContext } from './featureContext';

export function createRateServices(context: FeatureContext): RateServices {
  return { rates: createRateCache(context.store.database) };
}

export function startRates(services: Services): Unsubscribe {
  return combineSubscriptions([]);
}
