import { LANGUAGE_CODES } from "@/constants/languages";
import { createStore } from "@/state/createStore";
import { POSE_REPLAYS } from "../adapters/fakePoseSource";

const STORAGE_KEY = "previewOptions";
const PENDING_SETTINGS_KEY = "previewPendingSettings";

/** The allowed values of each option, default first. docs/preview.md describes them. */
export const OPTION_VALUES = {
  scene: [
    "hallway-one-person",
    "room-two-people",
    "room-coat-stand",
    "hallway-empty",
    "close-up",
    "webcam",
    "file",
  ],
  poses: ["models", ...Object.keys(POSE_REPLAYS)],
  dark: [false, true],
  magnet: [false, true],
  shake: [false, true],
  hasMagnetometer: [true, false],
  hasMotionSensors: [true, false],
  hasTorch: [true, false],
  hasZoom: [true, false],
  hasFrontCamera: [true, false],
  cameraPermission: ["granted", "undetermined", "denied"],
  microphonePermission: ["undetermined", "granted", "denied"],
  photoLibraryPermission: ["undetermined", "granted", "denied"],
  language: ["browser", ...LANGUAGE_CODES],
  background: [false, true],
  camera: ["working", "starting", "none", "error", "modelError", "frameError"],
  export: ["working", "failing", "paused"],
  diskFull: [false, true],
  slowStorage: [false, true],
  seededWords: [false, true],
};

function readStoredOptions() {
  const defaults = Object.entries(OPTION_VALUES).map(([name, values]) => [
    name,
    values[0],
  ]);
  return {
    ...Object.fromEntries(defaults),
    ...JSON.parse(sessionStorage.getItem(STORAGE_KEY)),
  };
}

export const optionsStore = createStore(readStoredOptions());

function parseOption(name, input) {
  const values = OPTION_VALUES[name];
  if (!values) throw new Error(`unknown preview option ${name}`);
  const value = values.find((allowed) => String(allowed) === String(input));
  if (value === undefined) {
    throw new Error(
      `${name} must be one of ${values.join(", ")}, received ${input}`,
    );
  }
  return value;
}

export function setOptions(changes) {
  const options = { ...optionsStore.getState() };
  for (const [name, input] of Object.entries(changes)) {
    options[name] = parseOption(name, input);
  }
  sessionStorage.setItem(STORAGE_KEY, JSON.stringify(options));
  optionsStore.setState(options);
}

/** Calls `listener(options)` now and after every change. */
export function observeOptions(listener) {
  listener(optionsStore.getState());
  optionsStore.subscribe(listener);
}

/** Returns a URL parameter and removes it, so that a reload does not undo later changes. */
function consumeUrlParameter(name) {
  const url = new URL(window.location.href);
  const value = url.searchParams.get(name);
  if (value !== null) {
    url.searchParams.delete(name);
    window.history.replaceState(null, "", url);
  }
  return value;
}

/** Returns the JSON of the `settings` URL parameter once, also inside the app's iframe, and then null. */
export function takePendingSettings() {
  const settingsJson = sessionStorage.getItem(PENDING_SETTINGS_KEY);
  sessionStorage.removeItem(PENDING_SETTINGS_KEY);
  return settingsJson;
}

// These run before the router loads, because it restores the parameters that it has read.
const urlSettingsJson = consumeUrlParameter("settings");
if (urlSettingsJson)
  sessionStorage.setItem(PENDING_SETTINGS_KEY, urlSettingsJson);
for (const name of Object.keys(OPTION_VALUES)) {
  const value = consumeUrlParameter(name);
  if (value !== null) setOptions({ [name]: value });
}

// The panel and the app's iframe share sessionStorage, and each receives the other's writes.
window.addEventListener("storage", ({ key }) => {
  if (key === STORAGE_KEY) optionsStore.setState(readStoredOptions());
});
