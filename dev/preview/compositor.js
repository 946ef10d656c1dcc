import { ImageFormat, Skia } from "@shopify/react-native-skia";
import { compositePhoto } from "@/overlay/compositePhoto";
import { compositeVideoFrames } from "@/overlay/compositeVideoFrames";
import {
  createOverlayResources,
  disposeOverlayResources,
} from "@/overlay/createOverlayResources";
import { encodeThumbnail } from "@/overlay/encodeThumbnail";
import { loadFontData } from "@/overlay/loadFontData";
import { optionsStore } from "./options";
import { getRgbaInfo } from "./pixels";
import { sleep } from "./sleep";
import { openVideoDecoder } from "./videoDecoder";
import { openVideoEncoder } from "./videoEncoder";

const FRAME_JPEG_QUALITY = 90;
const PAUSED_PROGRESS = 0.4;
const POLL_INTERVAL_MS = 100;

const encodeImage = (image, format, quality) =>
  image.encodeToBytes(format, quality);

function throwIfExportFailing() {
  if (optionsStore.getState().export === "failing") {
    throw new Error('the preview option export is "failing"');
  }
}

async function runWithResources(labels, runJob) {
  const resources = createOverlayResources(await loadFontData(), labels);
  try {
    return await runJob(resources);
  } finally {
    disposeOverlayResources(resources);
  }
}

/** Resumes `generator` with the awaited result of each value that it yields. */
async function runGenerator(generator) {
  let step = generator.next();
  while (!step.done) {
    step = await Promise.resolve(step.value).then(
      (value) => generator.next(value),
      (error) => generator.throw(error),
    );
  }
  return step.value;
}

/** Runs the app's own compositing on the main thread, with WebCodecs as the codec. */
export function createPreviewCompositor(files) {
  async function writeVideo(
    job,
    resources,
    { readTrackChunk, onProgress, isCancelled },
  ) {
    const { width, height, frameRate } = job;
    const sourceBytes = files.readBytes(job.sourcePath);
    const decoder = await openVideoDecoder(sourceBytes, job.sourceStartMs);
    const encoder = await openVideoEncoder({ width, height, frameRate });
    const surface = Skia.Surface.MakeOffscreen(width, height);
    const canvas = surface.getCanvas();

    async function encodeFrame(timeMs) {
      throwIfExportFailing();
      surface.flush();
      const pixels = canvas.readPixels(0, 0, getRgbaInfo(width, height));
      await encoder.encodeFrame(pixels, timeMs);
      // A task boundary lets the page render and handle input between frames.
      await sleep(0);
      if (timeMs / job.durationMs >= PAUSED_PROGRESS) {
        await waitWhilePaused(timeMs / job.durationMs);
      }
    }

    // Progress is repeated so that the queue does not report a stall.
    async function waitWhilePaused(progress) {
      while (optionsStore.getState().export === "paused" && !isCancelled()) {
        onProgress(progress);
        await sleep(POLL_INTERVAL_MS);
      }
    }

    try {
      const isComplete = await runGenerator(
        compositeVideoFrames(job, resources, {
          canvas,
          readTrackChunk,
          decodeFrame: decoder.decodeFrame,
          encodeFrame,
          isCancelled,
          reportProgress: onProgress,
        }),
      );
      if (isComplete)
        files.writeBytes(job.outputPath, await encoder.finalize());
      return isComplete;
    } finally {
      surface.dispose();
      await Promise.all([decoder.close(), encoder.close()]);
    }
  }

  async function writeVideoFrame(
    { videoPath, timeMs, outputPath },
    encodeFrame,
  ) {
    const decoder = await openVideoDecoder(files.readBytes(videoPath), timeMs);
    const frame = await decoder.decodeFrame(timeMs).finally(decoder.close);
    try {
      files.writeBytes(outputPath, encodeFrame(frame));
    } finally {
      frame.image.dispose();
    }
  }

  return {
    exportPhoto: (job) =>
      runWithResources(job.labels, (resources) => {
        throwIfExportFailing();
        const photoData = Skia.Data.fromBytes(files.readBytes(job.sourcePath));
        const jpegs = compositePhoto(photoData, resources, job, encodeImage);
        files.writeBytes(job.outputPath, jpegs.photo);
        files.writeBytes(job.thumbnailPath, jpegs.thumbnail);
      }),
    exportVideo(job, callbacks) {
      const controller = new AbortController();
      const isCancelled = () => controller.signal.aborted;
      return {
        result: runWithResources(job.labels, (resources) =>
          writeVideo(job, resources, { ...callbacks, isCancelled }),
        ),
        cancelExport: () => controller.abort(),
      };
    },
    createVideoThumbnail: (request) =>
      writeVideoFrame(request, (frame) => encodeThumbnail(frame, encodeImage)),
    extractVideoFrame: (request) =>
      writeVideoFrame(request, ({ image }) =>
        encodeImage(image, ImageFormat.JPEG, FRAME_JPEG_QUALITY),
      ),
  };
}
