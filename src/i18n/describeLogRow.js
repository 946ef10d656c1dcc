import { MISSING_VALUE } from "@/constants/overlay";
import { formatReadingValues } from "@/overlay/formatOverlayText";
import { findRange } from "@/utils/numbers";
import { formatDuration, translateLockReason } from "./formatValues";
import { translateMessage } from "./translate";

export function formatWordDetail(language) {
  return translateMessage("log.wordDetail", {
    language: translateMessage(`languages.${language}`),
  });
}

function describeReadings(readings) {
  if (readings.length === 1) {
    const texts = formatReadingValues(readings[0]);
    return {
      title: translateMessage("log.readingTitle", texts),
      detail: translateMessage("log.readingDetail", texts),
    };
  }
  const emfRange = findRange(readings.map((reading) => reading.emfMicroTesla));
  return {
    title: translateMessage("log.readingCount", { count: readings.length }),
    detail: translateMessage("log.readingRunDetail", {
      emf: emfRange
        ? `${emfRange.minimum.toFixed(1)}–${emfRange.maximum.toFixed(1)} µT`
        : MISSING_VALUE,
      energy:
        findRange(readings.map((reading) => reading.energy))?.maximum ??
        MISSING_VALUE,
    }),
  };
}

/** Returns the `{ title, detail }` of a log row: one event, or a run of readings. */
export function describeLogRow(events) {
  const [event] = events;
  switch (event.kind) {
    case "lock":
      return {
        title: translateLockReason("log.lockTitle", event),
        detail: translateLockReason("log.lockDetail", event),
      };
    case "unlock":
      return {
        title: translateMessage("log.unlockTitle"),
        detail: translateMessage("log.unlockDetail", {
          duration: formatDuration(event.t - event.startT),
        }),
      };
    case "word":
      return { title: event.word, detail: formatWordDetail(event.language) };
    case "mark":
      return {
        title: translateMessage("log.markTitle"),
        detail: translateMessage("log.markDetail"),
      };
    default:
      return describeReadings(events.map(({ reading }) => reading));
  }
}
