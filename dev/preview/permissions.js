import { createFakePermissions } from "../adapters/fakeDevice";
import { observeOptions, optionsStore, setOptions } from "./options";
import { waitForTimeout } from "./waitForTimeout";

const PERMISSION_NAMES = ["camera", "microphone", "photoLibrary"];
const BACKGROUND_DURATION_MS = 300;

const getOptionName = (name) => `${name}Permission`;

/** The fake `permissions`, with each status stored in an option. */
export function createPreviewPermissions() {
  const permissions = createFakePermissions();
  const { requestAccess, openSettings } = permissions;
  observeOptions((options) => {
    for (const name of PERMISSION_NAMES) {
      permissions.setStatus(name, options[getOptionName(name)]);
    }
  });

  return Object.assign(permissions, {
    async requestAccess(name) {
      const isGranted = await requestAccess(name);
      if (isGranted) setOptions({ [getOptionName(name)]: "granted" });
      return isGranted;
    },
    /** Simulates a user who leaves the app, grants every denied permission and returns. */
    async openSettings() {
      await openSettings();
      setOptions({ background: true });
      await waitForTimeout(BACKGROUND_DURATION_MS);
      for (const optionName of PERMISSION_NAMES.map(getOptionName)) {
        if (optionsStore.getState()[optionName] === "denied") {
          setOptions({ [optionName]: "granted" });
        }
      }
      setOptions({ background: false });
    },
  });
}
