import { getCapturePaths } from "@/repositories/paths";
import { createTemporaryDirectory } from "@/repositories/temporaryFiles";

/** Returns the path of a JPEG in the capture's temporary directory, calling `writeFrame` if it is missing. */
async function loadCachedFrame(adapters, captureId, name, writeFrame) {
  const path = `${getCapturePaths(captureId).temporaryDirectory}/${name}.jpg`;
  if ((await adapters.files.getFileSize(path)) === null) {
    const outputPath = `${await createTemporaryDirectory(adapters, captureId)}/frame.jpg`;
    await writeFrame(outputPath);
    await adapters.files.moveEntry(outputPath, path);
  }
  return path;
}

/** Returns the path of a thumbnail of the composited video near `timeMs`. */
export function loadVideoThumbnail(adapters, capture, timeMs) {
  return loadCachedFrame(
    adapters,
    capture.id,
    `thumbnail-${timeMs}`,
    (outputPath) =>
      adapters.compositor.createVideoThumbnail({
        videoPath: capture.filePath,
        timeMs,
        outputPath,
      }),
  );
}

/** Returns the path of the original's frame at the video time `timeMs`, or null when the original was removed. */
export async function loadCleanFrame(adapters, capture, timeMs) {
  if (capture.kind === "photo" || capture.sourcePath === null)
    return capture.sourcePath;
  return loadCachedFrame(
    adapters,
    capture.id,
    `clean-${timeMs}`,
    (outputPath) =>
      adapters.compositor.extractVideoFrame({
        videoPath: capture.sourcePath,
        timeMs: capture.sourceStartMs + timeMs,
        outputPath,
      }),
  );
}
