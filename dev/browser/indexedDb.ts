import type { KeyValueStorage } from '../../src/services/storage';

const STORE_NAMES = ['items', 'files'] as const;

let databasePromise: Promise<IDBDatabase> | undefined;

function openDatabase(): Promise<IDBDatabase> {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open('chalkline');
    request.onupgradeneeded = () =>
      STORE_NAMES.forEach((name) => request.result.createObjectStore(name));
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

/** Runs one request against `storeName`, and resolves once its transaction has committed. */
export async function runRequest<Result>(
  storeName: (typeof STORE_NAMES)[number],
  createRequest: (store: IDBObjectStore) => IDBRequest<Result>,
): Promise<Result> {
  databasePromise ??= openDatabase();
  const transaction = (await databasePromise).transaction(storeName, 'readwrite');
  const request = createRequest(transaction.objectStore(storeName));
  return new Promise((resolve, reject) => {
    transaction.oncomplete = () => resolve(request.result);
    transaction.onabort = () => reject(transaction.error);
  });
}

// AsyncStorage uses localStorage in a browser, whose 5 MB cannot hold years of entries.
export const indexedDbStorage: KeyValueStorage = {
  getItem: async (key) => (await runRequest('items', (store) => store.get(key))) ?? null,
  setItem: async (key, value) => void (await runRequest('items', (store) => store.put(value, key))),
  getAllKeys: async () => (await runRequest('items', (store) => store.getAllKeys())).map(String),
  multiRemove: async (keys) =>
    void (await Promise.all(keys.map((key) => runRequest('items', (store) => store.delete(key))))),
};
