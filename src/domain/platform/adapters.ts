import type {
  AppConfiguration,
  Clock,
  Cryptography,
  DeviceLock,
  Lifecycle,
  Network,
  Permissions,
  System,
} from './device';
import type { Documents } from './documents';
import type { Images, Recorder } from './media';
import type { Notifications } from './notifications';
import type { FileSystem, KeyValueStore, SecretKey, SettingKey } from './storage';

/** The thinnest wrappers of the platform's APIs. An entry point hands in real or fake ones. */
export interface PlatformAdapters {
  clock: Clock;
  configuration: AppConfiguration;
  cryptography: Cryptography;
  deviceLock: DeviceLock;
  documents: Documents;
  fileSystem: FileSystem;
  images: Images;
  keyValueStore: KeyValueStore<SettingKey>;
  lifecycle: Lifecycle;
  network: Network;
  notifications: Notifications;
  permissions: Permissions;
  recorder: Recorder;
  secureStore: KeyValueStore<SecretKey>;
  system: System;
}
