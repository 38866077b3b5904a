import { openDatabase } from '../data/database/openDatabase';
import { createAtomicFileSystem } from '../data/files/atomicFileSystem';
import { TEMPORARY_DIRECTORY } from '../data/files/directories';
import { buildSignature, DEFAULT_AUTHOR_NAME } from '../data/git/commits';
import { commitRecoverySnapshot } from '../data/ledger/recovery';
import type { Storage } from '../data/ledger/repository';
import { openPersistedState } from '../data/openPersistedState';
import { SECRET_KEYS, SETTING_KEYS } from '../domain/platform/storage';
import { type PersistedState, type Preferences, preferencesSchema } from '../domain/preferences/preferences';
import type { Adapters } from './adapters';

export function openPreferences({ keyValueStore }: Adapters): Promise<PersistedState<Preferences>> {
  return openPersistedState(keyValueStore, 'preferences', preferencesSchema);
}

export async function openStorage({ cryptography, databaseDriver, fileSystem }: Adapters): Promise<Storage> {
  await fileSystem.deletePath(TEMPORARY_DIRECTORY);
  return { cryptography, database: await openDatabase(databaseDriver), fileSystem: createAtomicFileSystem(fileSystem) };
}

/** The remedy for an unreadable head commit. */
export async function recoverLedger(adapters: Adapters): Promise<void> {
  const author = buildSignature(DEFAULT_AUTHOR_NAME, adapters.clock.getNow());
  await commitRecoverySnapshot(await openStorage(adapters), author);
}

/** Deletes everything that the app stores. Secrets go first, so that an interrupted erase can no longer sync. */
export async function eraseStorage({
  databaseDriver,
  fileSystem,
  keyValueStore,
  secureStore,
}: Adapters): Promise<void> {
  for (const key of SECRET_KEYS) await secureStore.removeItem(key);
  for (const key of SETTING_KEYS) await keyValueStore.removeItem(key);
  await databaseDriver.deleteDatabase();
  for (const { name } of await fileSystem.listDirectory('')) await fileSystem.deletePath(name);
}
