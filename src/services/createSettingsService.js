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

  // Dragging the slider queues many writes; all but the first pending one find nothing to do.
  async function writeLatestSettings() {
    const settings = store.getState();
    if (settings === storedSettings) return;
    await writeSettings(adapters, settings);
    storedSettings = settings;
  }

  return {
    store,

    async loadSettings() {
      try {
        store.setState(await readSettings(adapters));
      } catch {
        toasts.showError("toasts.settingsNotLoaded");
      }
    },

    async updateSettings(fields) {
      store.mergeState(fields);
      try {
        await enqueueTask(writeLatestSettings);
      } catch {
        await reportWriteFailure({ adapters, toasts }, "toasts.notSaved");
      }
    },
  };
}
