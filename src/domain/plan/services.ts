import type { Observable, Unsubscribe } from '../observable';
import type { PlanAdapters, StoreOutcome, StorePurchase } from './adapters';
import type { Entitlement, PaidPlan } from './entitlement';
import type { PlanProduct } from './products';

/** The server's entitlement for this install, cached on the device. */
export interface EntitlementStore extends Observable<Entitlement> {
  /**
   * Fetches the entitlement, which registers the install if necessary. Resolves to false if the server gave no answer;
   * the cached entitlement then holds until its `expiresAt` or `graceUntil`.
   */
  refreshEntitlement(): Promise<boolean>;
  /** Like `refreshEntitlement`, but resolves to false without a request if nothing hosted was ever asked for. */
  refreshIfRegistered(): Promise<boolean>;
  /** Has the server verify `purchase` and link it to this install. */
  redeemPurchase(purchase: StorePurchase): Promise<void>;
  /** Erases this install on the server. The subscription itself goes on in the store. */
  deleteServerData(): Promise<void>;
  /** Caches and publishes an answer of the server. */
  saveEntitlement(entitlement: Entitlement): Promise<void>;
}

/** The two ways in which the server announces a changed entitlement. */
export interface EntitlementEvents {
  /** Calls `listener` whenever the entitlement must be refetched, until the returned function closes the socket. */
  openSocket(listener: () => void): Unsubscribe;
  registerPushToken(token: string): Promise<void>;
}

/** `pending`: the store waits for a payment or an approval. `unconfirmed`: paid, but not accepted by the server yet. */
export type PurchaseStatus = 'settled' | 'pending' | 'unconfirmed';

export interface Billing {
  getEntitlement(): Entitlement;
  onChange(listener: (entitlement: Entitlement) => void): Unsubscribe;
  /** Resolves to at least one product. */
  getProducts(): Promise<PlanProduct[]>;
  purchase(plan: PaidPlan): Promise<void>;
  restorePurchases(): Promise<StoreOutcome>;
  openManage(): Promise<void>;
  openPaymentMethod(): Promise<void>;
  /** Refreshes a registered install's entitlement, and redeems the purchases that the server may not know. */
  syncPurchases(): Promise<void>;
  purchaseState: Observable<{ status: PurchaseStatus }>;
}

export interface PlanServices extends PlanAdapters {
  billing: Billing;
  entitlement: EntitlementStore;
  entitlementEvents: EntitlementEvents;
}
