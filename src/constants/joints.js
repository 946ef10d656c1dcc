/** Joint names in COCO order, which is the output order of both MoveNet models. */
export const JOINT_NAMES = [
  "nose",
  "leftEye",
  "rightEye",
  "leftEar",
  "rightEar",
  "leftShoulder",
  "rightShoulder",
  "leftElbow",
  "rightElbow",
  "leftWrist",
  "rightWrist",
  "leftHip",
  "rightHip",
  "leftKnee",
  "rightKnee",
  "leftAnkle",
  "rightAnkle",
];

/** Indices into JOINT_NAMES for each group that a lock reason can name. */
export const JOINT_GROUPS = {
  head: [0, 1, 2, 3, 4],
  torso: [5, 6, 11, 12],
  arms: [7, 8, 9, 10],
  legs: [13, 14, 15, 16],
};

/** Pairs of indices into JOINT_NAMES. */
export const BONES = [
  [0, 1],
  [0, 2],
  [1, 3],
  [2, 4],
  [5, 6],
  [5, 7],
  [7, 9],
  [6, 8],
  [8, 10],
  [5, 11],
  [6, 12],
  [11, 12],
  [11, 13],
  [13, 15],
  [12, 14],
  [14, 16],
];
