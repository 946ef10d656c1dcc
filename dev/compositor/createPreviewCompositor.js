import { optionsStore } from "../preview/options";
import { callRemote, serveCalls } from "../preview/remoteCalls";
import { waitForTimeout } from "../preview/waitForTimeout";

const PAUSED_PROGRESS = 0.4;
const POLL_INTERVAL_MS = 100;

// Each offscreen Skia surface has its own WebGL context. Photos and videos use separate workers so
// that a photo cannot disturb the context of a running video export.
const workers = {};

function getWorker(kind) {
  workers[kind] ??= new Worker(
    new URL("./compositorWorker", window.location.href),
  );
  return workers[kind];
}

function throwIfExportFailing() {
  if (optionsStore.getState().export === "failing") {
    throw new Error('option export is "failing"');
  }
}

/** A `compositor` that reads and writes `files` on the page and renders in a web worker. */
export function createPreviewCompositor(files) {
  async function writeVideo(job, { readTrackChunk, onProgress }, signal) {
    let progress = 0;
    const isPaused = () =>
      optionsStore.getState().export === "paused" &&
      progress >= PAUSED_PROGRESS;

    const { port1, port2: pagePort } = new MessageChannel();
    serveCalls(port1, {
      readTrackChunk,
      reportProgress(fraction) {
        progress = fraction;
        onProgress(progress);
      },
      async checkCancellation() {
        while (isPaused() && !signal.aborted) {
          // Progress is repeated so that the queue does not report a stall.
          onProgress(progress);
          await waitForTimeout(POLL_INTERVAL_MS);
        }
        throwIfExportFailing();
        return signal.aborted;
      },
    });

    try {
      const request = {
        job,
        sourceBytes: files.readBytes(job.sourcePath),
        pagePort,
      };
      const mp4 = await callRemote(getWorker("video"), "renderVideo", request, [
        pagePort,
      ]);
      if (mp4) files.writeBytes(job.outputPath, mp4);
      return mp4 !== null;
    } finally {
      port1.close();
    }
  }

  async function writeFrame({ videoPath, timeMs, outputPath, isThumbnail }) {
    const request = {
      sourceBytes: files.readBytes(videoPath),
      timeMs,
      isThumbnail,
    };
    files.writeBytes(
      outputPath,
      await callRemote(getWorker("video"), "extractFrame", request),
    );
  }

  return {
    async exportPhoto(job) {
      throwIfExportFailing();
      const sourceBytes = files.readBytes(job.sourcePath);
      const jpegs = await callRemote(getWorker("photo"), "renderPhoto", {
        job,
        sourceBytes,
      });
      files.writeBytes(job.outputPath, jpegs.photo);
      files.writeBytes(job.thumbnailPath, jpegs.thumbnail);
    },
    exportVideo(job, callbacks) {
      const controller = new AbortController();
      return {
        result: writeVideo(job, callbacks, controller.signal),
        cancelExport: () => controller.abort(),
      };
    },
    createVideoThumbnail: (request) =>
      writeFrame({ ...request, isThumbnail: true }),
    extractVideoFrame: (request) =>
      writeFrame({ ...request, isThumbnail: false }),
  };
}
