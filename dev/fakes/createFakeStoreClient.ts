import { createStore } from 'zustand/vanilla';

import type { ApiClient, ApiSchemas } from '../../src/data/api/apiClient';
import { AppError } from '../../src/domain/errors';
import type { Observable } from '../../src/domain/observable';
import type { StoreClient, StoreOutcome, StorePurchase } from '../../src/domain/plan/adapters';
import { type PlanProduct, PRODUCT_IDS, type TrialPeriod } from '../../src/domain/plan/products';
import type { System } from '../../src/domain/platform/device';

const PRODUCTS: PlanProduct[] = [
  { plan: 'yearly', displayPrice: '£29.99', price: 29.99, currency: 'GBP' },
  { plan: 'monthly', displayPrice: '£3.99', price: 3.99, currency: 'GBP' },
];
const TRIAL_PERIOD: TrialPeriod = { unit: 'day', count: 7 };

/** The states of the dev server's store simulator. */
export type SimulatedState = 'trial' | 'monthly' | 'yearly' | 'cancelled' | 'grace' | 'on_hold' | 'expired';

/** How the next sheet ends, or `unavailable` if every call fails. */
export type StoreBehavior = StoreOutcome | 'unavailable';

export interface FakeStoreClient extends StoreClient, Observable<{ behavior: StoreBehavior }> {
  setBehavior(behavior: StoreBehavior): void;
  /** Puts the subscription into `state`, and delivers its transaction to the app. */
  emitState(state: SimulatedState): Promise<void>;
  /** Makes the store account one that has never subscribed. */
  deleteSubscription(): Promise<void>;
}

/** The dev server's store simulator signs the purchases, so the server's entitlement agrees with them. */
export function createFakeStoreClient(api: ApiClient, system: System): FakeStoreClient {
  const { getState, setState, subscribe } = createStore<{ behavior: StoreBehavior }>(() => ({ behavior: 'completed' }));
  const listeners = new Set<() => void>();
  let ownedPurchase: StorePurchase | undefined;

  function setOwnedPurchase(purchase: StorePurchase | undefined): void {
    ownedPurchase = purchase;
    listeners.forEach((listener) => listener());
  }

  async function connectToStore(): Promise<StoreOutcome> {
    const { behavior } = getState();
    if (behavior === 'unavailable') throw new AppError('plan.storeUnavailable');
    return behavior;
  }

  async function emitState(state: SimulatedState, productId?: string): Promise<void> {
    const request = { method: 'POST', url: '/dev/store/purchases', data: { state, productId } };
    const purchase: StorePurchase = {
      ...(await api.sendInstallRequest<ApiSchemas['Purchase']>(request)),
      state: 'unfinished',
      async finishPurchase() {
        purchase.state = 'finished';
      },
    };
    setOwnedPurchase(purchase);
  }

  return {
    getState,
    subscribe,
    emitState,
    setBehavior: (behavior) => setState({ behavior }),
    async deleteSubscription() {
      await api.sendInstallRequest({ method: 'DELETE', url: '/dev/store/subscription' });
      setOwnedPurchase(undefined);
    },
    async listProducts() {
      await connectToStore();
      return PRODUCTS.map((product) => ({ ...product, trialPeriod: ownedPurchase ? undefined : TRIAL_PERIOD }));
    },
    async requestPurchase(plan) {
      const outcome = await connectToStore();
      if (outcome === 'completed') await emitState(ownedPurchase ? plan : 'trial', PRODUCT_IDS[plan]);
      return outcome;
    },
    async listPurchases() {
      await connectToStore();
      return ownedPurchase ? [{ ...ownedPurchase }] : [];
    },
    reloadPurchases: connectToStore,
    openManage: () => system.openUrl('https://apps.apple.com/account/subscriptions'),
    subscribeToPurchases(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
