import { createApiClient } from '../../data/api/apiClient';
import { createBilling } from '../../data/plan/createBilling';
import { createEntitlementEvents } from '../../data/plan/createEntitlementEvents';
import { openEntitlementStore } from '../../data/plan/openEntitlementStore';
import type { PlanServices } from '../../domain/plan/services';
import type { PlatformAdapters } from '../../domain/platform/adapters';
import type { FeatureContext } from './featureContext';

export { watchEntitlement as startPlan } from '../../domain/plan/watchEntitlement';

export async function createPlanServices({ adapters, api }: FeatureContext): Promise<PlanServices> {
  const { legalUrls, push, storeClient } = adapters;
  const entitlement = await openEntitlementStore(adapters, api);
  return {
    billing: createBilling({ ...adapters, entitlement }),
    entitlement,
    entitlementEvents: createEntitlementEvents(adapters, api),
    legalUrls,
    push,
    storeClient,
  };
}

/** Handles a push that wakes the app without its screens. It does not open the ledger. */
export async function refreshCachedEntitlement(adapters: PlatformAdapters): Promise<void> {
  const entitlement = await openEntitlementStore(adapters, createApiClient(adapters));
  await entitlement.refreshIfRegistered();
}
