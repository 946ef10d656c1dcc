// Drives the app's real services through the native adapters and the library fakes.
import "./fakes/installFakes";
import { act, render } from "@testing-library/react-native";
import adapters from "@/adapters/nativeAdapters";
import CameraFeed from "@/components/camera/CameraFeed";
import { createServices } from "@/services/createServices";
import {
  loadCleanFrame,
  loadVideoThumbnail,
} from "@/services/library/videoFrames";
import { probeVideo } from "@/services/media/probeVideo";
import { ServicesContext } from "@/state/servicesContext";
import { setAppState } from "./fakes/appState";
import { CACHE_PATH, DOCUMENTS_PATH, fakeDisk } from "./fakes/disk";
import { fakeExpo } from "./fakes/expoModules";
import { fakePermissions } from "./fakes/permissionStore";
import { fakeCodecs } from "./fakes/skiaVideo";
import { fakeThreads } from "./fakes/threads";
import { fakeCamera } from "./fakes/visionCamera";
import { advanceTime } from "./renderCameraView";

const ASPECT_RATIO = 9 / 16;

let services;

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask"] });
  fakePermissions.statuses.camera = "granted";
  services = createServices(adapters);
  await services.launch;
  services.camera.setAspectRatio(ASPECT_RATIO);
  services.camera.setFocused(true);
  render(
    <ServicesContext value={services}>
      <CameraFeed aspectRatio={ASPECT_RATIO} isLookEnabled={false} />
    </ServicesContext>,
  );
  await advanceTime();
});

/** Calls `action` and runs every resulting task, but no timer. */
function runAction(action) {
  return act(async () => {
    action();
  });
}

function getCapture() {
  return services.library.store.getState().captures[0];
}

async function startRecording() {
  await runAction(services.recording.startRecording);
  await advanceTime(1000);
}

async function stopRecording() {
  await runAction(services.recording.stopRecording);
  await advanceTime(100);
}

async function recordVideo() {
  await startRecording();
  await stopRecording();
  return getCapture();
}

async function hasAudioTrack({ filePath }) {
  return (await probeVideo(adapters, filePath)).hasAudio;
}

describe("sound", () => {
  test("the recording that follows the microphone prompt has sound", async () => {
    const capture = await recordVideo();
    expect(fakePermissions.promptedNames).toEqual(["microphone"]);
    expect(await hasAudioTrack(capture)).toBe(true);
  });

  test("a denied microphone gives a silent video", async () => {
    fakePermissions.answers.microphone = "denied";
    expect(await hasAudioTrack(await recordVideo())).toBe(false);
  });

  test("with sound off, the microphone is not requested", async () => {
    await act(() => services.settings.updateSettings({ soundEnabled: false }));
    expect((await recordVideo()).status).toBe("ready");
    expect(fakePermissions.promptedNames).toEqual([]);
  });

  test("turning sound off closes a granted microphone", async () => {
    await recordVideo();
    await act(() => services.settings.updateSettings({ soundEnabled: false }));
    expect(fakeCamera.view.props.audio).toBe(false);
    expect(await hasAudioTrack(await recordVideo())).toBe(false);
  });
});

describe("background", () => {
  test("stops and stores a recording without a timer", async () => {
    await startRecording();
    await runAction(() => setAppState("background"));
    const row = await adapters.keyValueStore.getItem(
      `capture:v1:${getCapture().id}`,
    );
    expect(JSON.parse(row)).toMatchObject({
      status: "processing",
      sourcePath: expect.stringMatching(/\.mp4$/),
    });
  });

  test("defers the export until the app returns", async () => {
    await startRecording();
    await runAction(() => setAppState("background"));
    expect(fakeCodecs.outputs).toEqual([]);
    await runAction(() => setAppState("active"));
    await advanceTime(100);
    expect(getCapture().status).toBe("ready");
  });

  test("restarts an interrupted export when the app returns", async () => {
    fakeThreads.blockThread("video-export");
    await recordVideo();
    await runAction(() => setAppState("background"));
    await runAction(() => fakeThreads.unblockThread("video-export"));
    expect(getCapture().status).toBe("processing");
    await runAction(() => setAppState("active"));
    await advanceTime(100);
    expect(getCapture().status).toBe("ready");
  });

  test("records again after the app returns", async () => {
    await startRecording();
    await runAction(() => setAppState("background"));
    await runAction(() => setAppState("active"));
    await recordVideo();
    const { captures } = services.library.store.getState();
    expect(captures.map(({ status }) => status)).toEqual(["ready", "ready"]);
  });
});

test("a photo is ready while the recording continues", async () => {
  await startRecording();
  await act(services.photos.takePhoto);
  expect(getCapture()).toMatchObject({ kind: "photo", status: "ready" });
  expect(services.recording.store.getState().phase).toBe("recording");
});

test("the screen stays on only until the video is ready", async () => {
  await startRecording();
  expect(fakeExpo.wakeLockTags.size).toBe(1);
  await stopRecording();
  expect(fakeExpo.wakeLockTags.size).toBe(0);
});

test("the share sheet receives a copy named after the title", async () => {
  const capture = { ...(await recordVideo()), title: "Attic [2] 100% 影" };
  await services.sharing.shareCapture(capture);
  expect(fakeExpo.sharedFiles[0].path).toMatch(/\/Attic \[2] 100% 影\.mp4$/);
});

test("Save to Photos passes the composited file to the library", async () => {
  const capture = await recordVideo();
  await act(() => services.captureActions.saveToPhotos(capture));
  expect(fakeExpo.libraryPaths).toEqual([
    `${DOCUMENTS_PATH}/${capture.filePath}`,
  ]);
});

test("deleting an inspected and shared video leaves no file, also in the cache", async () => {
  const capture = await recordVideo();
  await loadVideoThumbnail(adapters, capture, 100);
  await loadCleanFrame(adapters, capture, 100);
  await services.sharing.shareCapture(capture);
  await act(() => services.captureActions.deleteCaptures([capture.id]));
  expect([DOCUMENTS_PATH, CACHE_PATH].flatMap(fakeDisk.listFiles)).toEqual([]);
});
