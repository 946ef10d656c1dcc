import { MEDIA_FORMATS } from "@/repositories/paths";
import { createTemporaryDirectory } from "@/repositories/temporaryFiles";
import { classifyFailure, hasSpaceToComposite } from "@/services/diskSpace";
import { renderPhoto } from "./renderPhoto";
import { renderVideo } from "./renderVideo";

const RENDERERS = { photo: renderPhoto, video: renderVideo };

/**
 * Makes one attempt to composite `capture`. Resolves with the Capture fields that describe the outcome
 * and never rejects. `flushWrites`, if given, stores track and log chunks that are still in memory.
 */
export async function processCapture(
  adapters,
  capture,
  { signal, onProgress, flushWrites },
) {
  const { files } = adapters;
  let workDirectory = null;
  try {
    if (
      capture.kind === "video" &&
      !(await hasSpaceToComposite(adapters, capture.durationMs ?? 0))
    ) {
      return { status: "failed", failure: "noSpace" };
    }
    await flushWrites?.();
    workDirectory = await createTemporaryDirectory(adapters, capture.id);
    const outputPath = `${workDirectory}/media.${MEDIA_FORMATS[capture.kind].extension}`;
    const thumbnailPath = `${workDirectory}/thumbnail.jpg`;
    const renderMedia = RENDERERS[capture.kind];
    const fields = await renderMedia(adapters, capture, {
      workDirectory,
      outputPath,
      thumbnailPath,
      signal,
      onProgress,
    });
    // iOS denies GPU work in the background without an error, so this output may be blank.
    if (signal.aborted) return { status: "failed", failure: "interrupted" };

    const mediaBytes = await files.getFileSize(outputPath);
    // The media file moves last: launch recovery takes its presence to mean "ready".
    await files.moveEntry(thumbnailPath, capture.thumbPath);
    await files.moveEntry(outputPath, capture.filePath);
    return { ...fields, mediaBytes, status: "ready", failure: null };
  } catch {
    return { status: "failed", failure: await classifyFailure(adapters) };
  } finally {
    if (workDirectory)
      await Promise.allSettled([files.deleteEntry(workDirectory)]);
  }
}
