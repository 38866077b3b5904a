import type { Unsubscribe } from '../observable';
import type { PaidPlan, StoreName } from './entitlement';
import type { PlanProduct } from './products';

export interface StorePurchase {
  store: StoreName;
  /** The signed transaction on iOS, and the purchase token on Android. */
  purchaseToken: string;
  /** `pending` is not paid yet. `unfinished` is paid, and waits for `finishPurchase`. */
  state: 'pending' | 'unfinished' | 'finished';
  finishPurchase(): Promise<void>;
}

/** After `completed`, which includes a product that was already owned, `listPurchases` has the result. */
export type StoreOutcome = 'completed' | 'pending' | 'cancelled';

/** The App Store or Google Play. A failure is the `AppError` `plan.storeUnavailable` or `plan.purchaseFailed`. */
export interface StoreClient {
  listProducts(): Promise<PlanProduct[]>;
  /** Shows the purchase sheet. For a subscriber, `plan` replaces the current plan at its next renewal. */
  requestPurchase(plan: PaidPlan): Promise<StoreOutcome>;
  /** Returns the store account's current and unfinished purchases, without a prompt. */
  listPurchases(): Promise<StorePurchase[]>;
  /** Reloads the purchases from the store, which may ask the user to sign in. */
  reloadPurchases(): Promise<StoreOutcome>;
  openManage(productId: string | null): Promise<void>;
  /** Calls `listener` when `listPurchases` has something new. */
  subscribeToPurchases(listener: () => void): Unsubscribe;
}

/** Silent push, which needs no permission. The server sends only one kind: the entitlement has changed. */
export interface Push {
  /** Requests the APNs or FCM token, and reports it and each replacement. */
  subscribeToToken(listener: (token: string) => void): Unsubscribe;
  /** In the background, the system may suspend the app once `listener` resolves. */
  subscribeToPushes(listener: () => Promise<unknown>): Unsubscribe;
}

export interface LegalUrls {
  terms: string;
  privacy: string;
}

export interface PlanAdapters {
  legalUrls: LegalUrls;
  push: Push;
  storeClient: StoreClient;
}
