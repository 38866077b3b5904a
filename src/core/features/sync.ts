import type { Unsubscribe } from '../../domain/observable';
import { combineSubscriptions } from '../../domain/platform/events';
import type { Services } from '../../domain/services';
import type { SyncServices } from '../../domain/sync/services';
import type { FeatureContext } from './featureContext';

export async function createSyncServices(context: FeatureContext): Promise<SyncServices> {
  return {};
}

export function startSync(services: Services): Unsubscribe {
  return combineSubscriptions([]);
}
