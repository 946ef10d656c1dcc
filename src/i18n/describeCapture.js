import { formatClock, formatPercent } from "./formatValues";
import { translateMessage } from "./translate";

/** Names the status of a capture that is not ready. */
export function formatCaptureStatus({ status, failure }) {
  if (status !== "failed") return translateMessage("common.processing");
  return translateMessage(
    failure === "noSpace" ? "toasts.noSpace" : "gallery.failed",
  );
}

/** Returns the screen-reader label of a gallery tile. */
export function describeCapture(capture) {
  const parts = [
    capture.title,
    translateMessage(`kinds.${capture.kind}`),
    capture.durationMs !== null && formatClock(capture.durationMs),
    capture.status === "ready"
      ? translateMessage("gallery.peakForm", {
          form: formatPercent(capture.peakForm),
        })
      : formatCaptureStatus(capture),
  ];
  return parts.filter(Boolean).join(", ");
}
