import {
  formatPoseValues,
  formatReadingValues,
} from "@/overlay/formatOverlayText";
import { formatLockReason } from "./formatValues";
import { translateMessage } from "./translate";

/** Returns the measurements of an OverlayState as `{ name, label, text }` entries. */
export function listOverlayValues({ pose, reading }) {
  const { form, people } = formatPoseValues(pose);
  const texts = {
    form: pose ? `${form}%` : form,
    people,
    ...formatReadingValues(reading),
  };
  return Object.entries(texts).map(([name, text]) => ({
    name,
    label: translateMessage(`overlay.${name}`),
    text,
  }));
}

/** Returns the text equivalent of what the overlay draws. */
export function describeOverlay(overlayState) {
  const { lockReason, word } = overlayState;
  const values = listOverlayValues(overlayState).map(
    ({ label, text }) => `${label} ${text}`,
  );
  return [
    translateMessage("camera.viewfinder"),
    lockReason && formatLockReason(lockReason),
    word?.text,
    ...values,
  ]
    .filter(Boolean)
    .join(". ");
}
