import type { Observable } from '../observable';
import type { Entitlement } from './entitlement';

export interface EntitlementStore extends Observable<Entitlement> {
  /**
   * Fetches the entitlement, which registers the install if necessary. Resolves to false if the server gave no answer;
   * the cached entitlement then holds until its `expiresAt` or `graceUntil`.
   */
  refreshEntitlement(): Promise<boolean>;
  /** Caches and publishes an answer of the server. */
  saveEntitlement(entitlement: Entitlement): Promise<void>;
}

export interface PlanServices {
  entitlement: EntitlementStore;
}
