import type { KeyValueStore } from '../../../src/domain/platform/storage';

export function buildItemKey(deviceName: string, key: string): string {
  return `counterfoil/${deviceName}/${key}`;
}

function listItems(deviceName: string): { key: string; value: string }[] {
  const prefix = buildItemKey(deviceName, '');
  return Object.entries<string>(localStorage)
    .filter(([itemKey]) => itemKey.startsWith(prefix))
    .map(([itemKey, value]) => ({ key: itemKey.slice(prefix.length), value }));
}

export function deleteItems(deviceName: string): void {
  for (const { key } of listItems(deviceName)) localStorage.removeItem(buildItemKey(deviceName, key));
}

/** Does nothing if the target already has items. */
export function copyItemsOnce(sourceDeviceName: string, targetDeviceName: string): void {
  if (listItems(targetDeviceName).length > 0) return;
  for (const { key, value } of listItems(sourceDeviceName)) {
    localStorage.setItem(buildItemKey(targetDeviceName, key), value);
  }
}

export function createBrowserKeyValueStore(deviceName: string, storeName: string): KeyValueStore {
  const prefix = buildItemKey(deviceName, `${storeName}.`);
  return {
    getItem: async (key) => localStorage.getItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: async (key) => localStorage.removeItem(prefix + key),
  };
}
