import { BONES, JOINT_GROUPS } from "@/constants/joints";
import { drawLockBrackets } from "./drawLockBrackets";
import { computeDesignFrame, computePoseRect, mapPoint } from "./geometry";
import {
  getFillPaint,
  getGlowPaint,
  getOutlinePaint,
  getStrokePaint,
} from "./paints";
import { createPolylinePath } from "./shapes";

const HEAD_JOINTS = JOINT_GROUPS.head;
const BONE_GROUPS = [
  {
    strokeWidth: 3,
    bones: BONES.filter(([start]) => !HEAD_JOINTS.includes(start)),
  },
  {
    strokeWidth: 1.75,
    bones: BONES.filter(([start]) => HEAD_JOINTS.includes(start)),
  },
];
const GLOW_WIDTH_RATIO = 1.8;
const JOINT_RADIUS = 4;
const HEAD_JOINT_RADIUS = 2;
const JOINT_RING_WIDTH = 1.25;

/** Looks whose palette has too little contrast with the lock colour. */
const WHITE_LOCK_LOOKS = ["thermal", "night"];

function getSkeletonColorName(person, look) {
  "worklet";
  if (!person.isLocked) return "skeleton";
  return WHITE_LOCK_LOOKS.includes(look) ? "white" : "lock";
}

function drawBones(canvas, resources, skeleton, threshold) {
  "worklet";
  const { joints, points, colorName } = skeleton;
  for (const { bones, strokeWidth } of BONE_GROUPS) {
    const segments = bones
      .filter((bone) =>
        bone.every((index) => joints[index].confidence >= threshold),
      )
      .map((bone) => bone.map((index) => points[index]));
    const path = createPolylinePath(resources, segments);
    canvas.drawPath(
      path,
      getGlowPaint(resources, colorName, strokeWidth * GLOW_WIDTH_RATIO),
    );
    canvas.drawPath(path, getOutlinePaint(resources, strokeWidth));
    canvas.drawPath(path, getStrokePaint(resources, colorName, strokeWidth));
    path.dispose();
  }
}

/** Draws each joint as a white core inside a coloured ring, at an opacity equal to its confidence. */
function drawJoints(canvas, resources, skeleton) {
  "worklet";
  const { joints, points, colorName } = skeleton;
  const corePaint = getFillPaint(resources, "white");
  const ringPaint = getStrokePaint(resources, colorName, JOINT_RING_WIDTH);
  points.forEach(({ x, y }, index) => {
    const radius = HEAD_JOINTS.includes(index)
      ? HEAD_JOINT_RADIUS
      : JOINT_RADIUS;
    corePaint.setAlphaf(joints[index].confidence);
    ringPaint.setAlphaf(joints[index].confidence);
    canvas.drawCircle(x, y, radius, corePaint);
    canvas.drawCircle(x, y, radius, ringPaint);
  });
}

/** Draws the skeletons and lock brackets of `overlayState.pose`. `frame` is as in drawOverlay. */
export function drawSkeletons(canvas, resources, overlayState, frame) {
  "worklet";
  const { pose, threshold, look } = overlayState;
  if (!pose) return;
  const designFrame = computeDesignFrame(frame);
  const poseRect = computePoseRect(pose.frameRatio, designFrame);

  canvas.save();
  canvas.scale(designFrame.scale, designFrame.scale);
  for (const person of pose.persons) {
    const colorName = getSkeletonColorName(person, look);
    const points = person.joints.map((joint) => mapPoint(joint, poseRect));
    if (person.isCounted || person.score >= threshold) {
      const skeleton = { joints: person.joints, points, colorName };
      drawBones(canvas, resources, skeleton, threshold);
      drawJoints(canvas, resources, skeleton);
    }
    if (person.isLocked) {
      drawLockBrackets(canvas, resources, points, colorName, designFrame);
    }
  }
  canvas.restore();
}
