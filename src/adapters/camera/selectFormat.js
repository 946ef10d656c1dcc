import { Platform } from "react-native";

export const FRAME_RATE = 30;

const PHOTO_PIXEL_COUNT = 4032 * 3024;
const FALLBACK_VIDEO_SIZE = { width: 1280, height: 720 };

// CameraX records HD video only at 16:9, whichever size the format names.
const PREFERRED_VIDEO_SIZE = Platform.select({
  ios: { width: 1920, height: 1440 },
  android: { width: 1920, height: 1080 },
});

/** Returns the penalties of `format`, most significant first. Formats are in landscape pixels. */
function getPenalties(format, videoSize) {
  const { videoWidth, videoHeight, photoWidth, photoHeight, maxFps } = format;
  return [
    Number(maxFps < FRAME_RATE),
    Math.abs(videoWidth - videoSize.width) +
      Math.abs(videoHeight - videoSize.height),
    // Poses map to a photo only if it has the sensor's whole long side, which a square mode lacks.
    Number(Math.abs(photoWidth / photoHeight - 4 / 3) > 0.02),
    Math.abs(Math.log((photoWidth * photoHeight) / PHOTO_PIXEL_COUNT)),
    // On iOS this flag marks 10-bit formats, which the resizer rejects.
    Number(format.supportsVideoHdr),
    maxFps,
  ];
}

function comparePenalties(left, right) {
  const index = left.findIndex((penalty, i) => penalty !== right[i]);
  return index === -1 ? 0 : left[index] - right[index];
}

/** Returns the best of a device's `formats`. `isFallback` selects 720p video. */
export function selectFormat(formats, { isFallback }) {
  const videoSize = isFallback ? FALLBACK_VIDEO_SIZE : PREFERRED_VIDEO_SIZE;
  const [best] = formats
    .map((format) => ({ format, penalties: getPenalties(format, videoSize) }))
    .sort((left, right) => comparePenalties(left.penalties, right.penalties));
  return best.format;
}
