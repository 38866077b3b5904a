import type { Push } from '../../src/domain/plan/adapters';

export interface FakePush extends Push {
  /** Issues or replaces the device's token. There is none at first. */
  setToken(token: string): void;
  /** Resolves once the app has handled the push. */
  deliverPush(): Promise<void>;
}

export function createFakePush(): FakePush {
  const tokenListeners = new Set<(token: string) => void>();
  const pushListeners = new Set<() => Promise<unknown>>();
  let currentToken: string | undefined;

  return {
    subscribeToToken(listener) {
      tokenListeners.add(listener);
      if (currentToken) listener(currentToken);
      return () => tokenListeners.delete(listener);
    },
    subscribeToPushes(listener) {
      pushListeners.add(listener);
      return () => pushListeners.delete(listener);
    },
    setToken(token) {
      currentToken = token;
      tokenListeners.forEach((listener) => listener(token));
    },
    async deliverPush() {
      await Promise.all([...pushListeners].map((listener) => listener()));
    },
  };
}
