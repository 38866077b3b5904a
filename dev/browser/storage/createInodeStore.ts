import type LightningFs from '@isomorphic-git/lightning-fs';

const STORE_NAME = 'inodes';
const SUPERBLOCK_KEY = 'superblock';

type EntryKey = number | typeof SUPERBLOCK_KEY;

function waitForResult<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

/**
 * The IndexedDB store behind lightning-fs. An entry that the device has not written is read from `templateName`, so
 * starting from a template copies nothing.
 */
export function createInodeStore(
  deviceName: string,
  templateName: string | undefined,
): LightningFs.IDB & { unlink(inode: number): Promise<void> } {
  const openRequest = indexedDB.open('counterfoil');
  openRequest.onupgradeneeded = () => openRequest.result.createObjectStore(STORE_NAME);
  const connection = waitForResult(openRequest);

  async function readEntry<Value>(key: EntryKey): Promise<Value> {
    const store = (await connection).transaction(STORE_NAME).objectStore(STORE_NAME);
    const value = await waitForResult(store.get([deviceName, key]));
    return value ?? (templateName && waitForResult(store.get([templateName, key])));
  }

  async function changeStore(createRequest: (store: IDBObjectStore) => IDBRequest): Promise<void> {
    const transaction = (await connection).transaction(STORE_NAME, 'readwrite');
    const result = waitForResult(createRequest(transaction.objectStore(STORE_NAME)));
    // A reload aborts a transaction that is still waiting for its automatic commit.
    transaction.commit();
    await result;
  }

  function writeEntry(key: EntryKey, value: unknown): Promise<void> {
    return changeStore((store) => store.put(value, [deviceName, key]));
  }

  return {
    loadSuperblock: () => readEntry(SUPERBLOCK_KEY),
    saveSuperblock: (superblock) => writeEntry(SUPERBLOCK_KEY, superblock),
    readFile: readEntry,
    writeFile: writeEntry,
    unlink: (inode) => changeStore((store) => store.delete([deviceName, inode])),
    // An array sorts after every number and string.
    wipe: () => changeStore((store) => store.delete(IDBKeyRange.bound([deviceName], [deviceName, []]))),
    close: () => undefined,
  };
}
