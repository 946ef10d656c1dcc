// The fakes run the frame processor and detectPoses from their serialised code and closures, so
// these tests also fail when a function on that path lacks its "worklet" directive.
import "./fakes/installFakes";
import path from "node:path";
import { Platform } from "react-native";
import { createDetectorState, detectPoses } from "@/detection/detectPoses";
import { loadImage } from "../../scripts/detection/loadImage";
import { loadNodeModels } from "../../scripts/detection/loadNodeModels";
import { fakeTflite } from "./fakes/fastTflite";
import { mirrorImage, readSkiaImage } from "./fakes/pixels";
import { fakeSkia } from "./fakes/skia";
import { fakeThreads } from "./fakes/threads";
import { fakeCamera } from "./fakes/visionCamera";
import { advanceTime, renderCameraView } from "./renderCameraView";

const SCENE_PATH = path.join(
  __dirname,
  "../../dev/scenes/hallway-one-person.jpg",
);
const VIDEO_CROP = Platform.select({
  ios: [0, 0, 1080, 1440],
  android: [135, 0, 810, 1440],
});
const BLACK_FRAME = {
  pixels: new Uint8Array(36 * 48 * 4),
  width: 36,
  height: 48,
};
const STUB_MODELS = {
  body: { runSync: () => [new Float32Array(17 * 3)] },
  counter: { runSync: () => [new Float32Array(6 * 56)] },
};

let realModels;
let scene;

beforeAll(async () => {
  realModels = await loadNodeModels();
  scene = await loadImage(SCENE_PATH, { crop: VIDEO_CROP, height: 960 });
  jest.useFakeTimers({ now: 0 });
});

beforeEach(() => {
  fakeTflite.models = STUB_MODELS;
  // Each test starts on a new minute, a gap after which the detector discards its tracks.
  jest.advanceTimersByTime(60000 - (Date.now() % 60000));
});

function getSkeletons({ persons }) {
  return persons.map((person) => person.joints);
}

function detectSkeletons(image) {
  const options = { t: Date.now(), threshold: 0.5, aspectRatio: 9 / 16 };
  return getSkeletons(
    detectPoses(realModels, image, createDetectorState(), options),
  );
}

async function emitFrame(image, orientation = "portrait") {
  fakeCamera.view.emitFrame(image, orientation);
  await advanceTime();
}

async function emitFrames(frameCount, intervalMs) {
  for (let index = 0; index < frameCount; index++) {
    await emitFrame(BLACK_FRAME);
    await advanceTime(intervalMs);
  }
}

function getPoseTimes({ onPoseFrame }) {
  return onPoseFrame.mock.calls.map(([poseFrame]) => poseFrame.t % 60000);
}

describe("with the real models", () => {
  let uprightSkeletons;
  beforeAll(() => {
    uprightSkeletons = detectSkeletons(scene);
  });
  beforeEach(() => {
    fakeTflite.models = realModels;
  });

  test.each([
    "portrait",
    "landscape-right",
    "portrait-upside-down",
    "landscape-left",
  ])(
    "a %s frame gives the skeleton of the upright scene",
    async (orientation) => {
      const { props } = await renderCameraView();
      await emitFrame(scene, orientation);
      expect(props.onError).not.toHaveBeenCalled();
      const [poseFrame] = props.onPoseFrame.mock.lastCall;
      expect(poseFrame.persons[0].score).toBeGreaterThan(0.5);
      expect(getSkeletons(poseFrame)).toEqual(uprightSkeletons);
    },
  );

  test("the front camera gives the skeleton of the mirrored scene", async () => {
    const { props } = await renderCameraView({ facing: "front" });
    await emitFrame(scene, "landscape-left");
    const [poseFrame] = props.onPoseFrame.mock.lastCall;
    expect(getSkeletons(poseFrame)).toEqual(
      detectSkeletons(mirrorImage(scene)),
    );
  });
});

describe("inference", () => {
  test("runs on neither the camera thread nor the JavaScript thread", async () => {
    await renderCameraView();
    await emitFrame(BLACK_FRAME);
    expect([...fakeTflite.threadNames]).toEqual(["inference"]);
  });

  test("runs at 10 Hz on a 40 fps stream", async () => {
    const { props } = await renderCameraView();
    await emitFrames(16, 25);
    expect(getPoseTimes(props)).toEqual([0, 100, 200, 300]);
  });

  test("with a 500 ms model queues no frame and stamps each pose on arrival", async () => {
    const { props } = await renderCameraView();
    for (let runIndex = 0; runIndex < 2; runIndex++) {
      fakeThreads.blockThread("inference");
      await emitFrames(10, 50);
      fakeThreads.unblockThread("inference");
    }
    await advanceTime();
    expect(getPoseTimes(props)).toEqual([0, 500]);
  });

  test("with a 500 ms model leaves no image undisposed", async () => {
    await renderCameraView({ isLookEnabled: true });
    fakeThreads.blockThread("inference");
    await emitFrames(10, 50);
    fakeThreads.unblockThread("inference");
    expect(fakeSkia.createdCount).toBe(11);
    expect(fakeSkia.liveObjects.size).toBe(0);
  });

  test("discards a result that arrives after the camera was deactivated", async () => {
    const { props, updateProps } = await renderCameraView();
    fakeThreads.blockThread("inference");
    await emitFrame(BLACK_FRAME);
    await updateProps({ isActive: false });
    fakeThreads.unblockThread("inference");
    await advanceTime();
    expect(props.onPoseFrame).not.toHaveBeenCalled();
  });

  test("reports a repeated failure once", async () => {
    const { props } = await renderCameraView();
    fakeTflite.models = null;
    await emitFrames(3, 100);
    expect(props.onError.mock.calls).toMatchObject([[{ code: "frame" }]]);
  });

  test("continues after a failure", async () => {
    const { props } = await renderCameraView();
    fakeTflite.models = null;
    await emitFrames(1, 100);
    fakeTflite.models = STUB_MODELS;
    await emitFrames(1, 100);
    expect(getPoseTimes(props)).toEqual([100]);
  });
});

describe("look images", () => {
  test("hold the upright scene in RGBA order", async () => {
    const { props } = await renderCameraView({
      isLookEnabled: true,
      onLookImage: jest.fn(),
    });
    await emitFrame(scene, "landscape-right");
    const { pixels } = readSkiaImage(props.onLookImage.mock.lastCall[0]);
    expect(Buffer.from(pixels).equals(Buffer.from(scene.pixels))).toBe(true);
  });

  test("are not delivered while the look is disabled", async () => {
    const { props } = await renderCameraView();
    await emitFrame(BLACK_FRAME);
    expect(props.onLookImage).not.toHaveBeenCalled();
  });

  test("do not queue behind a busy JavaScript thread", async () => {
    const { props } = await renderCameraView({ isLookEnabled: true });
    fakeThreads.blockThread("js");
    await emitFrames(3, 25);
    fakeThreads.unblockThread("js");
    expect(props.onLookImage).toHaveBeenCalledTimes(1);
  });

  test("are disposed when they arrive after unmounting", async () => {
    const { unmount } = await renderCameraView({
      isLookEnabled: true,
      onLookImage: jest.fn(),
    });
    fakeCamera.view.emitFrame(BLACK_FRAME);
    unmount();
    await advanceTime();
    expect(fakeSkia.liveObjects.size).toBe(0);
  });
});
