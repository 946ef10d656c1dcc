import { isQualifying } from "@/detection/qualification";

import { computeOks } from "./computeOks";
import { darkenImage } from "./darkenImage";
import { loadImage } from "./loadImage";
import { ANALYSIS_HEIGHT, DEFAULT_THRESHOLD, runDetector } from "./runDetector";
import { computeMean, computeMedian } from "./statistics";

const STILL_UPDATE_COUNT = 10;
const EMPTY_THRESHOLD_PERCENTS = [10, 20, 30, 50, 90];

function loadStill({ filePath, crop }) {
  return loadImage(filePath, { crop, height: ANALYSIS_HEIGHT });
}

function detectStill(models, image, threshold) {
  const images = Array(STILL_UPDATE_COUNT).fill(image);
  return runDetector(models, images, { threshold }).at(-1);
}

function findQualifyingPerson(poseFrame, threshold) {
  return poseFrame.persons.find((person) => isQualifying(person, threshold));
}

function isFrameQualifying(poseFrame) {
  return findQualifyingPerson(poseFrame, DEFAULT_THRESHOLD) !== undefined;
}

/** Returns, for each labelled person of `photo`, the best OKS among the detected persons. */
function computeBestOksValues(poseFrame, photo) {
  const [left, top, width, height] = photo.crop;
  const skeletons = poseFrame.persons.map(({ joints }) =>
    joints.map(({ x, y }) => ({ x: left + x * width, y: top + y * height })),
  );
  return photo.persons.map((label) =>
    Math.max(0, ...skeletons.map((points) => computeOks(points, label))),
  );
}

export async function evaluatePeople(models, photos) {
  const oksValues = [];
  const darkOksValues = [];
  const countMatches = [];
  const fullBodyLocks = [];
  for (const photo of photos) {
    const image = await loadStill(photo);
    const poseFrame = detectStill(models, image, DEFAULT_THRESHOLD);
    const darkPoseFrame = detectStill(
      models,
      darkenImage(image),
      DEFAULT_THRESHOLD,
    );
    oksValues.push(...computeBestOksValues(poseFrame, photo));
    darkOksValues.push(...computeBestOksValues(darkPoseFrame, photo));
    if (photo.expectedCount !== null) {
      countMatches.push(poseFrame.peopleCount === photo.expectedCount);
    }
    if (photo.isFullBody) fullBodyLocks.push(isFrameQualifying(poseFrame));
  }
  return {
    meanOks: computeMean(oksValues),
    darkMeanOks: computeMean(darkOksValues),
    photoCountAccuracy: computeMean(countMatches),
    fullBodyLockRate: computeMean(fullBodyLocks),
  };
}

export async function evaluateSequences(models, sequences) {
  const countMatches = [];
  const qualifications = [];
  for (const { filePaths, expectedCount } of sequences) {
    const images = await Promise.all(
      filePaths.map((filePath) => loadStill({ filePath })),
    );
    for (const poseFrame of runDetector(models, images)) {
      countMatches.push(poseFrame.peopleCount === expectedCount);
      if (expectedCount > 0) qualifications.push(isFrameQualifying(poseFrame));
    }
  }
  return {
    sequenceCountAccuracy: computeMean(countMatches),
    sequenceQualifyRate: computeMean(qualifications),
  };
}

/** The search depends on the threshold, so each threshold needs its own run. */
export async function evaluateEmptyViews(models, views) {
  const lockRates = {};
  const medianHeights = {};
  for (const percent of EMPTY_THRESHOLD_PERCENTS) {
    const threshold = percent / 100;
    const figures = [];
    for (const view of views) {
      const poseFrame = detectStill(models, await loadStill(view), threshold);
      figures.push(findQualifyingPerson(poseFrame, threshold));
    }
    const heights = figures.filter(Boolean).map(({ box }) => box.h);
    lockRates[`emptyLockRate${percent}`] = computeMean(figures.map(Boolean));
    medianHeights[`medianFigureHeight${percent}`] = computeMedian(heights);
  }
  return { ...lockRates, ...medianHeights };
}
