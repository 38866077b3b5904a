import { Mutex } from 'async-mutex';
import { io } from 'socket.io-client';

import type { EntitlementEvents } from '../../domain/plan/services';
import type { PlatformAdapters } from '../../domain/platform/adapters';
import { runInBackground } from '../../domain/scheduling';
import type { ApiClient, ApiSchemas } from '../api/apiClient';

const MAX_RECONNECTION_DELAY_MS = 30_000;

export function createEntitlementEvents(
  { configuration, system }: Pick<PlatformAdapters, 'configuration' | 'system'>,
  api: ApiClient,
): EntitlementEvents {
  const registrationMutex = new Mutex();
  let lastRegistration: { installId: string; token: string } | undefined;

  async function registerPushToken(token: string): Promise<void> {
    const install = await api.findInstall();
    if (!install || (lastRegistration?.installId === install.id && lastRegistration.token === token)) return;
    const data: ApiSchemas['PushToken'] = { platform: system.os, token };
    await api.sendInstallRequest({ method: 'PUT', url: '/installs/me/push-token', data });
    lastRegistration = { installId: install.id, token };
  }

  return {
    registerPushToken: (token) => registrationMutex.runExclusive(() => registerPushToken(token)),
    openSocket(listener) {
      // `io` would take a path in its URL for a namespace.
      const { origin, pathname } = new URL(`${configuration.serverUrl}/socket.io`);
      const socket = io(origin, {
        path: pathname,
        transports: ['websocket'],
        forceNew: true,
        reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
        auth: (sendAuth) => runInBackground(api.findInstall().then((install) => sendAuth({ token: install?.token }))),
      });
      socket.on('entitlement_changed', listener);
      // The server does not repeat an event that was emitted while the socket was closed.
      socket.on('connect', listener);
      socket.on('connect_error', () => {
        // An inactive socket was refused for its token, which a refetch replaces.
        if (!socket.active) listener();
      });
      return () => socket.disconnect();
    },
  };
}
