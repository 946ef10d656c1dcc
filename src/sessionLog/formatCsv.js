import { unparse } from "papaparse";
import { toPercent } from "@/utils/numbers";

// Excel reads a CSV file as UTF-8 only when it starts with a byte order mark.
const BYTE_ORDER_MARK = "\uFEFF";
const FORMULA_PREFIX = /^\s*[=+\-@＝＋－＠]|^[\t\r]/;
const NEWLINE = "\r\n";
const CHUNK_ROW_COUNT = 500;

const COLUMNS = {
  time_ms: (event) => event.t,
  kind: (event) => event.kind,
  lock_id: (event) => event.lockId,
  form_percent: (event) => (event.form === null ? null : toPercent(event.form)),
  joints_above: (event) => event.jointsAbove,
  people: (event) => event.people,
  reason: (event) => event.reason,
  word: (event) => event.word,
  language: (event) => event.language,
  emf_microtesla: (event) => event.reading?.emfMicroTesla,
  motion_m_s2: (event) => event.reading?.motion,
  rotation_rad_s: (event) => event.reading?.rotation,
  energy: (event) => event.reading?.energy,
};

function formatRows(events) {
  const rows = events.map((event) =>
    Object.values(COLUMNS).map((getCell) => getCell(event)),
  );
  return unparse(rows, { newline: NEWLINE, escapeFormulae: FORMULA_PREFIX });
}

/** Yields the CSV of `events` in chunks of bounded size. Text that a spreadsheet would evaluate is escaped. */
export function* formatCsvChunks(events) {
  yield BYTE_ORDER_MARK + Object.keys(COLUMNS).join(",");
  for (let start = 0; start < events.length; start += CHUNK_ROW_COUNT) {
    yield NEWLINE + formatRows(events.slice(start, start + CHUNK_ROW_COUNT));
  }
}
