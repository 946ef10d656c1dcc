// The fakes run each job from its serialised worklet code, so a missing directive fails these tests.
import "./fakes/installFakes";
import sharp from "sharp";
import adapters from "@/adapters/nativeAdapters";
import { CACHE_PATH, DOCUMENTS_PATH, fakeDisk } from "./fakes/disk";
import { getColor } from "./fakes/pixels";
import { fakeSkia } from "./fakes/skia";
import { fakeCodecs } from "./fakes/skiaVideo";
import { fakeThreads } from "./fakes/threads";
import { FULL_OVERLAY_STATE, LABELS } from "./overlayFixtures";

const { compositor, files } = adapters;

jest.useFakeTimers({ doNotFake: ["nextTick"] });

async function decodeJpeg(path) {
  const bytes = Buffer.from(fakeDisk.readFile(`${DOCUMENTS_PATH}/${path}`));
  expect((await sharp(bytes).metadata()).format).toBe("jpeg");
  const { data, info } = await sharp(bytes)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

async function getJpegSize(path) {
  const { width, height } = await decodeJpeg(path);
  return [width, height];
}

describe("exportPhoto", () => {
  const JOB = {
    sourcePath: "source.jpg",
    outputPath: "photo.jpg",
    thumbnailPath: "thumbnail.jpg",
    aspectRatio: 9 / 16,
    overlayState: FULL_OVERLAY_STATE,
    timeMs: 0,
    labels: LABELS,
  };

  // Like a camera file, the source is landscape with an EXIF rotation.
  beforeEach(async () => {
    const source = sharp({
      create: { width: 800, height: 600, channels: 3, background: "black" },
    })
      .withMetadata({ orientation: 6 })
      .withExifMerge({
        IFD3: { GPSLatitudeRef: "N", GPSLatitude: "51/1 30/1 0/1" },
      });
    fakeDisk.writeFile(
      `${DOCUMENTS_PATH}/source.jpg`,
      await source.jpeg().toBuffer(),
    );
  });

  test("writes the upright crop at full resolution, and its thumbnail", async () => {
    await compositor.exportPhoto(JOB);
    expect(await getJpegSize("photo.jpg")).toEqual([450, 800]);
    expect(await getJpegSize("thumbnail.jpg")).toEqual([360, 640]);
  });

  test("draws the skeleton over the look", async () => {
    await compositor.exportPhoto({
      ...JOB,
      overlayState: { ...FULL_OVERLAY_STATE, look: "thermal" },
    });
    const [, green] = getColor(await decodeJpeg("photo.jpg"), 0.8, 0.3);
    expect(green).toBeGreaterThan(150);
  });

  test("copies no metadata from the source", async () => {
    await compositor.exportPhoto(JOB);
    const bytes = Buffer.from(fakeDisk.readFile(`${DOCUMENTS_PATH}/photo.jpg`));
    expect((await sharp(bytes).metadata()).exif).toBeUndefined();
  });

  test("draws on its own thread", async () => {
    await compositor.exportPhoto(JOB);
    expect([...fakeSkia.threadsWithGpuContext]).toEqual(["photo-export"]);
  });

  test("rejects when the source is not an image", async () => {
    await files.writeText("source.jpg", "text");
    await expect(compositor.exportPhoto(JOB)).rejects.toThrow(
      "not a decodable image",
    );
  });

  test("rejects when the disk fills during the write", async () => {
    fakeDisk.freeBytes = 1000;
    await expect(compositor.exportPhoto(JOB)).rejects.toThrow("No space");
  });
});

describe("video frames", () => {
  const REQUEST = {
    videoPath: "video.mp4",
    timeMs: 1250.5,
    outputPath: "frame.jpg",
  };

  beforeEach(() => files.writeText("video.mp4", "video"));

  async function extractFrameIndex(timeMs) {
    await compositor.extractVideoFrame({ ...REQUEST, timeMs });
    const [red] = getColor(await decodeJpeg("frame.jpg"), 0.1, 0.9);
    return Math.round(red / 8);
  }

  test("createVideoThumbnail downscales the frame", async () => {
    await compositor.createVideoThumbnail(REQUEST);
    expect(await getJpegSize("frame.jpg")).toEqual([360, 640]);
  });

  test("createVideoThumbnail leaves nothing in the cache, also after a failure", async () => {
    const result = compositor.createVideoThumbnail({
      ...REQUEST,
      outputPath: "missing/frame.jpg",
    });
    await expect(result).rejects.toThrow("No parent directory");
    expect(fakeDisk.listFiles(CACHE_PATH)).toEqual([]);
  });

  test.each([
    [0, 0],
    [1200, 12],
    [1290, 12],
  ])(
    "extractVideoFrame at %i ms writes frame %i, upright",
    async (timeMs, expectedIndex) => {
      expect(await extractFrameIndex(timeMs)).toBe(expectedIndex);
    },
  );

  test("extractVideoFrame at the duration writes the last frame", async () => {
    fakeCodecs.source.durationMs = 2000;
    expect(await extractFrameIndex(2000)).toBe(19);
  });

  test("extractVideoFrame does not wait for the export thread", async () => {
    fakeThreads.blockThread("video-export");
    expect(await extractFrameIndex(500)).toBe(5);
  });

  test("extractVideoFrame releases the decoder, image and surface", async () => {
    await compositor.extractVideoFrame(REQUEST);
    expect(fakeCodecs.openCodecs.size + fakeSkia.liveObjects.size).toBe(0);
  });

  test("extractVideoFrame times out on a blocked decoder, then works again", async () => {
    fakeThreads.blockThread("frame-extraction");
    const outcome = compositor
      .extractVideoFrame(REQUEST)
      .catch((error) => error.message);
    await jest.advanceTimersByTimeAsync(10000);
    expect(await outcome).toBe("frame-extraction timed out");
    expect(await extractFrameIndex(500)).toBe(5);
  });
});
