import "./fakes/installFakes";
import { act } from "@testing-library/react-native";
import adapters from "@/adapters/nativeAdapters";
import { fakeCamera } from "./fakes/visionCamera";
import { advanceTime, renderCameraView } from "./renderCameraView";

const { files } = adapters;
const DIRECTORY = "captures/a";

beforeEach(async () => {
  jest.useFakeTimers({ now: 1000000 });
  await files.createDirectory(DIRECTORY);
});

/** Starts a recording and advances time. `outcome` resolves with its result or its error. */
async function recordFor(camera, durationMs) {
  const outcome = camera.recordVideo(DIRECTORY).catch((error) => error);
  await advanceTime(durationMs);
  return { outcome };
}

describe("takePhoto", () => {
  test("resolves overlapping calls with the relative path of one file each", async () => {
    const { camera } = await renderCameraView();
    const paths = await Promise.all(
      [1, 2, 3].map(() => camera.takePhoto(DIRECTORY)),
    );
    const fileNames = await files.listDirectory(DIRECTORY);
    expect(paths).toEqual(
      fileNames.map((fileName) => `captures/a/${fileName}`),
    );
  });

  test("does not interrupt a recording", async () => {
    const { camera } = await renderCameraView();
    const { outcome } = await recordFor(camera, 1000);
    await camera.takePhoto(DIRECTORY);
    await advanceTime(1000);
    await camera.stopRecording();
    expect(await outcome).toMatchObject({ durationMs: 2000 });
  });

  test("rejects without a native call while the camera is inactive", async () => {
    const { camera } = await renderCameraView({ isActive: false });
    await expect(camera.takePhoto(DIRECTORY)).rejects.toThrow("isActive=false");
  });

  test("rejects without a native call after unmounting", async () => {
    const { camera, unmount } = await renderCameraView();
    unmount();
    await expect(camera.takePhoto(DIRECTORY)).rejects.toThrow(
      "isMounted=false",
    );
  });
});

describe("recordVideo", () => {
  test("resolves after a stop, with no timer running, with path, duration and stop time", async () => {
    const { camera } = await renderCameraView();
    const { outcome } = await recordFor(camera, 2500);
    await camera.stopRecording();
    const [fileName] = await files.listDirectory(DIRECTORY);
    expect(await outcome).toEqual({
      path: `captures/a/${fileName}`,
      durationMs: 2500,
      stoppedAtMs: 1002500,
    });
  });

  test("has no sound while audio is disabled", async () => {
    const { camera } = await renderCameraView();
    await recordFor(camera, 1000);
    expect(fakeCamera.view.recorder.recording.hasAudio).toBe(false);
  });

  test("has sound when the audio prop is committed just after the call", async () => {
    const { camera, updateProps } = await renderCameraView();
    camera.recordVideo(DIRECTORY).catch(() => {});
    await updateProps({ isAudioEnabled: true });
    await advanceTime(500);
    expect(fakeCamera.view.recorder.recording.hasAudio).toBe(true);
  });

  test("starts without delay when audio was enabled earlier", async () => {
    const { camera } = await renderCameraView({ isAudioEnabled: true });
    await advanceTime(500);
    await recordFor(camera, 0);
    expect(fakeCamera.view.recorder.recording.hasAudio).toBe(true);
  });

  test("rejects and never starts when it is stopped at once", async () => {
    const { camera } = await renderCameraView();
    const result = camera.recordVideo(DIRECTORY);
    camera.stopRecording();
    await expect(result).rejects.toMatchObject({ code: "capture/no-data" });
    await advanceTime(1000);
    expect(fakeCamera.view.recorder.recording).toBeNull();
  });

  test("ends when the stop reaches the native side before the start", async () => {
    const { camera } = await renderCameraView();
    fakeCamera.view.recorder.earlyStopCount = 3;
    const { outcome } = await recordFor(camera, 100);
    await camera.stopRecording();
    expect(await outcome).toMatchObject({ durationMs: 100 });
  });

  test("rejects with the native error code and leaves the file", async () => {
    const { camera } = await renderCameraView();
    const { outcome } = await recordFor(camera, 1000);
    fakeCamera.view.recorder.failRecording("capture/insufficient-storage");
    expect(await outcome).toMatchObject({
      code: "capture/insufficient-storage",
    });
    expect(await files.listDirectory(DIRECTORY)).toHaveLength(1);
  });

  test("records again after an error", async () => {
    const { camera } = await renderCameraView();
    const failed = await recordFor(camera, 1000);
    fakeCamera.view.recorder.failRecording("capture/encoder-error");
    await failed.outcome;
    const { outcome } = await recordFor(camera, 700);
    await camera.stopRecording();
    expect(await outcome).toMatchObject({ durationMs: 700 });
  });

  test("rejects a second concurrent call", async () => {
    const { camera } = await renderCameraView();
    await recordFor(camera, 1000);
    await expect(camera.recordVideo(DIRECTORY)).rejects.toThrow(
      "has not ended",
    );
  });

  test("saves the recording when the camera fails", async () => {
    const { camera } = await renderCameraView();
    const { outcome } = await recordFor(camera, 1000);
    await act(async () => fakeCamera.view.emitError("device/fatal-error"));
    expect(await outcome).toMatchObject({ durationMs: 1000 });
  });

  test("rejects when the view is unmounted", async () => {
    const { camera, unmount } = await renderCameraView();
    const { outcome } = await recordFor(camera, 1000);
    unmount();
    expect(await outcome).toMatchObject({ code: "system/view-not-found" });
  });
});

test("stopRecording resolves when nothing is recording", async () => {
  const { camera } = await renderCameraView();
  await expect(camera.stopRecording()).resolves.toBeUndefined();
});

test("the torch stays on through a photo, a recording and its stop", async () => {
  const { camera } = await renderCameraView({ isTorchOn: true });
  await camera.takePhoto(DIRECTORY);
  const { outcome } = await recordFor(camera, 2000);
  await camera.stopRecording();
  await outcome;
  expect(fakeCamera.view.hardware.torch).toBe("on");
});
