import { AlphaType, ColorType } from "@shopify/react-native-skia";
import { Platform } from "react-native";
import { floorToEven } from "@/utils/numbers";

const ANALYSIS_HEIGHT = 960;

/** Clockwise degrees that make a frame of each VisionCamera orientation upright. */
const UPRIGHT_ROTATIONS = {
  portrait: 0,
  "landscape-right": 90,
  "portrait-upside-down": 180,
  "landscape-left": 270,
};

// Both values yield the bytes R, G, B, A: Android's libyuv names channels in little-endian word order.
const RGBA_PIXEL_FORMAT = Platform.select({ ios: "rgba", android: "abgr" });

// Both platforms mirror the front preview, but only iOS also mirrors its analysis buffers.
const IS_FRONT_BUFFER_MIRRORED = Platform.OS === "ios";

function createImageInfo(width, height) {
  "worklet";
  return {
    width,
    height,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Opaque,
  };
}

/** Returns the Skia ImageInfo of the upright analysis frame for video of the given upright ratio. */
export function getAnalysisImageInfo(videoRatio) {
  const width = floorToEven(Math.round(ANALYSIS_HEIGHT * videoRatio));
  return createImageInfo(width, ANALYSIS_HEIGHT);
}

/** Converts an SkImage to the `image` argument of `detectPoses`. */
export function readAnalysisImage(image) {
  "worklet";
  const width = image.width();
  const height = image.height();
  const pixels = image.readPixels(0, 0, createImageInfo(width, height));
  return { pixels, width, height };
}

/**
 * Returns the resizer options that convert `frame` to `imageInfo`, upright and mirrored like the
 * preview. The resizer crops, scales, rotates and mirrors, in that order. A frame of another ratio
 * is centre-cropped, so the output size stays constant, as the resizer requires.
 */
export function getResizeOptions(frame, imageInfo, isFrontCamera) {
  "worklet";
  const rotation = UPRIGHT_ROTATIONS[frame.orientation];
  const scale =
    rotation % 180 === 0
      ? { width: imageInfo.width, height: imageInfo.height }
      : { width: imageInfo.height, height: imageInfo.width };
  const { width, height } = frame;
  const cropWidth = floorToEven(
    Math.min(width, (height * scale.width) / scale.height),
  );
  const cropHeight = floorToEven(
    Math.min(height, (width * scale.height) / scale.width),
  );
  return {
    crop: {
      x: floorToEven((width - cropWidth) / 2),
      y: floorToEven((height - cropHeight) / 2),
      width: cropWidth,
      height: cropHeight,
    },
    scale,
    rotation: `${rotation}deg`,
    mirror: isFrontCamera && !IS_FRONT_BUFFER_MIRRORED,
    pixelFormat: RGBA_PIXEL_FORMAT,
    dataType: "uint8",
  };
}
