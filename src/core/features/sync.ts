import { createRateCache } from '../../data/rates/createRateCache';
import { createSync } from '../../data/sync/createSync';
import type { Unsubscribe } from '../../domain/observable';
import { combineSubscriptions } from '../../domain/platform/events';
import type { Services } from '../../domain/services';
import type { SyncServices } from '../../domain/sync/services';
import { startIdlePacking, startSyncTriggers } from '../../domain/sync/triggers';
import type { FeatureContext } from './featureContext';

export async function createSyncServices({ services, store }: FeatureContext): Promise<SyncServices> {
  return { sync: await createSync(services, store, createRateCache(store.database)) };
}

export function startSync(services: Services): Unsubscribe {
  return combineSubscriptions([startSyncTriggers(services), startIdlePacking(services)]);
}
