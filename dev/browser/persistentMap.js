const STORE_NAME = 'entries';

function waitForRequest(request) {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

function openDatabase(databaseName) {
  const request = indexedDB.open(databaseName);
  request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME, { keyPath: 'key' });
  return waitForRequest(request);
}

/**
 * Returns the part of the Map interface that the stand-ins use, backed by IndexedDB so that
 * entries survive a reload.
 */
export async function openPersistentMap(databaseName, shouldPersistKey = () => true) {
  const database = await openDatabase(databaseName);
  const openStore = (mode) => database.transaction(STORE_NAME, mode).objectStore(STORE_NAME);
  const entries = await waitForRequest(openStore('readonly').getAll());
  const valuesByKey = new Map(entries.map(({ key, value }) => [key, value]));
  const changedKeys = new Set();

  function writeChangedKeys() {
    const store = openStore('readwrite');
    for (const key of [...changedKeys].filter(shouldPersistKey)) {
      if (valuesByKey.has(key)) {
        store.put({ key, value: valuesByKey.get(key) });
      } else {
        store.delete(key);
      }
    }
    store.transaction.commit();
    changedKeys.clear();
  }

  function scheduleWrite(key) {
    if (changedKeys.size === 0) {
      setTimeout(writeChangedKeys);
    }
    changedKeys.add(key);
  }

  return {
    keys: () => valuesByKey.keys(),
    has: (key) => valuesByKey.has(key),
    get: (key) => valuesByKey.get(key),

    set(key, value) {
      valuesByKey.set(key, value);
      scheduleWrite(key);
    },

    delete(key) {
      valuesByKey.delete(key);
      scheduleWrite(key);
    },
  };
}

export async function clearPersistentMap(databaseName) {
  const database = await openDatabase(databaseName);
  await waitForRequest(
    database.transaction(STORE_NAME, 'readwrite').objectStore(STORE_NAME).clear(),
  );
  database.close();
}
