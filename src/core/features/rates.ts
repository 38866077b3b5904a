import { createConversionQueries } from '../../data/queries/conversionQueries';
import { createRateCache } from '../../data/rates/createRateCache';
import { createRateDownloader } from '../../data/rates/createRateDownloader';
import type { Unsubscribe } from '../../domain/observable';
import {
  combineSubscriptions,
  subscribeToForeground,
  subscribeToInterval,
  subscribeToReconnect,
} from '../../domain/platform/events';
import { fillPendingRates } from '../../domain/rates/fillPendingRates';
import type { RateServices } from '../../domain/rates/services';
import { coalesceRuns } from '../../domain/scheduling';
import type { Services } from '../../domain/services';
import type { FeatureContext } from './featureContext';

/** A local-only ledger has no sync to prompt a retry after the server was unreachable. */
const RETRY_INTERVAL_MS = 5 * 60_000;

export function createRateServices({ api, services, store }: FeatureContext): RateServices {
  const rates = createRateCache(store.database);
  return {
    conversions: createConversionQueries(store.database),
    downloadRates: createRateDownloader(api, rates, services.clock),
    rates,
  };
}

export function startRates(services: Services): Unsubscribe {
  const { ledger, lifecycle, network, sync } = services;
  const fillRates = coalesceRuns(() => fillPendingRates(services));
  fillRates();
  return combineSubscriptions([
    ledger.subscribe(fillRates),
    subscribeToForeground(lifecycle, fillRates),
    subscribeToReconnect(network, fillRates),
    subscribeToInterval(RETRY_INTERVAL_MS, fillRates),
    sync.subscribe(({ lastSyncAt }, previous) => {
      if (lastSyncAt !== previous.lastSyncAt) fillRates();
    }),
  ]);
}
