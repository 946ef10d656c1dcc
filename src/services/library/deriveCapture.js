import { translateMessage } from "@/i18n/translate";
import { getCapturePaths } from "@/repositories/paths";
import { createTemporaryDirectory } from "@/repositories/temporaryFiles";
import { reportWriteFailure } from "@/services/diskSpace";
import { trimVideo } from "@/services/media/trimVideo";
import { appendTitleSuffix } from "@/utils/titles";
import { copyClipLog, copyTrack, copyWholeLog } from "./copySessionData";

const CLIP_MARGIN_MS = 3000;
const INHERITED_FIELD_NAMES = [
  "kind",
  "look",
  "aspect",
  "aspectRatio",
  "durationMs",
  "peakForm",
  "sourceStartMs",
  "logOffsetMs",
  "overlayOverrides",
];

/**
 * Creates a capture from `parent` that owns its source, track and log, so either can be deleted alone.
 * `writeContent(capture, outputPath)` writes the log, and the raw source to `outputPath`.
 */
async function deriveCapture(
  services,
  parent,
  { fields, sourceName, writeContent },
) {
  const { adapters, library, processing, toasts } = services;
  const inheritedFields = Object.fromEntries(
    INHERITED_FIELD_NAMES.map((name) => [name, parent[name]]),
  );
  toasts.showToast("common.processing");

  let capture = null;
  try {
    capture = await library.createCapture({ ...inheritedFields, ...fields });
    const workDirectory = await createTemporaryDirectory(adapters, capture.id);
    await copyTrack(adapters, parent, capture);
    await writeContent(capture, `${workDirectory}/${sourceName}`);
    await adapters.files.moveEntry(
      `${workDirectory}/${sourceName}`,
      `${getCapturePaths(capture.id).sourceDirectory}/${sourceName}`,
    );
  } catch {
    await reportWriteFailure(services, "toasts.notSaved");
    if (capture) await library.discardCapture(capture.id);
    return;
  }
  processing.enqueueCapture(capture.id);
}

export function createLockClip(services, parent, lock) {
  const { adapters, library } = services;
  const startMs = Math.max(0, lock.startT - CLIP_MARGIN_MS);
  const endMs = Math.min(parent.durationMs, lock.endT + CLIP_MARGIN_MS);
  return deriveCapture(services, parent, {
    fields: {
      title: appendTitleSuffix(
        parent.title,
        translateMessage("capture.clipSuffix"),
      ),
      durationMs: endMs - startMs,
      logOffsetMs: parent.logOffsetMs + startMs,
    },
    sourceName: "clip.mp4",
    async writeContent(clip, outputPath) {
      const peakForm = await copyClipLog(adapters, parent, clip);
      const sourceStartMs = await trimVideo(adapters, {
        sourcePath: parent.sourcePath,
        startMs: parent.sourceStartMs + startMs,
        endMs: parent.sourceStartMs + endMs,
        outputPath,
      });
      await library.updateCapture(clip.id, { peakForm, sourceStartMs });
    },
  });
}

/** A null `look` keeps the look of each frame as it was recorded. */
export function createReexport(
  services,
  parent,
  { look, hasOverlay, hasReadings, hasWords },
) {
  const { adapters } = services;
  const overlayOverrides = {
    isOverlayVisible: hasOverlay,
    isReadingsVisible: hasReadings,
  };
  if (look) overlayOverrides.look = look;
  if (!hasWords) overlayOverrides.word = null;
  return deriveCapture(services, parent, {
    fields: {
      title: appendTitleSuffix(
        parent.title,
        translateMessage("capture.exportSuffix"),
      ),
      look: look ?? parent.look,
      overlayOverrides,
    },
    sourceName: parent.sourcePath.split("/").at(-1),
    async writeContent(capture, outputPath) {
      if (parent.kind === "video")
        await copyWholeLog(adapters, parent, capture);
      await adapters.files.copyFile(parent.sourcePath, outputPath);
    },
  });
}
