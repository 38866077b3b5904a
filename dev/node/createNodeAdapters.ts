import { join } from 'node:path';

import type { Adapters } from '../../src/core/adapters';
import { createFakeClock, type FakeClock } from '../fakes/createFakeClock';
import { createFakeDeviceLock, type FakeDeviceLock } from '../fakes/createFakeDeviceLock';
import { createFakeDocuments, type FakeDocuments } from '../fakes/createFakeDocuments';
import { createFakeImages, type FakeImages } from '../fakes/createFakeImages';
import { createFakeKeyValueStore, type FakeKeyValueStore } from '../fakes/createFakeKeyValueStore';
import { createFakeLifecycle, type FakeLifecycle } from '../fakes/createFakeLifecycle';
import { createFakeNetwork, type FakeNetwork } from '../fakes/createFakeNetwork';
import { createFakeNotifications, type FakeNotifications } from '../fakes/createFakeNotifications';
import { createFakePermissions, type FakePermissions } from '../fakes/createFakePermissions';
import { createFakePlanAdapters, type FakePlanAdapters } from '../fakes/createFakePlanAdapters';
import { createFakeRecorder, type FakeRecorder } from '../fakes/createFakeRecorder';
import { createFakeSystem, type FakeSystem, type FakeSystemOptions } from '../fakes/createFakeSystem';
import { createNodeDatabaseDriver } from './createNodeDatabaseDriver';
import { createNodeFileSystem } from './createNodeFileSystem';
import { nodeCryptography } from './nodeCryptography';

export interface NodeAdapterOptions extends FakeSystemOptions {
  /** The default is 10:00 local time on 2027-01-19. */
  now?: Date;
  /** The default is false. */
  isOnline?: boolean;
  /** The default is a reserved name that never resolves. */
  serverUrl?: string;
  insecureGitOrigins?: readonly string[];
}

export interface NodeAdapters extends Adapters {
  /** The absolute path of the storage root. */
  directory: string;
  databasePath: string;
  clock: FakeClock;
  deviceLock: FakeDeviceLock;
  documents: FakeDocuments;
  images: FakeImages;
  keyValueStore: FakeKeyValueStore;
  lifecycle: FakeLifecycle;
  network: FakeNetwork;
  notifications: FakeNotifications;
  permissions: FakePermissions;
  push: FakePlanAdapters['push'];
  recorder: FakeRecorder;
  secureStore: FakeKeyValueStore;
  storeClient: FakePlanAdapters['storeClient'];
  system: FakeSystem;
}

/** A device for tests and scripts: real files and SQLite in `directory`, and fakes for everything else. */
export function createNodeAdapters(directory: string, options: NodeAdapterOptions = {}): NodeAdapters {
  const {
    now = new Date(2027, 0, 19, 10),
    isOnline = false,
    serverUrl = 'https://server.invalid',
    insecureGitOrigins = [],
  } = options;
  const databasePath = join(directory, 'counterfoil.db');
  const fileSystem = createNodeFileSystem(directory);

  const adapters = {
    directory,
    databasePath,
    clock: createFakeClock(now),
    configuration: { appVersion: '1.0.0', applicationId: 'app.counterfoil', serverUrl, insecureGitOrigins },
    cryptography: nodeCryptography,
    databaseDriver: createNodeDatabaseDriver(databasePath),
    deviceLock: createFakeDeviceLock(),
    documents: createFakeDocuments(fileSystem),
    fileSystem,
    images: createFakeImages(),
    keyValueStore: createFakeKeyValueStore(),
    lifecycle: createFakeLifecycle(),
    network: createFakeNetwork(isOnline),
    notifications: createFakeNotifications(),
    permissions: createFakePermissions(),
    recorder: createFakeRecorder(),
    secureStore: createFakeKeyValueStore(),
    system: createFakeSystem(options),
  };
  return { ...adapters, ...createFakePlanAdapters(adapters) };
}
