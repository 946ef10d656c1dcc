import { createServices } from "@/services/createServices";
import { createFakeAdapters } from "../../dev/adapters/fakeAdapters";
import { createFakeFiles } from "../../dev/adapters/fakeFiles";
import { createFakeKeyValueStore } from "../../dev/adapters/fakeKeyValueStore";
import {
  createFakePerson,
  createFakePoseFrame,
} from "../../dev/adapters/fakePoseSource";

const CAPABILITIES = {
  hasTorch: true,
  minZoom: 1,
  maxZoom: 8,
  canFocus: true,
  canFlip: true,
};
const UPDATE_INTERVAL_MS = 100;

const START_TIME = new Date("2027-01-08T23:00:00Z");

/** Gives every test in the calling file fake timers that start at START_TIME. */
export function installFakeClock() {
  beforeEach(() =>
    jest.useFakeTimers({
      now: START_TIME,
      doNotFake: ["nextTick", "queueMicrotask"],
    }),
  );
  afterEach(() => jest.useRealTimers());
}

/** Advances the fake clock and runs every promise continuation that becomes due. */
export function advanceTime(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** Returns new adapters over a copy of the storage of `adapters`: the state after a kill at this instant. */
export function cloneStorage(adapters) {
  return createFakeAdapters({
    files: createFakeFiles({ entries: new Map(adapters.files.entries) }),
    keyValueStore: createFakeKeyValueStore({
      entries: new Map(adapters.keyValueStore.entries),
    }),
  });
}

/** Does what the Camera screen does for the services, without rendering. */
function connectCamera(services) {
  const { adapters, camera, settings, permissions } = services;
  function updateAudio() {
    adapters.camera.setProps({
      isAudioEnabled:
        settings.store.getState().soundEnabled &&
        permissions.store.getState().microphone,
    });
  }
  settings.store.subscribe(updateAudio);
  permissions.store.subscribe(updateAudio);
  camera.store.subscribe(({ isRunning }, previous) => {
    if (isRunning && !previous.isRunning)
      queueMicrotask(() => camera.handleReady(CAPABILITIES));
  });
  camera.attachView(adapters.camera);
  camera.setAspectRatio(9 / 16);
  camera.setFocused(true);
}

/** Launches the services with a running camera. Returns them together with functions that act as a user. */
export async function createServiceDriver({
  adapters = createFakeAdapters(),
  settings,
} = {}) {
  const services = createServices(adapters);
  connectCamera(services);
  await advanceTime();
  if (settings) await services.settings.updateSettings(settings);

  const listCaptures = () => services.library.store.getState().captures;

  async function emitPersons(persons, fields) {
    await advanceTime(UPDATE_INTERVAL_MS);
    services.liveOverlay.handlePoseFrame(
      createFakePoseFrame(persons, { t: Date.now(), ...fields }),
    );
  }

  async function startRecording() {
    services.recording.startRecording();
    await advanceTime();
  }

  async function stopRecording() {
    services.recording.stopRecording();
    await advanceTime(1);
    return listCaptures().find((capture) => capture.kind === "video");
  }

  return {
    ...services,
    listCaptures,
    emitPersons,
    startRecording,
    stopRecording,
    getToastKey: () => services.toasts.store.getState()?.messageKey,

    /** Emits one single-person update per score, 100 ms apart. */
    async emitScores(scores) {
      for (const score of scores)
        await emitPersons([createFakePerson({ score })]);
    },

    async takePhoto() {
      services.photos.takePhoto();
      await advanceTime(1);
      return listCaptures()[0];
    },

    async recordVideo(durationMs = 2000) {
      await startRecording();
      await advanceTime(durationMs);
      return stopRecording();
    },

    relaunchApp: () =>
      createServiceDriver({ adapters: cloneStorage(adapters) }),
  };
}
