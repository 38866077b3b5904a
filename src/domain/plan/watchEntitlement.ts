import type { Unsubscribe } from '../observable';
import {
  combineSubscriptions,
  subscribeToForeground,
  subscribeToInterval,
  subscribeToReconnect,
} from '../platform/events';
import { runInBackground } from '../scheduling';
import type { Services } from '../services';
import { isPastPeriodEnd } from './entitlement';

export const RETRY_INTERVAL_MS = 60_000;

type WatchServices = Pick<
  Services,
  'billing' | 'clock' | 'entitlement' | 'entitlementEvents' | 'lifecycle' | 'network' | 'push' | 'storeClient'
>;

/** Listens to the server only online, in the foreground, and for an install that has had a subscription. */
function subscribeToServerEvents(services: WatchServices): Unsubscribe {
  const { entitlement, entitlementEvents, lifecycle, network, push } = services;
  let closeConnection: Unsubscribe | undefined;

  function openConnection(): Unsubscribe {
    return combineSubscriptions([
      entitlementEvents.openSocket(() => runInBackground(entitlement.refreshIfRegistered())),
      push.subscribeToToken((token) => runInBackground(entitlementEvents.registerPushToken(token))),
    ]);
  }

  function updateConnection(): void {
    const hasSubscribed = entitlement.getState().store !== null;
    if (hasSubscribed && network.getState().isOnline && lifecycle.getState().status !== 'background') {
      closeConnection ??= openConnection();
    } else {
      closeConnection?.();
      closeConnection = undefined;
    }
  }

  updateConnection();
  return combineSubscriptions([
    entitlement.subscribe(updateConnection),
    lifecycle.subscribe(updateConnection),
    network.subscribe(updateConnection),
    () => closeConnection?.(),
  ]);
}

/** Keeps the entitlement current from launch until the returned function is called. */
export function watchEntitlement(services: WatchServices): Unsubscribe {
  const { billing, clock, entitlement, lifecycle, network, push, storeClient } = services;
  const syncPurchases = (): void => runInBackground(billing.syncPurchases());

  function syncIfStale(): void {
    const isUnconfirmed = billing.purchaseState.getState().status === 'unconfirmed';
    if (isUnconfirmed || isPastPeriodEnd(entitlement.getState(), clock.getNow())) syncPurchases();
  }

  syncPurchases();
  return combineSubscriptions([
    storeClient.subscribeToPurchases(syncPurchases),
    subscribeToForeground(lifecycle, syncPurchases),
    subscribeToReconnect(network, syncPurchases),
    subscribeToInterval(RETRY_INTERVAL_MS, syncIfStale),
    subscribeToServerEvents(services),
    push.subscribeToPushes(entitlement.refreshIfRegistered),
  ]);
}
