import { createBodyInput, estimatePose } from "@/detection/bodyModel";
import { clampValue, computeArea, normalizeBox } from "@/detection/boxes";
import { countPeople, createCounterInput } from "@/detection/counterModel";
import { createFaceInput, locateFace } from "@/detection/faceModel";
import { createFrame } from "@/detection/frame";
import { assignIds, createIdRegistry } from "@/detection/personIds";
import { isQualifying } from "@/detection/qualification";
import {
  advanceSearch,
  createSearch,
  selectSearchRegion,
} from "@/detection/search";
import {
  createTrack,
  getPersonRegion,
  getTrackRegion,
  isTrackLost,
} from "@/detection/tracks";

const MAX_TRACK_COUNT = 5;
const MAX_COUNT_INTERVAL_MS = 600;
const MAX_UPDATE_INTERVAL_MS = 3000;
const MIN_FACE_COVERAGE = 0.4;

/** Allocates the `state` argument of `detectPoses`. Call it in the runtime that uses the state. */
export function createDetectorState() {
  "worklet";
  return {
    inputs: {
      body: createBodyInput(),
      counter: createCounterInput(),
      face: createFaceInput(),
    },
    idRegistry: createIdRegistry(),
    geometryKey: null,
    lastUpdateT: 0,
    lastCount: null,
    tracks: [],
    search: createSearch(),
  };
}

function resetTracking(state) {
  "worklet";
  // nextId is retained, so that an open lock never passes to an unrelated figure.
  state.idRegistry.entries = [];
  state.lastCount = null;
  state.tracks = [];
  state.search = createSearch();
}

/** A count is due when the next update, expected after `intervalMs`, would exceed the maximum interval. */
function isCountDue(lastCount, t, intervalMs) {
  "worklet";
  return (
    lastCount === null || t + intervalMs - lastCount.t > MAX_COUNT_INTERVAL_MS
  );
}

/** Runs the counter, then starts a track on each counted person. */
function restartTracks(models, frame, state, t) {
  "worklet";
  const { boxes, bestBox } = countPeople(
    models.counter,
    state.inputs.counter,
    frame,
  );
  state.lastCount = { t, peopleCount: boxes.length, bestBox };
  state.tracks = boxes.slice(0, MAX_TRACK_COUNT).map((box) => {
    const region = getPersonRegion(box);
    return createTrack(
      region,
      estimatePose(models.body, state.inputs.body, frame, region),
    );
  });
  // The next search starts at the counter's best box, where a person who is no longer counted is found.
  if (boxes.length > 0) state.search = createSearch();
}

function updateTracks(models, frame, state) {
  "worklet";
  state.tracks.forEach((track) => {
    const region = getTrackRegion(track);
    track.pose = estimatePose(models.body, state.inputs.body, frame, region);
  });
}

function searchForPose(models, frame, state, threshold) {
  "worklet";
  const { bestBox } = state.lastCount;
  const region = selectSearchRegion(
    state.search,
    frame.crop,
    bestBox && getPersonRegion(bestBox),
  );
  const pose = estimatePose(models.body, state.inputs.body, frame, region);
  advanceSearch(state.search, isQualifying(pose, threshold));
  return pose;
}

/** Runs the face locator when a box covers enough of the crop. A close-up often has only an uncounted box. */
function findCloseUpFace(models, frame, state, poses) {
  "worklet";
  const minArea = computeArea(frame.crop) * MIN_FACE_COVERAGE;
  const region = [state.lastCount.bestBox]
    .concat(poses.map((pose) => pose.box))
    .find((box) => box !== null && computeArea(box) >= minArea);
  return region
    ? locateFace(models.face, state.inputs.face, frame, region)
    : null;
}

function createPerson(pose, id, isCounted, image) {
  "worklet";
  return {
    id,
    isCounted,
    score: pose.score,
    box: normalizeBox(pose.box, image),
    // The model can locate a joint in the letterbox, outside the image.
    joints: pose.joints.map(({ name, x, y, confidence }) => ({
      name,
      x: clampValue(x / image.width, 0, 1),
      y: clampValue(y / image.height, 0, 1),
      confidence,
    })),
  };
}

/**
 * Runs one update of the pipeline and returns its PoseFrame. Mutates `state`.
 *
 * - `models`: `{ body, counter, face }`, each with react-native-fast-tflite's `runSync`.
 * - `image`: `{ pixels, width, height }`, upright, with `pixels` as RGBA bytes.
 * - `options`: `{ t, threshold, aspectRatio }`. The models see only the centred crop of `aspectRatio`.
 */
export function detectPoses(models, image, state, options) {
  "worklet";
  const { t, threshold, aspectRatio } = options;
  const frame = createFrame(image, aspectRatio);

  const intervalMs = t - state.lastUpdateT;
  const geometryKey = [
    image.width,
    image.height,
    frame.crop.w,
    frame.crop.h,
  ].join();
  const isContinuous = intervalMs >= 0 && intervalMs <= MAX_UPDATE_INTERVAL_MS;
  if (!isContinuous || geometryKey !== state.geometryKey) resetTracking(state);
  state.lastUpdateT = t;
  state.geometryKey = geometryKey;

  if (isCountDue(state.lastCount, t, intervalMs)) {
    restartTracks(models, frame, state, t);
  } else {
    updateTracks(models, frame, state);
    if (state.tracks.some(isTrackLost)) restartTracks(models, frame, state, t);
  }

  const isCounted = state.tracks.length > 0;
  const poses = isCounted
    ? state.tracks.map((track) => track.pose)
    : [searchForPose(models, frame, state, threshold)];
  const ids = assignIds(
    state.idRegistry,
    poses.map((pose) => pose.box),
  );
  const face = findCloseUpFace(models, frame, state, poses);

  return {
    t,
    frameRatio: image.width / image.height,
    peopleCount: state.lastCount.peopleCount,
    persons: poses.map((pose, index) =>
      createPerson(pose, ids[index], isCounted, image),
    ),
    face: face && normalizeBox(face, image),
    brightness: frame.brightness,
  };
}
