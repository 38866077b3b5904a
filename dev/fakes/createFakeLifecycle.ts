import { createStore } from 'zustand/vanilla';

import type { Lifecycle, LifecycleStatus } from '../../src/domain/platform/device';

export interface FakeLifecycle extends Lifecycle {
  setStatus(status: LifecycleStatus): void;
}

export function createFakeLifecycle(): FakeLifecycle {
  const { getState, setState, subscribe } = createStore<{ status: LifecycleStatus }>(() => ({ status: 'active' }));
  return { getState, subscribe, setStatus: (status) => setState({ status }) };
}
