import { Skia } from "@shopify/react-native-skia";
import { drawFrame } from "./drawFrame";
import { encodeJpeg } from "./encodeJpeg";
import { encodeThumbnail } from "./encodeThumbnail";
import { computeCropSize, getUprightSize } from "./geometry";
import { renderImage } from "./renderImage";

const PHOTO_QUALITY = 92;

/** On a GPU surface, the shader of an image with a longer side than this may draw nothing. */
const MAX_TEXTURE_SIZE = 8192;

function createPhotoSurface(sourceSize, width, height) {
  "worklet";
  const fitsTexture =
    Math.max(sourceSize.width, sourceSize.height) <= MAX_TEXTURE_SIZE;
  const gpuSurface = fitsTexture
    ? Skia.Surface.MakeOffscreen(width, height)
    : null;
  return gpuSurface ?? Skia.Surface.Make(width, height);
}

function renderPhoto(photoData, resources, job) {
  "worklet";
  const image = Skia.Image.MakeImageFromEncoded(photoData);
  if (!image) throw new Error("photoData is not a decodable image");
  try {
    // Skia's decoder applies the EXIF orientation, including its mirroring.
    const source = { image, rotation: 0 };
    const sourceSize = getUprightSize(source);
    const { width, height } = computeCropSize(sourceSize, job.aspectRatio);
    const frame = { width, height, timeMs: job.timeMs };
    return renderImage(
      createPhotoSurface(sourceSize, width, height),
      (canvas) => drawFrame(canvas, resources, source, job.overlayState, frame),
    );
  } finally {
    image.dispose();
  }
}

/**
 * Crops the JPEG in `photoData` (SkData, disposed by the caller) to `job.aspectRatio` at full
 * resolution and draws `job.overlayState` at `job.timeMs` into it. Returns `{ photo, thumbnail }`,
 * each the result of `encodeImage(image, ImageFormat.JPEG, quality)`.
 */
export function compositePhoto(photoData, resources, job, encodeImage) {
  "worklet";
  const image = renderPhoto(photoData, resources, job);
  try {
    return {
      photo: encodeJpeg(image, PHOTO_QUALITY, encodeImage),
      thumbnail: encodeThumbnail({ image, rotation: 0 }, encodeImage),
    };
  } finally {
    image.dispose();
  }
}
