import { createBodyInput, estimatePose } from "@/detection/bodyModel";
import { computeArea } from "@/detection/boxes";
import { countPeople, createCounterInput } from "@/detection/counterModel";
import { createFaceInput, locateFace } from "@/detection/faceModel";
import { createFrame } from "@/detection/frame";
import { assignIds, createIdRegistry } from "@/detection/personIds";
import { createPoseFrame } from "@/detection/poseFrame";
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
  const { boxes, bestDetection } = countPeople(
    models.counter,
    state.inputs.counter,
    frame,
  );
  state.lastCount = { t, peopleCount: boxes.length, bestDetection };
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

/** Runs the face locator when a box covers enough of the crop. A close-up often has only an uncounted box. */
function findCloseUpFace(models, frame, state, poses) {
  "worklet";
  const minArea = computeArea(frame.crop) * MIN_FACE_COVERAGE;
  const isCloseUp = [state.lastCount.bestDetection, ...poses].some(
    (figure) => figure !== null && computeArea(figure.box) >= minArea,
  );
  return isCloseUp ? locateFace(models.face, state.inputs.face, frame) : null;
}

function collectTrackedPoses(models, frame, state) {
  "worklet";
  const poses = state.tracks.map((track) => track.pose);
  return { poses, face: findCloseUpFace(models, frame, state, poses) };
}

function searchForPose(models, frame, state, threshold) {
  "worklet";
  const { bestDetection } = state.lastCount;
  const region = selectSearchRegion(state.search, frame.crop, bestDetection);
  const pose = estimatePose(models.body, state.inputs.body, frame, region);
  const face = findCloseUpFace(models, frame, state, [pose]);
  // Leaving the region in which a face was located would make the face box flicker.
  advanceSearch(state.search, isQualifying(pose, threshold) || face !== null);
  return { poses: [pose], face };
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

  const { peopleCount } = state.lastCount;
  const { poses, face } =
    peopleCount > 0
      ? collectTrackedPoses(models, frame, state)
      : searchForPose(models, frame, state, threshold);
  const ids = assignIds(state.idRegistry, poses);
  const { brightness } = frame;
  return createPoseFrame(image, {
    t,
    peopleCount,
    poses,
    ids,
    face,
    brightness,
  });
}
