import { parse } from "papaparse";
import { buildChartPaths } from "@/sessionLog/buildChartPaths";
import { buildLogRows } from "@/sessionLog/buildLogRows";
import { decodeEvent, encodeEvent } from "@/sessionLog/eventCodec";
import { formatCsvChunks } from "@/sessionLog/formatCsv";
import { summarizeEvents } from "@/sessionLog/summarizeEvents";

const EVENTS = [
  "reading",
  "reading",
  "lock",
  "reading",
  "word",
  "unlock",
  "mark",
].map((kind) => ({ kind }));

function formatCsv(events) {
  return [...formatCsvChunks(events)].join("");
}

function formatWordCell(word) {
  const event = decodeEvent(
    encodeEvent({ kind: "word", t: 0, word, language: "en" }),
  );
  return parse(formatCsv([event]), { header: true }).data[0].word;
}

function createLockEvents(peakForm, index) {
  return [
    { kind: "lock", lockId: index, t: index * 1000, form: 0.5 },
    { kind: "unlock", lockId: index, t: index * 1000 + 500, form: peakForm },
  ];
}

test("consecutive readings collapse under All", () => {
  expect(buildLogRows(EVENTS, "all").map((row) => row.events.length)).toEqual([
    2, 1, 1, 1, 1, 1,
  ]);
});

test.each([
  ["locks", ["lock", "unlock"]],
  ["words", ["word"]],
  ["readings", ["reading", "reading", "reading"]],
  ["marks", ["mark"]],
])("the %s filter lists %j", (filter, expectedKinds) => {
  expect(buildLogRows(EVENTS, filter).map((row) => row.events[0].kind)).toEqual(
    expectedKinds,
  );
});

test("the summary lists the five locks with the highest peak FORM", () => {
  const { strongestLocks } = summarizeEvents(
    [0.6, 0.9, 0.55, 0.8, 0.7, 0.65].flatMap(createLockEvents),
    9000,
  );
  expect(strongestLocks.map((lock) => lock.peakForm)).toEqual([
    0.9, 0.8, 0.7, 0.65, 0.6,
  ]);
});

test("a lock without an unlock event ends at the duration", () => {
  expect(
    summarizeEvents(createLockEvents(0.6, 1).slice(0, 1), 9000)
      .strongestLocks[0].endT,
  ).toBe(9000);
});

test("the chart leaves a gap where FORM is missing", () => {
  const samples = [0, 1, null, 1].map((form, index) => ({
    t: index * 1000,
    form,
    threshold: 0.5,
    emfMicroTesla: null,
  }));
  expect(
    buildChartPaths(samples, { durationMs: 4000, width: 100, height: 60 }).form,
  ).toBe("M0.0 55.0L25.0 10.0M75.0 10.0");
});

test("the CSV starts with a byte order mark and a header", () => {
  expect(formatCsv([])).toMatch(/^\uFEFFtime_ms,kind,/);
});

test("the CSV keeps every row in order across chunks", () => {
  const times = Array.from({ length: 1001 }, (_, index) => index);
  const events = times.map((t) =>
    decodeEvent(encodeEvent({ kind: "mark", t })),
  );
  const { data } = parse(formatCsv(events), { header: true });
  expect(data.map((row) => Number(row.time_ms))).toEqual(times);
});

test.each(["an old coat, waiting", 'a "quiet" room', "廊下の足音", "ظل قديم"])(
  "the CSV preserves %j",
  (word) => {
    expect(formatWordCell(word)).toBe(word);
  },
);

test.each(["=1+1", "+1", "-1", "@A1", " =1", "=1\n+2"])(
  "the CSV keeps %j from becoming a formula",
  (word) => {
    expect(formatWordCell(word)).toBe(`'${word}`);
  },
);
