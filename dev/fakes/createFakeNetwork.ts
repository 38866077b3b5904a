import { createStore } from 'zustand/vanilla';

import type { Network } from '../../src/domain/platform/device';

export interface FakeNetwork extends Network {
  setOnline(isOnline: boolean): void;
}

/** Controls the reported state only. It blocks no request. */
export function createFakeNetwork(isInitiallyOnline: boolean): FakeNetwork {
  const { getState, setState, subscribe } = createStore(() => ({ isOnline: isInitiallyOnline }));
  return {
    getState,
    subscribe,
    setOnline(isOnline) {
      if (isOnline !== getState().isOnline) setState({ isOnline });
    },
  };
}
