import {
  findSource,
  moveToTombstone,
  purgeCaptures,
  readCaptureCopy,
  writeCapture,
} from "@/repositories/captureRepository";
import { buildCapture } from "@/repositories/captureSchema";
import { getMediaPath } from "@/repositories/paths";
import { probeVideo } from "@/services/media/probeVideo";

/** Builds a Capture from the files alone, when both the row and its copy are unreadable. */
async function inferCapture(adapters, id, sourcePath) {
  const hasPhoto =
    (await adapters.files.getFileSize(getMediaPath(id, "photo"))) !== null;
  if (hasPhoto || /\.jpe?g$/i.test(sourcePath ?? ""))
    return buildCapture({ id, kind: "photo" });

  const video = await probeVideo(adapters, getMediaPath(id, "video")).catch(
    () => null,
  );
  return buildCapture({
    id,
    kind: "video",
    durationMs: video?.durationMs ?? null,
  });
}

async function discardCapture(adapters, captureId) {
  await moveToTombstone(adapters, captureId);
  await purgeCaptures(adapters, [captureId]);
}

/**
 * Derives the status of a capture from its files: media → ready, raw source only → failed, neither →
 * removed (null). `row` is the stored Capture, or null when it is missing or corrupt.
 */
export async function recoverCapture(adapters, captureId, row) {
  const source = await findSource(adapters, captureId);
  const stored =
    row ??
    (await readCaptureCopy(adapters, captureId)) ??
    (await inferCapture(adapters, captureId, source.sourcePath));
  const mediaBytes = await adapters.files.getFileSize(stored.filePath);

  let capture = null;
  if (mediaBytes !== null) {
    capture = {
      ...stored,
      ...source,
      mediaBytes,
      status: "ready",
      failure: null,
    };
  } else if (source.sourcePath !== null) {
    capture = {
      ...stored,
      ...source,
      status: "failed",
      failure: stored.failure ?? "interrupted",
    };
  }
  // On a full disk the result is still shown, and the next launch derives it again.
  await Promise.allSettled([
    capture
      ? writeCapture(adapters, capture)
      : discardCapture(adapters, captureId),
  ]);
  return capture;
}
