import { createFakeMp4, FAKE_JPEG } from "./fakeMedia";

/** A `compositor` that records its jobs and writes placeholder media. A missing source rejects. */
export function createFakeCompositor(files) {
  const photoJobs = [];
  const videoJobs = [];
  const resumeCallbacks = [];
  let isPaused = false;

  function writeJpeg(sourcePath, outputPath) {
    files.readBytes(sourcePath);
    files.writeBytes(outputPath, FAKE_JPEG);
  }

  function exportVideo(job, { onProgress }) {
    videoJobs.push(job);
    let isCancelled = false;
    let resumeExport;

    async function runExport() {
      files.readBytes(job.sourcePath);
      files.writeBytes(job.outputPath, new Uint8Array(0));
      const { durationMs, width, height, frameRate } = job;
      const mp4 = await createFakeMp4({ durationMs, width, height, frameRate });
      onProgress(0.5);
      if (isPaused && !isCancelled) {
        await new Promise((resolve) => {
          resumeExport = resolve;
          resumeCallbacks.push(resolve);
        });
      }
      if (isCancelled) return false;
      files.writeBytes(job.outputPath, mp4);
      onProgress(1);
      return true;
    }

    return {
      result: runExport(),
      cancelExport() {
        isCancelled = true;
        resumeExport?.();
      },
    };
  }

  return {
    exportVideo,
    async exportPhoto(job) {
      photoJobs.push(job);
      writeJpeg(job.sourcePath, job.outputPath);
      writeJpeg(job.sourcePath, job.thumbnailPath);
    },
    createVideoThumbnail: async ({ videoPath, outputPath }) =>
      writeJpeg(videoPath, outputPath),
    extractVideoFrame: async ({ videoPath, outputPath }) =>
      writeJpeg(videoPath, outputPath),

    // Controls for tests. They are not part of the adapter interface.
    photoJobs,
    videoJobs,
    /** Holds video exports at progress 0.5 until resumeExports or cancelExport. */
    pauseExports() {
      isPaused = true;
    },
    resumeExports() {
      isPaused = false;
      resumeCallbacks.splice(0).forEach((resume) => resume());
    },
  };
}
