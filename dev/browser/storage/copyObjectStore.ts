function waitForResult<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

/** Creates the IndexedDB database `targetName` with a copy of one object store of `sourceName`. */
export async function copyObjectStore(sourceName: string, targetName: string, storeName: string): Promise<void> {
  const source = await waitForResult(indexedDB.open(sourceName));
  const sourceStore = source.transaction(storeName).objectStore(storeName);
  const [keys, values] = await Promise.all([
    waitForResult(sourceStore.getAllKeys()),
    waitForResult(sourceStore.getAll()),
  ]);
  source.close();

  const openRequest = indexedDB.open(targetName);
  openRequest.onupgradeneeded = () => {
    const targetStore = openRequest.result.createObjectStore(storeName);
    keys.forEach((key, index) => targetStore.put(values[index], key));
  };
  (await waitForResult(openRequest)).close();
}
