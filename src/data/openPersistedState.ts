import { Mutex } from 'async-mutex';
import type { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { KeyValueStore, SettingKey } from '../domain/platform/storage';
import type { PersistedState } from '../domain/preferences/preferences';

/** Loads the state stored as JSON under `key`. `schema` must supply a default for every field. */
export async function openPersistedState<State extends object>(
  keyValueStore: KeyValueStore<SettingKey>,
  key: SettingKey,
  schema: z.ZodType<State>,
): Promise<PersistedState<State>> {
  const storedState = schema.parse(JSON.parse((await keyValueStore.getItem(key)) ?? '{}'));
  const { getState, setState, subscribe } = createStore<State>(() => storedState);
  const mutex = new Mutex();
  return {
    getState,
    subscribe,
    updateState: (changes) =>
      mutex.runExclusive(async () => {
        const state = { ...getState(), ...changes };
        await keyValueStore.setItem(key, JSON.stringify(state));
        setState(state, true);
      }),
  };
}
