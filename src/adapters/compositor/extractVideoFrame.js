import { encodeThumbnail } from "@/overlay/encodeThumbnail";
import { getAbsolutePath } from "../paths";
import { createGpuSurface } from "./createGpuSurface";
import { createWorker } from "./createWorker";
import { encodeImage, writeEncodedImage } from "./imageFiles";
import { openVideoDecoder } from "./openVideoDecoder";

const TIMEOUT_MS = 10000;

const worker = createWorker("frame-extraction");

function renderFrame(path, timeMs) {
  "worklet";
  const contextSurface = createGpuSurface(1, 1);
  let decoder = null;
  let frame = null;
  try {
    decoder = openVideoDecoder(path, timeMs, timeMs);
    frame = decoder.decodeFrame(timeMs);
    return encodeThumbnail(frame, encodeImage);
  } finally {
    frame?.image.dispose();
    decoder?.dispose();
    contextSurface.dispose();
  }
}

/** Uses the export's decoder, because expo-video-thumbnails returns the nearest key frame on Android. */
export async function extractVideoFrame({ videoPath, timeMs, outputPath }) {
  const timer = setTimeout(worker.replaceThread, TIMEOUT_MS);
  try {
    const path = getAbsolutePath(videoPath);
    await writeEncodedImage(
      outputPath,
      await worker.runWorklet(renderFrame, path, timeMs),
    );
  } finally {
    clearTimeout(timer);
  }
}
