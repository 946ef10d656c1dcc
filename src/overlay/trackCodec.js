import { JOINT_NAMES } from "@/constants/joints";
import { decodeReading, encodeReading } from "@/readings/readingCodec";
import { ROUNDING_EPSILON } from "@/utils/numbers";
import { parseJson } from "@/utils/parseJson";

export const TRACK_CHUNK_MS = 10000;
const FIXED_POINT_SCALE = 10000;

/** Rounds down, so that a decoded confidence is on the same side of every whole-percent threshold. */
export function encodeFraction(value) {
  return Math.floor(value * FIXED_POINT_SCALE + ROUNDING_EPSILON);
}

export function decodeFraction(value) {
  "worklet";
  return value / FIXED_POINT_SCALE;
}

function encodeBox(box) {
  return [box.x, box.y, box.w, box.h].map(encodeFraction);
}

function decodeBox(values) {
  "worklet";
  const [x, y, w, h] = values.map(decodeFraction);
  return { x, y, w, h };
}

function encodePerson(person) {
  return [
    person.id,
    Number(person.isCounted),
    Number(person.isLocked),
    encodeFraction(person.score),
    encodeBox(person.box),
    person.joints
      .flatMap((joint) => [joint.x, joint.y, joint.confidence])
      .map(encodeFraction),
  ];
}

function decodePerson([id, isCounted, isLocked, score, box, jointValues]) {
  "worklet";
  return {
    id,
    isCounted: isCounted === 1,
    isLocked: isLocked === 1,
    score: decodeFraction(score),
    box: decodeBox(box),
    joints: JOINT_NAMES.map((name, index) => ({
      name,
      x: decodeFraction(jointValues[index * 3]),
      y: decodeFraction(jointValues[index * 3 + 1]),
      confidence: decodeFraction(jointValues[index * 3 + 2]),
    })),
  };
}

/** Serialises any subset of the fields of an OverlayState. */
export function encodeOverlayFields(fields) {
  const { pose, reading } = fields;
  const encoded = { ...fields };
  if (pose) {
    encoded.pose = [
      pose.frameRatio,
      pose.peopleCount,
      pose.face && encodeBox(pose.face),
      pose.persons.map(encodePerson),
    ];
  }
  if (reading) encoded.reading = encodeReading(reading);
  return encoded;
}

function decodeOverlayFields(encoded, t) {
  "worklet";
  const fields = Object.assign({}, encoded);
  if (encoded.pose) {
    const [frameRatio, peopleCount, face, persons] = encoded.pose;
    fields.pose = {
      t,
      frameRatio,
      peopleCount,
      face: face && decodeBox(face),
      persons: persons.map(decodePerson),
    };
  }
  if (encoded.reading) fields.reading = decodeReading(encoded.reading, t);
  return fields;
}

export function getTrackChunkIndex(trackTimeMs) {
  "worklet";
  return Math.max(0, Math.floor(trackTimeMs / TRACK_CHUNK_MS));
}

/**
 * Returns the `{ t, fields }` entries of a chunk in time order, or none when `chunkText` is null or corrupt.
 * The first entry holds a complete OverlayState; each later one holds the fields that changed.
 */
export function parseTrackChunk(chunkText) {
  "worklet";
  return (parseJson(chunkText) ?? []).map(([t, encoded]) => ({
    t,
    fields: decodeOverlayFields(encoded, t),
  }));
}
