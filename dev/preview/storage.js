import { createFakeFiles } from "../adapters/fakeFiles";
import { createFakeKeyValueStore } from "../adapters/fakeKeyValueStore";
import { observeOptions, optionsStore, takePendingSettings } from "./options";
import { loadPersistedMap } from "./persistedMap";
import { waitForTimeout } from "./waitForTimeout";

const FREE_BYTES = 8 * 2 ** 30;
const MIME_TYPES = { csv: "text/csv", jpg: "image/jpeg", mp4: "video/mp4" };
const MISSING_FILE_URI = "data:,";
const POLL_INTERVAL_MS = 100;
const SETTINGS_KEY = "settings:v1";

/** The fake `files`, persisted to IndexedDB, with blob: URLs. */
export async function createPreviewFiles() {
  const { entries, onChange } = await loadPersistedMap("pareido-files");
  const objectUrls = new Map();
  const files = createFakeFiles({
    entries,
    onChange(path) {
      URL.revokeObjectURL(objectUrls.get(path));
      objectUrls.delete(path);
      onChange(path);
    },
  });
  observeOptions(({ diskFull }) =>
    files.setFreeBytes(diskFull ? 0 : FREE_BYTES),
  );

  function getUri(path) {
    if (!entries.has(path)) return MISSING_FILE_URI;
    if (!objectUrls.has(path)) {
      const type = MIME_TYPES[path.split(".").at(-1)];
      const blob = new Blob([files.readBytes(path)], { type });
      objectUrls.set(path, URL.createObjectURL(blob));
    }
    return objectUrls.get(path);
  }

  // Only listings are delayed, so that settings load and captures do not.
  async function listDirectory(path) {
    while (optionsStore.getState().slowStorage)
      await waitForTimeout(POLL_INTERVAL_MS);
    return files.listDirectory(path);
  }

  return { ...files, getUri, listDirectory };
}

async function mergeUrlSettings(store) {
  const settingsJson = takePendingSettings();
  if (settingsJson === null) return;
  const storedSettings = JSON.parse(await store.getItem(SETTINGS_KEY));
  const settings = { ...storedSettings, ...JSON.parse(settingsJson) };
  await store.setItem(SETTINGS_KEY, JSON.stringify(settings));
}

/** The fake `keyValueStore`, persisted to IndexedDB. */
export async function createPreviewKeyValueStore() {
  const store = createFakeKeyValueStore(
    await loadPersistedMap("pareido-values"),
  );
  await mergeUrlSettings(store);
  store.setMutationHook((operation, key) => {
    if (operation === "setItem" && optionsStore.getState().diskFull) {
      throw new Error(`cannot write ${key}: diskFull is true`);
    }
  });
  return store;
}
