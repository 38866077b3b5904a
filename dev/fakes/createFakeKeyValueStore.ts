import type { KeyValueStore } from '../../src/domain/platform/storage';

const VALID_KEY_PATTERN = /^[\w.-]+$/;

export interface FakeKeyValueStore extends KeyValueStore {
  items: Map<string, string>;
  /** Makes every write reject with `error`, until it is called with undefined. */
  setWriteError(error: Error | undefined): void;
}

export function createFakeKeyValueStore(): FakeKeyValueStore {
  const items = new Map<string, string>();
  let writeError: Error | undefined;

  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    async setItem(key, value) {
      if (!VALID_KEY_PATTERN.test(key)) throw new Error(`key "${key}" does not match ${VALID_KEY_PATTERN}`);
      if (writeError) throw writeError;
      items.set(key, value);
    },
    async removeItem(key) {
      if (writeError) throw writeError;
      items.delete(key);
    },
    setWriteError(error) {
      writeError = error;
    },
  };
}
