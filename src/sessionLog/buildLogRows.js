const FILTER_KINDS = {
  all: ["lock", "unlock", "word", "reading", "mark"],
  locks: ["lock", "unlock"],
  words: ["word"],
  readings: ["reading"],
  marks: ["mark"],
};

export const LOG_FILTERS = Object.keys(FILTER_KINDS);

/** Returns one `{ key, events }` row per matching event. Under "all", consecutive readings share a row. */
export function buildLogRows(events, filter) {
  const rows = [];
  events.forEach((event, index) => {
    if (!FILTER_KINDS[filter].includes(event.kind)) return;
    const previousEvents = rows.at(-1)?.events;
    const continuesRun =
      filter === "all" &&
      event.kind === "reading" &&
      previousEvents?.[0].kind === "reading";
    if (continuesRun) previousEvents.push(event);
    else rows.push({ key: String(index), events: [event] });
  });
  return rows;
}
