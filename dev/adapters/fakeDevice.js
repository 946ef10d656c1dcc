// Fakes of the small adapters. Members after the blank line in each are controls for tests.
import { createStore } from "@/state/createStore";
import { createSeededRandom } from "../createSeededRandom";

/** Time comes from Date.now, so Jest's fake timers control it. */
export function createFakeSystem(overrides) {
  return {
    getTimeMs: () => Date.now(),
    getRandom: createSeededRandom(1),
    createId: () => crypto.randomUUID(),
    getLanguageTags: () => ["en-US"],
    ...overrides,
  };
}

export function createFakeLifecycle() {
  const store = createStore(true);
  return {
    isActive: store.getState,
    addListener: (listener) =>
      store.subscribe((isActive) => listener(isActive)),

    setActive: store.setState,
  };
}

/** A status is "granted", "denied" or "undetermined". A request grants an undetermined permission. */
export function createFakePermissions(initialStatuses) {
  const statuses = {
    camera: "granted",
    microphone: "undetermined",
    photoLibrary: "undetermined",
    ...initialStatuses,
  };
  const permissions = {
    isGranted: async (name) => statuses[name] === "granted",
    async requestAccess(name) {
      permissions.requests.push(name);
      if (statuses[name] === "undetermined") statuses[name] = "granted";
      return statuses[name] === "granted";
    },
    async openSettings() {
      permissions.openSettingsCount += 1;
    },

    requests: [],
    openSettingsCount: 0,
    setStatus(name, status) {
      statuses[name] = status;
    },
  };
  return permissions;
}

export function createFakeSensors() {
  const listeners = new Set();
  return {
    addListener(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },

    getListenerCount: () => listeners.size,
    emitSample(name, sample) {
      listeners.forEach((listener) => listener(name, sample));
    },
  };
}

export function createFakeHaptics() {
  const haptics = {
    async playLockTap() {
      haptics.tapCount += 1;
    },

    tapCount: 0,
  };
  return haptics;
}

export function createFakeKeepAwake() {
  const keepAwake = {
    async acquireWakeLock() {
      keepAwake.isHeld = true;
    },
    async releaseWakeLock() {
      keepAwake.isHeld = false;
    },

    isHeld: false,
  };
  return keepAwake;
}

export function createFakeSharing(files) {
  const sharedFiles = [];
  return {
    async shareFile(path, mimeType) {
      sharedFiles.push({ path, mimeType, bytes: files.readBytes(path) });
    },

    sharedFiles,
  };
}

export function createFakePhotoLibrary(files) {
  const savedFiles = [];
  return {
    async saveFile(path) {
      savedFiles.push({ path, bytes: files.readBytes(path) });
    },

    savedFiles,
  };
}
