import { Platform } from "react-native";
import { nativeVideo } from "./nativeVideo";

const IS_ANDROID = Platform.OS === "android";

/** Gives 10 Mbit/s for 1080×1920 at 30 fps. */
const BITS_PER_PIXEL = 0.16;

// Some hardware encoders stop at 1080p, and some accept only multiples of 16.
const SCALES = [1, 3 / 4, 2 / 3];
const ALIGNMENTS = [2, 16];

function getBitRate(width, height, frameRate) {
  "worklet";
  return Math.round(width * height * frameRate * BITS_PER_PIXEL);
}

/** Returns the Android encoder configurations of exactly this size. */
function listEncoders(width, height, frameRate) {
  "worklet";
  const bitRate = getBitRate(width, height, frameRate);
  try {
    return nativeVideo
      .getValidEncoderConfigurations(width, height, frameRate, bitRate)
      .filter((entry) => entry.width === width && entry.height === height);
  } catch {
    // MediaCodec throws when any installed encoder rejects the alignment of the size.
    return [];
  }
}

/** Prefers a hardware encoder at the nearest size to a software one, which is many times slower. */
function selectAndroidEncoder(width, height, frameRate) {
  "worklet";
  let softwareEncoder;
  for (const scale of SCALES) {
    for (const alignment of ALIGNMENTS) {
      const scaleLength = (length) =>
        Math.floor((length * scale) / alignment) * alignment;
      const encoders = listEncoders(
        scaleLength(width),
        scaleLength(height),
        frameRate,
      );
      const hardwareEncoder = encoders.find(
        (entry) => entry.hardwareAccelerated,
      );
      if (hardwareEncoder) return hardwareEncoder;
      softwareEncoder = softwareEncoder ?? encoders[0];
    }
  }
  if (softwareEncoder) return softwareEncoder;
  throw new Error(`No H.264 encoder supports width=${width}, height=${height}`);
}

/**
 * Returns `{ width, height, frameRate, bitRate }` for a VideoJob, at the nearest supported size.
 * On Android it adds `encoderName`, without which skia-video crashes.
 */
export function selectEncoderOptions(job) {
  "worklet";
  const { width, height } = job;
  // The encoders take an integer rate as a hint; frame timestamps set the actual rate.
  const frameRate = Math.max(1, Math.round(job.frameRate));
  if (IS_ANDROID) return selectAndroidEncoder(width, height, frameRate);
  return {
    width,
    height,
    frameRate,
    bitRate: getBitRate(width, height, frameRate),
  };
}
