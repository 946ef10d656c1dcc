// Fakes of the small Expo modules. `fakeExpo` records their effects.
import { ImageFormat, Skia } from "@shopify/react-native-skia";
import { assertVideoFile, CACHE_PATH, fakeDisk, parseFileUri } from "./disk";
import { getPermissionStatus, requestPermission } from "./permissionStore";

export const fakeExpo = {};

function createSensor() {
  const listeners = new Set();
  return {
    listeners,
    setUpdateInterval(intervalMs) {
      this.intervalMs = intervalMs;
    },
    addListener(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    emitSample(sample) {
      listeners.forEach((listener) => listener({ ...sample, timestamp: 12.5 }));
    },
  };
}

function getExistingPath(uri) {
  const path = parseFileUri(uri);
  fakeDisk.readFile(path);
  return path;
}

function assertWriteOnly(isWriteOnly) {
  if (!isWriteOnly)
    throw new Error("The app declares no permission to read the library");
}

export const sensors = {
  Accelerometer: createSensor(),
  Gyroscope: createSensor(),
  Magnetometer: createSensor(),
};

export const haptics = {
  ImpactFeedbackStyle: { Light: "light", Medium: "medium", Heavy: "heavy" },
  impactAsync: async (style = "medium") => fakeExpo.impacts.push(style),
};

export const keepAwake = {
  activateKeepAwakeAsync: async (tag) => fakeExpo.wakeLockTags.add(tag),
  deactivateKeepAwake: async (tag) => fakeExpo.wakeLockTags.delete(tag),
};

export const localization = {
  getLocales: () =>
    fakeExpo.languageTags.map((languageTag) => ({ languageTag })),
};

export const sharing = {
  async shareAsync(uri, { mimeType }) {
    fakeExpo.sharedFiles.push({ path: getExistingPath(uri), mimeType });
  },
};

export const mediaLibrary = {
  async getPermissionsAsync(isWriteOnly) {
    assertWriteOnly(isWriteOnly);
    return { status: getPermissionStatus("photoLibrary") };
  },
  async requestPermissionsAsync(isWriteOnly) {
    assertWriteOnly(isWriteOnly);
    return { status: await requestPermission("photoLibrary") };
  },
  async saveToLibraryAsync(uri) {
    if (getPermissionStatus("photoLibrary") !== "granted")
      throw new Error("Missing write permission");
    fakeExpo.libraryPaths.push(getExistingPath(uri));
  },
};

export const videoThumbnails = {
  async getThumbnailAsync(uri, { time }) {
    assertVideoFile(parseFileUri(uri));
    if (!Number.isInteger(time))
      throw new Error(`time must be an integer, received ${time}`);
    const surface = Skia.Surface.Make(540, 960);
    const frame = surface.makeImageSnapshot();
    const bytes = frame.encodeToBytes(ImageFormat.JPEG, 90);
    frame.dispose();
    surface.dispose();
    const path = `${CACHE_PATH}/thumbnail-${time}.jpg`;
    fakeDisk.writeFile(path, bytes);
    return { uri: `file://${path}` };
  },
};

export function resetExpoModules() {
  Object.values(sensors).forEach((sensor) => sensor.listeners.clear());
  Object.assign(fakeExpo, {
    impacts: [],
    wakeLockTags: new Set(),
    languageTags: ["en-US"],
    sharedFiles: [],
    libraryPaths: [],
  });
}
