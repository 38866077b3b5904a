import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';

import type { Network } from '../../domain/platform/device';

/** Online means connected to a network: a git host or an agent on the local network needs no internet. */
export function createNetwork(): Network {
  const store = createStore(() => ({ isOnline: true }));

  // By default NetInfo polls a Google URL.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => {
    const isOnline = isConnected ?? true;
    if (isOnline !== store.getState().isOnline) store.setState({ isOnline });
  });

  return store;
}
