import { readTrackChunk } from "@/repositories/trackRepository";

const STALL_TIMEOUT_MS = 20000;

/** Runs a VideoJob. Rejects when it fails, is aborted by `signal`, or reports no progress for STALL_TIMEOUT_MS. */
export async function exportFrames(
  adapters,
  { captureId, job, signal, onProgress },
) {
  if (signal.aborted)
    throw new Error(`export was aborted for captureId=${captureId}`);
  let stallTimeoutId;
  let rejectAsStalled;
  const stall = new Promise((_, reject) => {
    rejectAsStalled = () =>
      reject(
        new Error(`export reported no progress for ${STALL_TIMEOUT_MS} ms`),
      );
  });

  function restartStallTimeout() {
    clearTimeout(stallTimeoutId);
    stallTimeoutId = setTimeout(rejectAsStalled, STALL_TIMEOUT_MS);
  }

  const { result, cancelExport } = adapters.compositor.exportVideo(job, {
    readTrackChunk: (chunkIndex) =>
      readTrackChunk(adapters, captureId, chunkIndex),
    onProgress(fraction) {
      restartStallTimeout();
      onProgress(fraction);
    },
  });
  restartStallTimeout();
  signal.addEventListener("abort", cancelExport);
  try {
    const isComplete = await Promise.race([result, stall]);
    if (!isComplete)
      throw new Error(`export was cancelled for captureId=${captureId}`);
  } catch (error) {
    cancelExport();
    throw error;
  } finally {
    clearTimeout(stallTimeoutId);
    signal.removeEventListener("abort", cancelExport);
  }
}
