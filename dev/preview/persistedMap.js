import * as idb from "idb-keyval";

let pendingWrite = Promise.resolve();

/** Resolves when every change so far is in IndexedDB. */
export const flushStorage = () => pendingWrite;

/** Loads a database into the Map `entries`. `onChange(key)` writes that entry back in the background. */
export async function loadPersistedMap(databaseName) {
  const store = idb.createStore(databaseName, "entries");
  const entries = new Map(await idb.entries(store));
  const dirtyKeys = new Set();

  function writeDirtyKeys() {
    const changedEntries = [...entries].filter(([key]) => dirtyKeys.has(key));
    const deletedKeys = [...dirtyKeys].filter((key) => !entries.has(key));
    dirtyKeys.clear();
    return Promise.all([
      idb.setMany(changedEntries, store),
      idb.delMany(deletedKeys, store),
    ]);
  }

  function onChange(key) {
    if (dirtyKeys.size === 0) {
      pendingWrite = pendingWrite.then(writeDirtyKeys).catch(reportError);
    }
    dirtyKeys.add(key);
  }

  return { entries, onChange };
}
