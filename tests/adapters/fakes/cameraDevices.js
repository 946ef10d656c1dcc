import { Platform } from "react-native";

function createFormat(
  [videoWidth, videoHeight],
  [photoWidth, photoHeight],
  overrides,
) {
  return {
    videoWidth,
    videoHeight,
    photoWidth,
    photoHeight,
    maxFps: 30,
    supportsVideoHdr: false,
    ...overrides,
  };
}

const IOS_FORMATS = [
  createFormat([640, 480], [4032, 3024]),
  createFormat([1280, 720], [4224, 2376]),
  createFormat([1920, 1080], [4224, 2376]),
  createFormat([1920, 1440], [2016, 1512], { maxFps: 60 }),
  createFormat([1920, 1440], [4032, 3024], { supportsVideoHdr: true }),
  createFormat([1920, 1440], [4032, 3024]),
  createFormat([4032, 3024], [8064, 6048]),
];

// Android lists every video size with every photo size.
const ANDROID_VIDEO_SIZES = [
  [3840, 2160],
  [1920, 1080],
  [1280, 720],
  [640, 480],
];
const ANDROID_PHOTO_SIZES = [
  [8160, 6120],
  [3492, 3492],
  [4080, 3060],
  [1920, 1440],
];
const ANDROID_FORMATS = ANDROID_VIDEO_SIZES.flatMap((videoSize) =>
  ANDROID_PHOTO_SIZES.map((photoSize) => createFormat(videoSize, photoSize)),
);

const formats = Platform.select({ ios: IOS_FORMATS, android: ANDROID_FORMATS });

export const BACK_DEVICE = {
  id: "back-0",
  position: "back",
  formats,
  hasTorch: true,
  supportsFocus: true,
  // iOS counts zoom from the widest lens, and Android from the main lens.
  ...Platform.select({
    ios: { minZoom: 1, neutralZoom: 2, maxZoom: 120 },
    android: { minZoom: 0.5, neutralZoom: 1, maxZoom: 30 },
  }),
};

export const FRONT_DEVICE = {
  id: "front-1",
  position: "front",
  formats,
  hasTorch: false,
  supportsFocus: false,
  minZoom: 1,
  neutralZoom: 1,
  maxZoom: 4,
};
