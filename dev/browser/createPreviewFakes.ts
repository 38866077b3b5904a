import type { Observable } from '../../src/domain/observable';
import type { PermissionKind } from '../../src/domain/platform/device';
import { createFakeClock } from '../fakes/createFakeClock';
import { createFakeDeviceLock } from '../fakes/createFakeDeviceLock';
import { createFakeLifecycle } from '../fakes/createFakeLifecycle';
import { createFakeNetwork } from '../fakes/createFakeNetwork';
import { createFakeNotifications } from '../fakes/createFakeNotifications';
import { createFakePermissions } from '../fakes/createFakePermissions';
import { createFakeRecorder } from '../fakes/createFakeRecorder';
import { createBrowserCamera } from './createBrowserCamera';
import type { PreviewFakes } from './pageApi';
import { buildItemKey } from './storage/localStorageItems';

function persistState<State>(key: string, observable: Observable<State>, restoreState: (state: State) => void): void {
  const storedState = localStorage.getItem(key);
  if (storedState) restoreState(JSON.parse(storedState));
  observable.subscribe((state) => localStorage.setItem(key, JSON.stringify(state)));
}

/** As on a phone, the network state and the permissions outlast a restart of the app. */
export function createPreviewFakes(
  deviceName: string,
  now: Date | undefined,
): Omit<PreviewFakes, 'push' | 'storeClient'> {
  const network = createFakeNetwork(true);
  persistState(buildItemKey(deviceName, 'fakes.network'), network, ({ isOnline }) => network.setOnline(isOnline));

  const permissions = createFakePermissions();
  persistState(buildItemKey(deviceName, 'fakes.permissions'), permissions, (statuses) => {
    for (const [kind, status] of Object.entries(statuses)) permissions.setStatus(kind as PermissionKind, status);
  });

  const lifecycle = createFakeLifecycle();
  document.addEventListener('visibilitychange', () => lifecycle.setStatus(document.hidden ? 'background' : 'active'));

  return {
    camera: createBrowserCamera(),
    clock: createFakeClock(now),
    deviceLock: createFakeDeviceLock(),
    lifecycle,
    network,
    notifications: createFakeNotifications(),
    permissions,
    recorder: createFakeRecorder(),
  };
}
