import LightningFs from '@isomorphic-git/lightning-fs';
import { Mutex } from 'async-mutex';

import type { Adapters } from '../../../src/core/adapters';
import { copyObjectStore } from './copyObjectStore';
import { createBrowserDatabaseDriver } from './createBrowserDatabaseDriver';
import { createBrowserFileSystem } from './createBrowserFileSystem';
import { buildItemKey, copyItems, createBrowserKeyValueStore, deleteItems } from './localStorageItems';

const FILE_STORE_NAME = 'files';

/** On its own, lightning-fs saves its directory tree 500 ms after the last write, so a quick reload loses files. */
const FLUSH_DELAY_MS = 50;

export interface BrowserStorage {
  adapters: Pick<Adapters, 'databaseDriver' | 'fileSystem' | 'keyValueStore' | 'secureStore'>;
  flushChanges(): Promise<void>;
  copyTo(targetDeviceName: string): Promise<void>;
  /** Deletes the device's data at the next page load, when nothing is writing to it. */
  scheduleWipe(): void;
}

function buildDatabaseName(deviceName: string): string {
  return `counterfoil-${deviceName}`;
}

export function createBrowserStorage(deviceName: string): BrowserStorage {
  const wipeKey = buildItemKey(deviceName, 'isWipeScheduled');
  const wipe = localStorage.getItem(wipeKey) !== null;
  if (wipe) deleteItems(deviceName);

  const fs = new LightningFs(buildDatabaseName(deviceName), { wipe, fileStoreName: FILE_STORE_NAME }).promises;
  const fileSystem = createBrowserFileSystem(fs, scheduleFlush);
  const databaseDriver = createBrowserDatabaseDriver(fileSystem, scheduleFlush);
  const flushMutex = new Mutex();
  let flushTimer: ReturnType<typeof setTimeout> | undefined;

  function scheduleFlush(): void {
    clearTimeout(flushTimer);
    flushTimer = setTimeout(flushChanges, FLUSH_DELAY_MS);
  }

  function flushChanges(): Promise<void> {
    return flushMutex.runExclusive(async () => {
      // IndexedDB applies these writes in order, so the stored index is never ahead of the stored repository.
      await Promise.all([fs.flush(), databaseDriver.saveDatabase()]);
      // Stores the directory entry of the database file.
      await fs.flush();
    });
  }

  window.addEventListener('beforeunload', () => void flushChanges());

  return {
    adapters: {
      databaseDriver,
      fileSystem,
      keyValueStore: createBrowserKeyValueStore(deviceName, 'values'),
      secureStore: createBrowserKeyValueStore(deviceName, 'secrets'),
    },
    flushChanges,
    async copyTo(targetDeviceName) {
      await flushChanges();
      await copyObjectStore(buildDatabaseName(deviceName), buildDatabaseName(targetDeviceName), FILE_STORE_NAME);
      copyItems(deviceName, targetDeviceName);
    },
    scheduleWipe: () => localStorage.setItem(wipeKey, 'true'),
  };
}
