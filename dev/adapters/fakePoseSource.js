import { JOINT_NAMES } from "@/constants/joints";

export const POSE_INTERVAL_MS = 100;

// Approximates the figure in scenes/hallway-one-person.jpg.
const JOINT_POSITIONS = {
  nose: [0.528, 0.275],
  leftEye: [0.541, 0.264],
  rightEye: [0.516, 0.264],
  leftEar: [0.559, 0.272],
  rightEar: [0.502, 0.272],
  leftShoulder: [0.592, 0.35],
  rightShoulder: [0.467, 0.35],
  leftElbow: [0.63, 0.428],
  rightElbow: [0.429, 0.426],
  leftWrist: [0.645, 0.495],
  rightWrist: [0.408, 0.495],
  leftHip: [0.569, 0.493],
  rightHip: [0.498, 0.493],
  leftKnee: [0.571, 0.598],
  rightKnee: [0.49, 0.598],
  leftAnkle: [0.577, 0.696],
  rightAnkle: [0.477, 0.696],
};

/** Returns a standing Person whose 17 joint confidences all equal `score`. */
export function createFakePerson({
  id = 1,
  score = 0.75,
  isCounted = true,
  offsetX = 0,
} = {}) {
  return {
    id,
    isCounted,
    score,
    box: { x: 0.385 + offsetX, y: 0.235, w: 0.285, h: 0.5 },
    joints: JOINT_NAMES.map((name) => {
      const [x, y] = JOINT_POSITIONS[name];
      return { name, x: x + offsetX, y, confidence: score };
    }),
  };
}

export function createFakePoseFrame(persons = [], fields = {}) {
  return {
    t: 0,
    frameRatio: 3 / 4,
    peopleCount: persons.filter((person) => person.isCounted).length,
    persons,
    face: null,
    brightness: 80,
    ...fields,
  };
}

function repeatScore(score, frameCount, isCounted = true) {
  const person = createFakePerson({ score, isCounted });
  return Array(frameCount).fill(createFakePoseFrame([person]));
}

/** Returns a Person with seven confident joints: enough for bones, and one too few for a lock. */
function createPartialPerson() {
  const person = createFakePerson({ score: 0.42 });
  const joints = person.joints.map((joint) => ({
    ...joint,
    confidence: /Shoulder|Elbow|Hip|leftKnee/.test(joint.name) ? 0.72 : 0.21,
  }));
  return { ...person, joints };
}

/** Fixed PoseFrame lists, named for their result at the default threshold of 0.5. */
export const POSE_REPLAYS = {
  empty: repeatScore(0.08, 3, false),
  noLock: Array(3).fill(createFakePoseFrame([createPartialPerson()])),
  lock: repeatScore(0.75, 3),
  twoPeople: Array(3).fill(
    createFakePoseFrame([
      createFakePerson({ id: 1, score: 0.75, offsetX: -0.2 }),
      createFakePerson({ id: 2, score: 0.68, offsetX: 0.16 }),
    ]),
  ),
  face: Array(3).fill(
    createFakePoseFrame([createFakePerson()], {
      face: { x: 0.49, y: 0.245, w: 0.08, h: 0.065 },
    }),
  ),
  // Six locks of 1.5 s, each followed by 1 s without a figure.
  lockCycle: [0.63, 0.88, 0.55, 0.79, 0.71, 0.58].flatMap((score) => [
    ...repeatScore(score, 15),
    ...repeatScore(0.12, 10, false),
  ]),
};

/** Emits `poseFrames` at 10 Hz, each stamped with the current time. Returns a function that stops. */
export function replayPoseFrames(
  poseFrames,
  { onPoseFrame, getTimeMs = Date.now, isLooping = false },
) {
  let index = 0;
  const intervalId = setInterval(() => {
    const poseFrame = poseFrames[index];
    index = (index + 1) % poseFrames.length;
    if (index === 0 && !isLooping) clearInterval(intervalId);
    onPoseFrame({ ...poseFrame, t: getTimeMs() });
  }, POSE_INTERVAL_MS);
  return () => clearInterval(intervalId);
}
