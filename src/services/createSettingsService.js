import {
  getDefaultSettings,
  readSettings,
  writeSettings,
} from "@/repositories/settingsRepository";
import { createStore } from "@/state/createStore";
import { createSerialQueue } from "@/utils/createSerialQueue";
import { reportWriteFailure } from "./diskSpace";

export function createSettingsService({ adapters, toasts }) {
  const store = createStore(getDefaultSettings());
  const enqueueTask = createSerialQueue();
  let storedSettings = null;
  let hasLoadFailed = false;
  const changedFields = {};

  // Without this, the defaults that stand in after a failed load would overwrite the stored settings.
  async function retryLoading() {
    const settings = await readSettings(adapters).catch(store.getState);
    store.setState({ ...settings, ...changedFields });
  }

  // Dragging the slider queues many writes; all but the first pending one find nothing to do.
  async function writeLatestSettings() {
    if (hasLoadFailed) await retryLoading();
    const settings = store.getState();
    if (settings === storedSettings) return;
    await writeSettings(adapters, settings);
    storedSettings = settings;
    hasLoadFailed = false;
  }

  return {
    store,

    async loadSettings() {
      try {
        store.setState(await readSettings(adapters));
      } catch {
        hasLoadFailed = true;
        toasts.showError("toasts.settingsNotLoaded");
      }
    },

    async updateSettings(fields) {
      Object.assign(changedFields, fields);
      store.mergeState(fields);
      try {
        await enqueueTask(writeLatestSettings);
      } catch {
        await reportWriteFailure({ adapters, toasts }, "toasts.notSaved");
      }
    },
  };
}
