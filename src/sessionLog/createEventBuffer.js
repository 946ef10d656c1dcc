import { computeForm } from "@/detection/qualification";
import { createLockLogger } from "./createLockLogger";
import { getLogMinute } from "./logTime";

const READING_LOG_INTERVAL_MS = 500;

/** Converts OverlayState changes in log time to events, and groups them into one chunk per minute. */
export function createEventBuffer() {
  const logPose = createLockLogger();
  let chunks = [{ minute: 0, events: [] }];
  let lastReadingIndex = -1;
  let peakForm = 0;

  function appendEvent(event) {
    // An event that is dated before the current minute stays in the current chunk.
    const minute = getLogMinute(event.t);
    if (minute > chunks.at(-1).minute) chunks.push({ minute, events: [] });
    chunks.at(-1).events.push(event);
  }

  function appendReading(t, { pose, threshold, reading }) {
    const readingIndex = Math.floor(t / READING_LOG_INTERVAL_MS);
    if (readingIndex === lastReadingIndex) return;
    lastReadingIndex = readingIndex;
    const form = pose && computeForm(pose.persons);
    appendEvent({
      kind: "reading",
      t,
      form,
      people: pose && pose.peopleCount,
      threshold,
      reading,
    });
  }

  return {
    appendEvent,
    getPeakForm: () => peakForm,

    /** `fields` are the changed fields, and `state` is the OverlayState after the change. */
    appendFields(t, fields, state) {
      const { pose, word, reading } = fields;
      if (pose !== undefined)
        logPose(t, pose, state.threshold).forEach(appendEvent);
      if (pose) peakForm = Math.max(peakForm, computeForm(pose.persons));
      if (word)
        appendEvent({
          kind: "word",
          t: word.startT,
          word: word.text,
          language: word.language,
        });
      if (reading) appendReading(t, state);
    },

    /** Returns the `{ minute, events }` chunks to store. Only the current minute remains in memory. */
    takeChunks() {
      const takenChunks = chunks;
      chunks = chunks.slice(-1);
      return takenChunks.filter((chunk) => chunk.events.length > 0);
    },
  };
}
