import { createSynchronizable } from "react-native-worklets";
import { createSerialQueue } from "@/utils/createSerialQueue";
import { deleteEntry } from "../files";
import { getAbsolutePath } from "../paths";
import { createWorker } from "./createWorker";
import { resumeExport, startExport } from "./exportSteps";
import { withFontData } from "./withFontData";

/** A running export sees the cancel flag within a frame; one that takes this long is blocked. */
const CANCEL_TIMEOUT_MS = 5000;

const worker = createWorker("video-export");

// The worker holds one suspended export at a time.
const enqueueTask = createSerialQueue();

async function runExport(job, readTrackChunk, inputs) {
  // AVAssetWriter does not overwrite a file.
  await deleteEntry(job.outputPath);
  const nativeJob = {
    ...job,
    sourcePath: getAbsolutePath(job.sourcePath),
    outputPath: getAbsolutePath(job.outputPath),
  };

  let step = await worker.runWorklet(startExport, nativeJob, inputs);
  let readError = null;
  while (step.chunkIndex !== undefined) {
    let chunkText = null;
    try {
      chunkText = await readTrackChunk(step.chunkIndex);
    } catch (error) {
      // The export is resumed as cancelled, so that it releases the codecs.
      readError = error;
      inputs.cancelFlag.setBlocking(true);
    }
    step = await worker.runWorklet(resumeExport, chunkText);
  }
  if (readError) throw readError;
  return step.isComplete;
}

/** Once `result` has settled, nothing more is written to `job.outputPath`. */
export function exportVideo(job, { readTrackChunk, onProgress }) {
  const cancelFlag = createSynchronizable(false);
  let isRunning = false;
  let isCancelled = false;
  let cancelTimer;
  let resolveResult;

  async function runUnlessCancelled() {
    if (isCancelled) return false;
    isRunning = true;
    try {
      const isComplete = await withFontData((fontData) =>
        runExport(job, readTrackChunk, { fontData, cancelFlag, onProgress }),
      );
      // An iOS reader that fails in the background repeats its last frame without an error.
      return isComplete && !isCancelled;
    } catch (error) {
      if (isCancelled) return false;
      throw error;
    } finally {
      isRunning = false;
      clearTimeout(cancelTimer);
    }
  }

  const result = new Promise((resolve, reject) => {
    resolveResult = resolve;
    enqueueTask(runUnlessCancelled).then(resolve, reject);
  });

  function cancelExport() {
    isCancelled = true;
    cancelFlag.setBlocking(true);
    if (isRunning)
      cancelTimer ??= setTimeout(worker.replaceThread, CANCEL_TIMEOUT_MS);
    else resolveResult(false);
  }

  return { result, cancelExport };
}
