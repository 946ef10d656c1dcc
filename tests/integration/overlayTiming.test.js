// Runs the real recording service, overlay track and frame loop on a clip whose frames are numbered.

// mediabunny polyfills Symbol.dispose, which must precede the Skia classes that use it as a key.
import "mediabunny";
import { Skia } from "@shopify/react-native-skia";
import { compositeVideoFrames } from "@/overlay/compositeVideoFrames";
import { listIntegers } from "@/utils/numbers";
import { createFakeAdapters } from "../../dev/adapters/fakeAdapters";
import { createFakeCamera } from "../../dev/adapters/fakeCamera";
import { createFakePerson } from "../../dev/adapters/fakePoseSource";
import { createTestResources } from "../overlay/support/fixtures";
import {
  createImage,
  getPixel,
  readSurfaceBitmap,
} from "../overlay/support/pixels";
import {
  createServiceDriver,
  installFakeClock,
} from "../support/createServiceDriver";

const VIDEO_FORMAT = { width: 216, height: 288, frameRate: 20 };
const FRAME_INTERVAL_MS = 50;
const DURATION_MS = 25000;
const RECORDER_START_DELAY_MS = 450;
const INFERENCE_INTERVAL_MS = 100;
// The figure moves one pixel per frame and jumps back after 3.5 s, which does not divide a track chunk.
const PERIOD_FRAME_COUNT = 70;
const START_X = 73;
// The centre of the fake person's hips, in fractions of the frame.
const HIP_CENTER = { x: 0.5335, y: 0.493 };

installFakeClock();

/** Returns the Person whose hips are centred `frameIndex` pixels, modulo the period, right of START_X. */
function createMovingPerson(frameIndex) {
  const x = START_X + ((frameIndex + PERIOD_FRAME_COUNT) % PERIOD_FRAME_COUNT);
  return createFakePerson({ offsetX: x / VIDEO_FORMAT.width - HIP_CENTER.x });
}

/** The red and blue channels of a frame hold its index. */
function createNumberedFrame(timeMs) {
  const frameIndex = Math.floor(timeMs / FRAME_INTERVAL_MS);
  const color = [frameIndex % 256, 0, Math.floor(frameIndex / 256), 255];
  return { image: createImage(3, 4, () => color), rotation: 0 };
}

/** Returns the index of the picture in `bitmap`, and how much older than it the skeleton is. */
function measureOverlayAge(bitmap) {
  const [red, , blue] = getPixel(bitmap, 0, 0);
  const frameIndex = blue * 256 + red;
  const hipRow = Math.round(HIP_CENTER.y * bitmap.height);
  const hipColumns = listIntegers(0, bitmap.width - 1).filter(
    (x) => getPixel(bitmap, x, hipRow)[1] > 128,
  );
  const hipCenterX = (hipColumns[0] + hipColumns.at(-1) + 1) / 2;
  const poseIndex = Math.round(hipCenterX - START_X);
  return {
    frameIndex,
    ageMs:
      ((frameIndex - poseIndex + PERIOD_FRAME_COUNT) % PERIOD_FRAME_COUNT) *
      FRAME_INTERVAL_MS,
  };
}

/** Records with a recorder that starts late and a model that answers late. Returns the export's arguments. */
async function recordMovingPerson() {
  const adapters = createFakeAdapters();
  adapters.camera = createFakeCamera({
    ...adapters,
    videoFormat: VIDEO_FORMAT,
  });
  const { recordVideo } = adapters.camera;
  adapters.camera.recordVideo = async (directoryPath) => {
    await new Promise((resolve) =>
      setTimeout(resolve, RECORDER_START_DELAY_MS),
    );
    return recordVideo(directoryPath);
  };
  const exportVideo = jest.spyOn(adapters.compositor, "exportVideo");
  const driver = await createServiceDriver({ adapters });
  driver.camera.setAspectRatio(3 / 4);

  await driver.startRecording();
  const firstFrameT = Date.now() + RECORDER_START_DELAY_MS;
  while (Date.now() < firstFrameT + DURATION_MS) {
    // emitPersons advances the clock by one inference interval before it delivers the pose.
    const t = Date.now();
    const frameIndex = Math.floor((t - firstFrameT) / FRAME_INTERVAL_MS);
    await driver.emitPersons([createMovingPerson(frameIndex)], { t });
  }
  await driver.stopRecording();
  return exportVideo.mock.calls[0];
}

async function measureExportedFrames(job, { readTrackChunk }) {
  const surface = Skia.Surface.Make(job.width, job.height);
  const frames = [];
  const generator = compositeVideoFrames(job, createTestResources(), {
    canvas: surface.getCanvas(),
    readTrackChunk,
    decodeFrame: createNumberedFrame,
    encodeFrame: () =>
      frames.push(measureOverlayAge(readSurfaceBitmap(surface))),
    isCancelled: () => false,
    reportProgress() {},
  });
  let step = generator.next();
  while (!step.done) step = generator.next(await step.value);
  return frames;
}

test("the skeleton is within one inference interval of every frame of a 25 s clip", async () => {
  const [job, callbacks] = await recordMovingPerson();

  const frames = await measureExportedFrames(job, callbacks);

  expect(frames.map(({ frameIndex }) => frameIndex)).toEqual(
    listIntegers(0, 500),
  );
  expect(Math.max(...frames.map(({ ageMs }) => ageMs))).toBeLessThanOrEqual(
    INFERENCE_INTERVAL_MS,
  );
});
