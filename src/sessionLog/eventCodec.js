import { decodeFraction, encodeFraction } from "@/overlay/trackCodec";
import { decodeReading, encodeReading } from "@/readings/readingCodec";

// A stored event is [kind index, t, ...fields]. Both orders are part of the storage format.
const EVENT_FIELDS = {
  reading: ["form", "people", "threshold", "reading"],
  lock: [
    "lockId",
    "personId",
    "firedT",
    "form",
    "people",
    "jointsAbove",
    "threshold",
    "strongestGroup",
    "maxThreshold",
  ],
  unlock: ["lockId", "startT", "form", "maxThreshold"],
  word: ["word", "language"],
  mark: [],
};
const EVENT_KINDS = Object.keys(EVENT_FIELDS);
const FRACTION_FIELDS = ["form", "threshold", "maxThreshold"];
const NULL_FIELDS = {
  form: null,
  jointsAbove: null,
  people: null,
  reason: null,
  word: null,
  language: null,
  reading: null,
};

function encodeField(name, value) {
  if (value === null) return null;
  if (name === "reading") return encodeReading(value);
  return FRACTION_FIELDS.includes(name) ? encodeFraction(value) : value;
}

function decodeField(name, value, t) {
  if (value === null) return null;
  if (name === "reading") return decodeReading(value, t);
  return FRACTION_FIELDS.includes(name) ? decodeFraction(value) : value;
}

export function encodeEvent(event) {
  const values = EVENT_FIELDS[event.kind].map((name) =>
    encodeField(name, event[name]),
  );
  return [EVENT_KINDS.indexOf(event.kind), event.t, ...values];
}

export function decodeEvent([kindIndex, t, ...values]) {
  const kind = EVENT_KINDS[kindIndex];
  const event = { ...NULL_FIELDS, kind, t };
  EVENT_FIELDS[kind].forEach((name, index) => {
    event[name] = decodeField(name, values[index], t);
  });
  return event;
}
