// A fake of vision-camera-resize-plugin.
import { Platform } from "react-native";
import { cropAndScaleImage, mirrorImage, rotateImage } from "./pixels";
import { markAsHost } from "./workletRuntime";

/** Android's libyuv names channels in word order, which is the reverse of their byte order. */
function convertChannels(pixels, pixelFormat) {
  const channels =
    Platform.OS === "android" ? [...pixelFormat].reverse() : [...pixelFormat];
  if (channels.join("") === "rgba") return pixels;
  const offsets = channels.map((channel) => "rgba".indexOf(channel));
  return pixels.map(
    (_, index) => pixels[index - (index % 4) + offsets[index % 4]],
  );
}

export function createResizePlugin() {
  let output = null;

  function resize(frame, { crop, scale, rotation, mirror, pixelFormat }) {
    if (
      crop.x + crop.width > frame.width ||
      crop.y + crop.height > frame.height
    ) {
      throw new Error("crop exceeds the frame");
    }
    const scaled = cropAndScaleImage(frame, crop, scale);
    const rotated = rotateImage(scaled, parseInt(rotation, 10));
    const { pixels } = mirror ? mirrorImage(rotated) : rotated;

    output ??= new Uint8Array(pixels.length);
    if (output.length !== pixels.length)
      throw new Error("The output size of a resizer changed");
    output.set(convertChannels(pixels, pixelFormat));
    return output;
  }

  return { resize: markAsHost(resize) };
}
