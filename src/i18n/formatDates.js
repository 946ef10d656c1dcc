import { getLanguageTag, translateMessage } from "./translate";

const FORMAT_OPTIONS = {
  time: { hour: "numeric", minute: "2-digit" },
  dateTime: {
    day: "numeric",
    month: "short",
    hour: "numeric",
    minute: "2-digit",
  },
  day: { weekday: "long", day: "numeric", month: "long" },
  dayWithYear: { day: "numeric", month: "long", year: "numeric" },
};

// Constructing an Intl.DateTimeFormat is slow in Hermes.
const formatterCache = new Map();

function formatDate(date, formatName) {
  const cacheKey = `${getLanguageTag()}:${formatName}`;
  if (!formatterCache.has(cacheKey)) {
    formatterCache.set(
      cacheKey,
      new Intl.DateTimeFormat(getLanguageTag(), FORMAT_OPTIONS[formatName]),
    );
  }
  return formatterCache.get(cacheKey).format(date);
}

export function formatTimeOfDay(date) {
  return formatDate(date, "time");
}

export function formatDateTime(date) {
  return formatDate(date, "dateTime");
}

/** Names the local calendar day of `date`, relative to the Date `now`. */
export function formatDay(date, now) {
  const yesterday = new Date(
    now.getFullYear(),
    now.getMonth(),
    now.getDate() - 1,
  );
  if (date.toDateString() === now.toDateString())
    return translateMessage("common.today");
  if (date.toDateString() === yesterday.toDateString())
    return translateMessage("common.yesterday");
  return formatDate(
    date,
    date.getFullYear() === now.getFullYear() ? "day" : "dayWithYear",
  );
}
