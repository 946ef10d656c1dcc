// The tuples of docs/storage.md. They are decoded here so that tests do not rely on the app's decoder.
const EVENT_FIELDS = {
  reading: ["form", "people", "threshold", "reading"],
  lock: ["lockId", "personId", "firedT", "form"],
  unlock: ["lockId"],
  word: ["word", "language"],
  mark: [],
};

/** Returns the events of `capture` in `storedValues`, in order, with `t` measured from its first frame. */
function decodeSessionEvents(storedValues, capture) {
  return Object.entries(storedValues)
    .filter(([key]) => key.startsWith(`events:v1:${capture.id}:`))
    .flatMap(([, json]) => JSON.parse(json))
    .map(([kindIndex, logTimeMs, ...values]) => {
      const [kind, names] = Object.entries(EVENT_FIELDS)[kindIndex];
      const fields = Object.fromEntries(
        names.map((name, index) => [name, values[index]]),
      );
      return { kind, t: logTimeMs - capture.logOffsetMs, ...fields };
    })
    .sort((first, second) => first.t - second.t);
}

module.exports = { decodeSessionEvents };
