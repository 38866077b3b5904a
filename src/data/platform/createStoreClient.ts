import {
  deepLinkToSubscriptions,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  type Purchase,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  type RequestSubscriptionPropsByPlatforms,
  restorePurchases,
  showManageSubscriptionsIOS,
} from 'expo-iap';
import { Platform } from 'react-native';

import { AppError } from '../../domain/errors';
import type { StoreClient, StoreOutcome, StorePurchase } from '../../domain/plan/adapters';
import type { PaidPlan } from '../../domain/plan/entitlement';
import { runInBackground } from '../../domain/scheduling';
import { convertErrorToOutcome, throwPurchaseFailed } from './storeErrors';
import { buildAndroidRequest, fetchPlanProducts, fetchStoreProduct } from './storeProducts';

/** How long an event may follow the end of the purchase sheet. */
const EVENT_TIMEOUT_MS = 1000;

/** `initConnection` returns at once while connected, and reconnects after Google Play has dropped the connection. */
async function callStore<Result>(operation: () => Promise<Result>): Promise<Result> {
  try {
    if (!(await initConnection())) throw new AppError('plan.storeUnavailable');
    return await operation();
  } catch (error) {
    throw error instanceof AppError ? error : new AppError('plan.storeUnavailable', {}, { cause: error });
  }
}

function listOwnedPurchases(): Promise<Purchase[]> {
  return getAvailablePurchases({ includeSuspendedAndroid: true });
}

async function buildRequest(plan: PaidPlan): Promise<RequestSubscriptionPropsByPlatforms> {
  const product = await fetchStoreProduct(plan);
  if (!product) throw new AppError('plan.storeUnavailable');
  if (product.platform === 'ios') return { apple: { sku: product.id } };
  return { google: buildAndroidRequest(product, await listOwnedPurchases()) };
}

function showPurchaseSheet(request: RequestSubscriptionPropsByPlatforms): Promise<StoreOutcome> {
  const subscriptions: { remove(): void }[] = [];
  return new Promise<StoreOutcome>((resolve, reject) => {
    subscriptions.push(
      purchaseUpdatedListener(({ purchaseState }) => resolve(purchaseState === 'pending' ? 'pending' : 'completed')),
      purchaseErrorListener(reject),
    );
    // A plan change that starts at the next renewal creates no transaction, so it may end without an event.
    requestPurchase({ type: 'subs', request }).then(
      () => setTimeout(() => resolve('completed'), EVENT_TIMEOUT_MS),
      reject,
    );
  }).finally(() => subscriptions.forEach((subscription) => subscription.remove()));
}

async function purchasePlan(plan: PaidPlan): Promise<StoreOutcome> {
  const request = await buildRequest(plan);
  return showPurchaseSheet(request).catch(convertErrorToOutcome).catch(throwPurchaseFailed);
}

export function createStoreClient(applicationId: string): StoreClient {
  // A listener gets a transaction once in each launch, so it is kept here, by id, until it is finished.
  const unfinishedPurchases = new Map<string, Purchase>();

  function getPurchaseState(purchase: Purchase): StorePurchase['state'] {
    if (purchase.purchaseState === 'pending') return 'pending';
    const isUnacknowledged = 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid === false;
    return isUnacknowledged || unfinishedPurchases.has(purchase.id) ? 'unfinished' : 'finished';
  }

  function describePurchase(purchase: Purchase): StorePurchase | undefined {
    if (!purchase.purchaseToken || purchase.purchaseState === 'unknown') return undefined;
    return {
      store: purchase.store === 'apple' ? 'app_store' : 'google_play',
      purchaseToken: purchase.purchaseToken,
      state: getPurchaseState(purchase),
      async finishPurchase() {
        await callStore(() => finishTransaction({ purchase, isConsumable: false }));
        unfinishedPurchases.delete(purchase.id);
      },
    };
  }

  return {
    listProducts: () => callStore(fetchPlanProducts),
    requestPurchase: (plan) => callStore(() => purchasePlan(plan)),
    reloadPurchases: () => callStore(() => restorePurchases().then(() => 'completed', convertErrorToOutcome)),

    async listPurchases() {
      const otherPurchases = (await callStore(listOwnedPurchases)).filter(({ id }) => !unfinishedPurchases.has(id));
      return [...unfinishedPurchases.values(), ...otherPurchases].flatMap((item) => describePurchase(item) ?? []);
    },

    async openManage(productId) {
      if (Platform.OS === 'ios') await callStore(showManageSubscriptionsIOS);
      else await callStore(() => deepLinkToSubscriptions({ skuAndroid: productId, packageNameAndroid: applicationId }));
    },

    subscribeToPurchases(listener) {
      const subscription = purchaseUpdatedListener((purchase) => {
        if (purchase.purchaseState === 'purchased') unfinishedPurchases.set(purchase.id, purchase);
        listener();
      });
      // iOS redelivers unfinished transactions on connection, so the listener is added first.
      runInBackground(initConnection());
      return () => subscription.remove();
    },
  };
}
