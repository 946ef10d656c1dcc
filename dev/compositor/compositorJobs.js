// The app's own compositing, with WebCodecs as the codec. It runs in compositorWorker.
import { ImageFormat, Skia } from "@shopify/react-native-skia";
import { compositePhoto } from "@/overlay/compositePhoto";
import { compositeVideoFrames } from "@/overlay/compositeVideoFrames";
import {
  createOverlayResources,
  disposeOverlayResources,
} from "@/overlay/createOverlayResources";
import { encodeThumbnail } from "@/overlay/encodeThumbnail";
import { loadFontData } from "@/overlay/loadFontData";
import { getRgbaInfo } from "../preview/pixels";
import { callRemote } from "../preview/remoteCalls";
import { openVideoEncoder } from "../preview/videoEncoder";
import { acquireSurface } from "./acquireSurface";
import { openVideoDecoder } from "./videoDecoder";

const FRAME_JPEG_QUALITY = 90;

const fontDataPromise = loadFontData();

const encodeImage = (image, format, quality) =>
  image.encodeToBytes(format, quality);

async function runWithResources(labels, runJob) {
  const resources = createOverlayResources(await fontDataPromise, labels);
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

/** Resolves with the JPEG bytes `{ photo, thumbnail }`. */
export function renderPhoto({ job, sourceBytes }) {
  return runWithResources(job.labels, (resources) =>
    compositePhoto(
      Skia.Data.fromBytes(sourceBytes),
      resources,
      job,
      encodeImage,
      (width, height) => acquireSurface(width, height, job.overlayState.look),
    ),
  );
}

/** Resolves with the MP4 bytes, or with null when cancelled. `pagePort` serves the export's callbacks. */
export async function renderVideo({ job, sourceBytes, pagePort }) {
  const { width, height, frameRate } = job;
  const decoder = await openVideoDecoder(sourceBytes, job.sourceStartMs);
  const encoder = await openVideoEncoder({ width, height, frameRate });
  const surface = acquireSurface(
    width,
    height,
    job.overlayOverrides?.look ?? job.look,
  );
  const canvas = surface.getCanvas();
  let isCancelled = false;

  const codec = {
    canvas,
    decodeFrame: decoder.decodeFrame,
    isCancelled: () => isCancelled,
    readTrackChunk: (index) => callRemote(pagePort, "readTrackChunk", index),
    reportProgress: (fraction) =>
      callRemote(pagePort, "reportProgress", fraction),
    async encodeFrame(timeMs) {
      surface.flush();
      const pixels = canvas.readPixels(0, 0, getRgbaInfo(width, height));
      await encoder.encodeFrame(pixels, timeMs);
      isCancelled = await callRemote(pagePort, "checkCancellation");
    },
  };

  try {
    const isComplete = await runWithResources(job.labels, (resources) =>
      runGenerator(compositeVideoFrames(job, resources, codec)),
    );
    return isComplete ? await encoder.finalize() : null;
  } finally {
    surface.dispose();
    await Promise.all([decoder.close(), encoder.close()]);
  }
}

/** Resolves with the JPEG bytes of the frame at `timeMs`. */
export async function extractFrame({ sourceBytes, timeMs, isThumbnail }) {
  const decoder = await openVideoDecoder(sourceBytes, timeMs);
  const frame = await decoder.decodeFrame(timeMs).finally(decoder.close);
  try {
    return isThumbnail
      ? encodeThumbnail(frame, encodeImage)
      : encodeImage(frame.image, ImageFormat.JPEG, FRAME_JPEG_QUALITY);
  } finally {
    frame.image.dispose();
  }
}
