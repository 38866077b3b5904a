import AsyncStorage from '@react-native-async-storage/async-storage';

import type { PlatformAdapters } from '../../domain/platform/adapters';
import type { AppConfiguration } from '../../domain/platform/device';
import type { DatabaseDriver } from '../database/database';
import { createDatabaseDriver } from './createDatabaseDriver';
import { createDocuments } from './createDocuments';
import { createFileSystem } from './createFileSystem';
import { createLifecycle } from './createLifecycle';
import { createNetwork } from './createNetwork';
import { createNotifications } from './createNotifications';
import { createPermissions } from './createPermissions';
import { createRecorder } from './createRecorder';
import { cryptography } from './cryptography';
import { deviceLock } from './deviceLock';
import { images } from './images';
import { secureStore } from './secureStore';
import { system } from './system';

export function createDeviceAdapters(
  configuration: AppConfiguration,
): PlatformAdapters & { databaseDriver: DatabaseDriver } {
  const fileSystem = createFileSystem();
  return {
    clock: { getNow: () => new Date() },
    configuration,
    cryptography,
    databaseDriver: createDatabaseDriver(),
    deviceLock,
    documents: createDocuments(fileSystem),
    fileSystem,
    images,
    keyValueStore: AsyncStorage,
    lifecycle: createLifecycle(),
    network: createNetwork(),
    notifications: createNotifications(),
    permissions: createPermissions(AsyncStorage),
    recorder: createRecorder(),
    secureStore,
    system,
  };
}
