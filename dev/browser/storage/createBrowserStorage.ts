import LightningFs from '@isomorphic-git/lightning-fs';
import { Mutex } from 'async-mutex';

import type { Adapters } from '../../../src/core/adapters';
import { createBrowserDatabaseDriver } from './createBrowserDatabaseDriver';
import { createBrowserFileSystem } from './createBrowserFileSystem';
import { createInodeStore } from './createInodeStore';
import { buildItemKey, copyItemsOnce, createBrowserKeyValueStore, deleteItems } from './localStorageItems';

/** On its own, lightning-fs saves its directory tree 500 ms after the last write, so a quick reload loses files. */
const FLUSH_DELAY_MS = 50;

export interface BrowserStorage {
  adapters: Pick<Adapters, 'databaseDriver' | 'fileSystem' | 'keyValueStore' | 'secureStore'>;
  flushChanges(): Promise<void>;
  /** Deletes the device's data at the next page load, when nothing is writing to it. */
  scheduleWipe(): void;
}

export function createBrowserStorage(deviceName: string, templateName: string | undefined): BrowserStorage {
  const wipeKey = buildItemKey(deviceName, 'isWipeScheduled');
  const wipe = localStorage.getItem(wipeKey) !== null;
  if (wipe) deleteItems(deviceName);
  if (templateName) copyItemsOnce(templateName, deviceName);

  const fs = new LightningFs(deviceName, { wipe, db: createInodeStore(deviceName, templateName) }).promises;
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
    scheduleWipe: () => localStorage.setItem(wipeKey, 'true'),
  };
}
