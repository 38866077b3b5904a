import { z } from 'zod';

import { AppError } from '../../domain/errors';
import type { Observable } from '../../domain/observable';
import type { PlatformAdapters } from '../../domain/platform/adapters';
import { getDefaultUsername } from '../../domain/sync/remoteUrl';
import type { RemoteLocation } from '../../domain/sync/status';
import type { Endpoint } from '../git/remote/endpoint';
import { openPersistedState } from '../openPersistedState';

const STATE_KEY = 'sync';
const TOKEN_KEY = 'sync.token';

const stateSchema = z.object({
  remote: z.object({ url: z.string(), branch: z.string(), username: z.string().optional() }).optional(),
  lastSyncAt: z.string().optional(),
});

/** The connected remote. Its token is only ever in the secure store. */
export interface RemoteSettings extends Observable<z.infer<typeof stateSchema>> {
  /** @throws AppError `sync.notConnected` */
  getRemote(): RemoteLocation;
  /** @throws AppError `sync.notConnected`, or `sync.tokenRequired` if the secure store lost the token. */
  readEndpoint(signal?: AbortSignal): Promise<Endpoint>;
  storeRemote(remote: RemoteLocation, token: string): Promise<void>;
  storeSyncTime(instant: Date): Promise<void>;
  deleteRemote(): Promise<void>;
}

export function buildEndpoint({ url, username }: RemoteLocation, token: string, signal?: AbortSignal): Endpoint {
  return { url, credentials: { username: username ?? getDefaultUsername(url, token), token }, signal };
}

export async function openRemoteSettings({
  keyValueStore,
  secureStore,
}: Pick<PlatformAdapters, 'keyValueStore' | 'secureStore'>): Promise<RemoteSettings> {
  const { getState, subscribe, updateState } = await openPersistedState(keyValueStore, STATE_KEY, stateSchema);

  function getRemote(): RemoteLocation {
    const { remote } = getState();
    if (!remote) throw new AppError('sync.notConnected');
    return remote;
  }

  return {
    getState,
    subscribe,
    getRemote,
    async readEndpoint(signal) {
      const remote = getRemote();
      const token = await secureStore.getItem(TOKEN_KEY);
      if (!token) throw new AppError('sync.tokenRequired');
      return buildEndpoint(remote, token, signal);
    },
    async storeRemote({ url, branch, username }, token) {
      // A crash between the writes must not leave one host's token beside another host's URL.
      if (getState().remote?.url !== url) await updateState({ remote: undefined, lastSyncAt: undefined });
      await secureStore.setItem(TOKEN_KEY, token);
      await updateState({ remote: { url, branch, username } });
    },
    storeSyncTime: (instant) => updateState({ lastSyncAt: instant.toISOString() }),
    async deleteRemote() {
      await secureStore.removeItem(TOKEN_KEY);
      await updateState({ remote: undefined, lastSyncAt: undefined });
    },
  };
}
