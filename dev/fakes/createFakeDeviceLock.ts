import { createStore } from 'zustand/vanilla';

import type { Observable } from '../../src/domain/observable';
import type { DeviceLock } from '../../src/domain/platform/device';

interface FakeDeviceLockState {
  isAvailable: boolean;
  isAuthenticationSuccessful: boolean;
  isPreviewCovered: boolean;
  promptCount: number;
}

export interface FakeDeviceLock extends DeviceLock, Observable<FakeDeviceLockState> {
  setAvailable(isAvailable: boolean): void;
  setAuthenticationResult(isSuccessful: boolean): void;
}

export function createFakeDeviceLock(): FakeDeviceLock {
  const { getState, setState, subscribe } = createStore<FakeDeviceLockState>(() => ({
    isAvailable: true,
    isAuthenticationSuccessful: true,
    isPreviewCovered: false,
    promptCount: 0,
  }));

  return {
    getState,
    subscribe,
    isAvailable: async () => getState().isAvailable,
    async authenticateUser() {
      const { isAvailable, isAuthenticationSuccessful, promptCount } = getState();
      setState({ promptCount: promptCount + 1 });
      return isAvailable && isAuthenticationSuccessful;
    },
    setPreviewCovered: async (isPreviewCovered) => setState({ isPreviewCovered }),
    setAvailable: (isAvailable) => setState({ isAvailable }),
    setAuthenticationResult: (isAuthenticationSuccessful) => setState({ isAuthenticationSuccessful }),
  };
}
