import { AppState, type AppStateStatus } from 'react-native';
import { createStore } from 'zustand/vanilla';

import type { Lifecycle, LifecycleStatus } from '../../domain/platform/device';

function toLifecycleStatus(appState: AppStateStatus): LifecycleStatus {
  return appState === 'background' || appState === 'inactive' ? appState : 'active';
}

export function createLifecycle(): Lifecycle {
  const store = createStore(() => ({ status: toLifecycleStatus(AppState.currentState) }));
  AppState.addEventListener('change', (appState) => store.setState({ status: toLifecycleStatus(appState) }));
  return store;
}
