import * as v from "valibot";
import { ASPECTS, LOOKS, VERTICAL_RATIO } from "@/constants/captures";
import { formatDateTime } from "@/i18n/formatDates";
import { translateMessage } from "@/i18n/translate";
import { getCaptureIdTimeMs } from "@/utils/createCaptureId";
import { parseJson } from "@/utils/parseJson";
import { getCapturePaths, getMediaPath } from "./paths";

const CaptureSchema = v.looseObject({
  id: v.string(),
  kind: v.picklist(["photo", "video"]),
  title: v.string(),
  createdAt: v.pipe(v.string(), v.isoTimestamp()),
  durationMs: v.nullable(v.number()),
  filePath: v.string(),
  thumbPath: v.string(),
  look: v.picklist(LOOKS),
  aspect: v.picklist(ASPECTS),
  peakForm: v.number(),
  status: v.picklist(["recording", "processing", "ready", "failed"]),
  savedToLibrary: v.boolean(),
  failure: v.nullable(v.picklist(["noSpace", "interrupted", "error"])),
  aspectRatio: v.number(),
  sourcePath: v.nullable(v.string()),
  sourceStartMs: v.number(),
  logOffsetMs: v.number(),
  overlayOverrides: v.looseObject({}),
  mediaBytes: v.number(),
  sourceBytes: v.number(),
});

/** Returns the Capture in the JSON `text`, or null when it is missing, corrupt or not that of `captureId`. */
export function parseCapture(text, captureId) {
  const result = v.safeParse(CaptureSchema, parseJson(text));
  return result.success && result.output.id === captureId
    ? result.output
    : null;
}

/** Returns a Capture without files. `fields` must hold `id` and `kind`, and overrides the defaults. */
export function buildCapture(fields) {
  const createdAt = new Date(getCaptureIdTimeMs(fields.id));
  return {
    title: `${translateMessage(`kinds.${fields.kind}`)} ${formatDateTime(createdAt)}`,
    createdAt: createdAt.toISOString(),
    durationMs: null,
    filePath: getMediaPath(fields.id, fields.kind),
    thumbPath: getCapturePaths(fields.id).thumbnail,
    look: "normal",
    aspect: "9:16",
    peakForm: 0,
    status: "recording",
    savedToLibrary: false,
    failure: null,
    aspectRatio: VERTICAL_RATIO,
    sourcePath: null,
    sourceStartMs: 0,
    logOffsetMs: 0,
    overlayOverrides: {},
    mediaBytes: 0,
    sourceBytes: 0,
    ...fields,
  };
}
