import { Skia } from "@shopify/react-native-skia";
import { deleteAsync } from "expo-file-system/legacy";
import { getThumbnailAsync } from "expo-video-thumbnails";
import { encodeThumbnail } from "@/overlay/encodeThumbnail";
import { getUri } from "../paths";
import { encodeImage, readImageData, writeEncodedImage } from "./imageFiles";
import { photoWorker } from "./photoWorker";

function renderThumbnail(frameData) {
  "worklet";
  const image = Skia.Image.MakeImageFromEncoded(frameData);
  if (!image) throw new Error("frameData is not a decodable image");
  try {
    return encodeThumbnail({ image, rotation: 0 }, encodeImage);
  } finally {
    image.dispose();
  }
}

/** The library writes a full-size upright JPEG to the cache, where it would outlive the capture. */
async function readFrameData(videoPath, timeMs) {
  const { uri } = await getThumbnailAsync(getUri(videoPath), {
    time: Math.round(timeMs),
    quality: 0.9,
  });
  try {
    return await readImageData(uri);
  } finally {
    await deleteAsync(uri, { idempotent: true });
  }
}

export async function createVideoThumbnail({ videoPath, timeMs, outputPath }) {
  const frameData = await readFrameData(videoPath, timeMs);
  try {
    await writeEncodedImage(
      outputPath,
      await photoWorker.runWorklet(renderThumbnail, frameData),
    );
  } finally {
    frameData.dispose();
  }
}
