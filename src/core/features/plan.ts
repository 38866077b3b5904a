import { openEntitlementStore } from '../../data/plan/openEntitlementStore';
import type { Unsubscribe } from '../../domain/observable';
import { combineSubscriptions } from '../../domain/platform/events';
import type { Services } from '../../domain/services';
import type { PlanServices } from '../../domain/plan/services';
import type { FeatureContext } from './featureContext';

export async function createPlanServices(context: FeatureContext): Promise<PlanServices> {
  return { entitlement: await openEntitlementStore(context.adapters, context.api) };
}

export function startPlan(services: Services): Unsubscribe {
  return combineSubscriptions([]);
}
