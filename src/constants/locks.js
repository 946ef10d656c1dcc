export const MIN_THRESHOLD = 0.1;
export const MAX_THRESHOLD = 0.9;

/** Joints at or above the threshold that a person needs to qualify. */
export const MIN_LOCK_JOINT_COUNT = 8;

/** Consecutive qualifying updates that open a lock, and consecutive failing updates that close it. */
export const LOCK_FRAME_COUNT = 3;

/** Age at which the latest PoseFrame is cleared. */
export const POSE_TIMEOUT_MS = 1000;

/** The counter model has six output rows, so this count means "six or more". */
export const MAX_PEOPLE_COUNT = 6;
