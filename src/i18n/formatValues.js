import { formatLockCaption } from "@/overlay/formatOverlayText";
import { toPercent } from "@/utils/numbers";
import {
  getLanguageTag,
  getOverlayLabels,
  translateMessage,
} from "./translate";

function padNumber(value) {
  return String(value).padStart(2, "0");
}

/** Formats `timeMs` as m:ss, or as h:mm:ss from one hour. */
export function formatClock(timeMs) {
  const totalSeconds = Math.floor(timeMs / 1000);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padNumber(totalSeconds % 60);
  return hours > 0
    ? `${hours}:${padNumber(minutes)}:${seconds}`
    : `${minutes}:${seconds}`;
}

/** Rounds down, as formatClock does, so that no lock appears longer than its video. */
export function formatDuration(durationMs) {
  if (durationMs >= 60000) return formatClock(durationMs);
  const seconds =
    durationMs < 1000
      ? Math.floor(durationMs / 100) / 10
      : Math.floor(durationMs / 1000);
  return translateMessage("units.seconds", { value: seconds });
}

export function formatPercent(fraction) {
  return `${toPercent(fraction)}%`;
}

export function formatAspect(aspect) {
  return aspect === "full" ? translateMessage("settings.fullAspect") : aspect;
}

export function formatBytes(byteCount) {
  const [key, divisor] =
    byteCount >= 1e9 ? ["units.gigabytes", 1e9] : ["units.megabytes", 1e6];
  const value = (byteCount / divisor).toLocaleString(getLanguageTag(), {
    maximumFractionDigits: 1,
  });
  return translateMessage(key, { value });
}

/** Translates `key` with the placeholders of a LockReason: joints, threshold, group and form. */
export function translateLockReason(key, lockReason) {
  return translateMessage(key, {
    joints: lockReason.jointsAbove,
    threshold: toPercent(lockReason.threshold),
    group: translateMessage(`overlay.groups.${lockReason.strongestGroup}`),
    form: toPercent(lockReason.form),
  });
}

/** Returns the lock caption as one line. */
export function formatLockReason(lockReason) {
  const { headline, detail } = formatLockCaption(
    lockReason,
    getOverlayLabels(),
  );
  return `${headline}, ${detail}`;
}
