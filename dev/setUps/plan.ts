import { createApiClient } from '../../src/data/api/apiClient';
import type { SetUpContext } from '../browser/pageApi';
import type { SimulatedState, StoreBehavior } from '../fakes/createFakeStoreClient';

export async function setSubscriptionState({ services, fakes }: SetUpContext, state: SimulatedState): Promise<void> {
  await fakes.storeClient.emitState(state);
  await services.billing.syncPurchases();
}

/** Also takes away the trial that the dev server grants to a new install. */
export async function setStoreBehavior({ services, fakes }: SetUpContext, behavior: StoreBehavior): Promise<void> {
  await fakes.storeClient.deleteSubscription();
  await services.billing.syncPurchases();
  fakes.storeClient.setBehavior(behavior);
}

/** Resolves to the signed body that the App Store would post for `state`. Nothing is delivered. */
export function signNotification({ services }: SetUpContext, state: SimulatedState): Promise<unknown> {
  const request = { method: 'POST', url: '/dev/store/notifications', data: { state } };
  return createApiClient(services).sendInstallRequest(request);
}
