import type { Services } from '../../src/domain/services';
import type { FakeClock } from '../fakes/createFakeClock';
import type { FakeDeviceLock } from '../fakes/createFakeDeviceLock';
import type { FakeLifecycle } from '../fakes/createFakeLifecycle';
import type { FakeNetwork } from '../fakes/createFakeNetwork';
import type { FakeNotifications } from '../fakes/createFakeNotifications';
import type { FakePermissions } from '../fakes/createFakePermissions';
import type { FakePush } from '../fakes/createFakePush';
import type { FakeRecorder } from '../fakes/createFakeRecorder';
import type { FakeStoreClient } from '../fakes/createFakeStoreClient';
import type { BrowserCamera } from './createBrowserCamera';

export interface PreviewFakes {
  camera: BrowserCamera;
  clock: FakeClock;
  deviceLock: FakeDeviceLock;
  lifecycle: FakeLifecycle;
  network: FakeNetwork;
  notifications: FakeNotifications;
  permissions: FakePermissions;
  push: FakePush;
  recorder: FakeRecorder;
  storeClient: FakeStoreClient;
}

/** The first parameter of each function that a file in dev/setUps/ exports. */
export interface SetUpContext {
  services: Services;
  fakes: PreviewFakes;
}

/** What browser tests, screenshots and the browser's console reach as `window.counterfoil`. */
export interface PageApi extends SetUpContext {
  /** `name` is `<file in dev/setUps>.<exported function>`. */
  runSetUp(name: string, argument?: unknown): Promise<unknown>;
  /** Resolves once every change so far would survive a reload. */
  flushStorage(): Promise<void>;
}

declare global {
  interface Window {
    /** Defined once the app has started. */
    counterfoil: PageApi;
  }
}
