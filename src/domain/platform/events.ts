import type { Unsubscribe } from '../observable';
import type { Lifecycle, Network } from './device';

export function subscribeToForeground(lifecycle: Lifecycle, listener: () => void): Unsubscribe {
  return lifecycle.subscribe(({ status }, previous) => {
    if (status === 'active' && previous.status !== 'active') listener();
  });
}

export function subscribeToReconnect(network: Network, listener: () => void): Unsubscribe {
  return network.subscribe(({ isOnline }, previous) => {
    if (isOnline && !previous.isOnline) listener();
  });
}

export function subscribeToInterval(intervalMs: number, listener: () => void): Unsubscribe {
  const timer = setInterval(listener, intervalMs);
  return () => clearInterval(timer);
}

export function combineSubscriptions(subscriptions: readonly Unsubscribe[]): Unsubscribe {
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
