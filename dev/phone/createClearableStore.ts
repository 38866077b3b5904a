import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from '../../src/domain/platform/storage';

const MARKER_PREFIX = 'dev.secureKey.';

/** The keychain cannot list its keys, so each written key leaves a marker in AsyncStorage. */
export function createClearableStore(secureStore: KeyValueStore): KeyValueStore & { clearItems(): Promise<void> } {
  return {
    ...secureStore,
    async setItem(key, value) {
      await AsyncStorage.setItem(MARKER_PREFIX + key, '');
      await secureStore.setItem(key, value);
    },
    async clearItems() {
      const markers = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(MARKER_PREFIX));
      await Promise.all(markers.map((marker) => secureStore.removeItem(marker.slice(MARKER_PREFIX.length))));
    },
  };
}
