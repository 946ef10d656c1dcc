// The fakes run the export from its serialised worklet code, so a missing directive fails these tests.
import "./fakes/installFakes";
import { Platform } from "react-native";
import adapters from "@/adapters/nativeAdapters";
import { encodeOverlayFields } from "@/overlay/trackCodec";
import { getColor } from "./fakes/pixels";
import { fakeSkia } from "./fakes/skia";
import { fakeCodecs } from "./fakes/skiaVideo";
import { fakeThreads } from "./fakes/threads";
import { FULL_OVERLAY_STATE, LABELS } from "./overlayFixtures";

const { compositor, files } = adapters;
const JOB = {
  sourcePath: "source.mp4",
  outputPath: "output.mp4",
  width: 180,
  height: 320,
  frameRate: 10,
  durationMs: 400,
  sourceStartMs: 0,
  logOffsetMs: 0,
  look: "normal",
  overlayOverrides: { isOverlayVisible: false },
  labels: LABELS,
};

jest.useFakeTimers();
beforeEach(() => files.writeText("source.mp4", "video"));

// Whichever way an export ends, it must release everything.
afterEach(() => {
  expect(fakeCodecs.openCodecs.size).toBe(0);
  expect(fakeSkia.liveObjects.size).toBe(0);
});

function startExport(jobOverrides, callbacks) {
  return compositor.exportVideo(
    { ...JOB, ...jobOverrides },
    { readTrackChunk: async () => null, onProgress: () => {}, ...callbacks },
  );
}

const getFrames = () => fakeCodecs.outputs[0].frames;
const getSourceIndex = (frame) => getColor(frame, 0.5, 0.95)[0] / 8;

test("encodes each source frame at its time in seconds", async () => {
  await expect(startExport().result).resolves.toBe(true);
  expect(getFrames().map(getSourceIndex)).toEqual([0, 1, 2, 3]);
  expect(getFrames().map((frame) => frame.time)).toEqual([0, 0.1, 0.2, 0.3]);
});

test("encodes upright frames", async () => {
  await startExport().result;
  const [frame] = getFrames();
  expect(getColor(frame, 0.9, 0.1)).toEqual([0, 0, 255]);
  expect(getColor(frame, 0.1, 0.9)).toEqual([0, 0, 0]);
});

test("starts with the frame that is on screen at sourceStartMs", async () => {
  await startExport({ sourceStartMs: 1250 }).result;
  expect(getFrames().map(getSourceIndex)).toEqual([12, 13, 14, 15]);
});

test("draws the skeleton of the track", async () => {
  const chunkText = JSON.stringify([
    [0, encodeOverlayFields(FULL_OVERLAY_STATE)],
  ]);
  await startExport(
    { overlayOverrides: {} },
    { readTrackChunk: async () => chunkText },
  ).result;
  const [, green] = getColor(getFrames()[0], 0.8, 0.3);
  expect(green).toBeGreaterThan(150);
});

test("reads each track chunk when the single encoder reaches it", async () => {
  const reads = [];
  async function readTrackChunk(chunkIndex) {
    reads.push({ chunkIndex, frameCount: getFrames().length });
    return null;
  }
  await startExport({ frameRate: 1, durationMs: 25000 }, { readTrackChunk })
    .result;
  expect(reads).toEqual([
    { chunkIndex: 0, frameCount: 0 },
    { chunkIndex: 1, frameCount: 10 },
    { chunkIndex: 2, frameCount: 20 },
  ]);
});

test("reports progress at most every 100 ms, and at the end", async () => {
  const onProgress = jest.fn();
  fakeCodecs.onFrameEncoded = () => jest.advanceTimersByTime(50);
  await startExport({}, { onProgress }).result;
  expect(onProgress.mock.calls.flat()).toEqual([0.25, 0.75, 1]);
});

test("replaces an existing output file", async () => {
  await files.writeText("output.mp4", "partial");
  await expect(startExport().result).resolves.toBe(true);
});

test("runs overlapping exports one after the other", async () => {
  await Promise.all([
    startExport().result,
    startExport({ outputPath: "second.mp4", durationMs: 200 }).result,
  ]);
  expect(fakeCodecs.outputs.map(({ frames }) => frames.length)).toEqual([4, 2]);
});

describe("failure", () => {
  test("rejects when the source is missing", async () => {
    await expect(
      startExport({ sourcePath: "missing.mp4" }).result,
    ).rejects.toThrow("No such file");
  });

  test("rejects when the encoder throws", async () => {
    fakeCodecs.onFrameEncoded = () => {
      throw new Error("Encoder error");
    };
    await expect(startExport().result).rejects.toThrow(
      "video-export failed: Encoder error",
    );
  });

  test("rejects when a track chunk cannot be read", async () => {
    const readTrackChunk = () => Promise.reject(new Error("Read error"));
    await expect(startExport({}, { readTrackChunk }).result).rejects.toThrow(
      "Read error",
    );
  });
});

describe("cancelExport", () => {
  test("ends a running export after the current frame", async () => {
    const { result, cancelExport } = startExport();
    fakeCodecs.onFrameEncoded = (frameCount) =>
      frameCount === 2 && cancelExport();
    await expect(result).resolves.toBe(false);
    expect(getFrames()).toHaveLength(2);
  });

  test("resolves a queued export at once and never starts it", async () => {
    fakeThreads.blockThread("video-export");
    const running = startExport();
    const queued = startExport({ outputPath: "second.mp4" });
    queued.cancelExport();
    await expect(queued.result).resolves.toBe(false);
    fakeThreads.unblockThread("video-export");
    await running.result;
    await jest.advanceTimersByTimeAsync(0);
    expect(fakeCodecs.outputs).toHaveLength(1);
  });

  test("replaces a blocked thread, so that the next export runs", async () => {
    fakeThreads.blockThread("video-export");
    const blocked = startExport();
    await jest.advanceTimersByTimeAsync(0);
    blocked.cancelExport();
    const next = startExport();
    await jest.advanceTimersByTimeAsync(5000);
    expect(await Promise.all([blocked.result, next.result])).toEqual([
      false,
      true,
    ]);
  });
});

describe("encoder", () => {
  async function getEncoderOptions(width, height) {
    await startExport({ width, height, durationMs: 100 }).result;
    return fakeCodecs.outputs[0].options;
  }

  test.each([1080, 1440, 886])(
    "keeps a supported size of %i×1920",
    async (width) => {
      expect(await getEncoderOptions(width, 1920)).toMatchObject({
        width,
        height: 1920,
      });
    },
  );

  test("receives the nearest integer frame rate", async () => {
    await startExport({ frameRate: 29.97, durationMs: 100 }).result;
    expect(fakeCodecs.outputs[0].options.frameRate).toBe(30);
  });

  if (Platform.OS === "android") {
    const limitHardwareEncoder = (limits) =>
      Object.assign(fakeCodecs.androidEncoders[1], limits);

    test("aligns the size for hardware that needs multiples of 16", async () => {
      limitHardwareEncoder({ alignment: 16 });
      expect(await getEncoderOptions(886, 1920)).toMatchObject({
        encoderName: "hardware",
        width: 880,
        height: 1920,
      });
    });

    test("scales the size for hardware that stops at 1080p", async () => {
      limitHardwareEncoder({ maxPixelCount: 1920 * 1088 });
      expect(await getEncoderOptions(1440, 1920)).toMatchObject({
        encoderName: "hardware",
        width: 1080,
        height: 1440,
      });
    });

    test("uses software at full size when no hardware size fits", async () => {
      limitHardwareEncoder({ maxPixelCount: 0 });
      expect(await getEncoderOptions(180, 320)).toMatchObject({
        encoderName: "software",
        width: 180,
        height: 320,
      });
    });
  }
});
