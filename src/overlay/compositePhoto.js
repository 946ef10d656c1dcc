import { Skia } from "@shopify/react-native-skia";
import { drawFrame } from "./drawFrame";
import { encodeJpeg } from "./encodeJpeg";
import { encodeThumbnail } from "./encodeThumbnail";
import { computeCropSize, getUprightSize } from "./geometry";
import { renderImage } from "./renderImage";

const PHOTO_QUALITY = 92;

/** On a GPU surface, the shader of an image with a longer side than this may draw nothing. */
const MAX_TEXTURE_SIZE = 8192;

function createOffscreenSurface(width, height) {
  "worklet";
  return Skia.Surface.MakeOffscreen(width, height);
}

function renderPhoto(photoData, resources, job, createGpuSurface) {
  "worklet";
  const image = Skia.Image.MakeImageFromEncoded(photoData);
  if (!image) throw new Error("photoData is not a decodable image");
  try {
    // Skia's decoder applies the EXIF orientation, including its mirroring.
    const source = { image, rotation: 0 };
    const sourceSize = getUprightSize(source);
    const { width, height } = computeCropSize(sourceSize, job.aspectRatio);
    const frame = { width, height, timeMs: job.timeMs };
    const fitsTexture =
      Math.max(sourceSize.width, sourceSize.height) <= MAX_TEXTURE_SIZE;
    const gpuSurface = fitsTexture ? createGpuSurface(width, height) : null;
    const surface = gpuSurface ?? Skia.Surface.Make(width, height);
    return renderImage(surface, (canvas) =>
      drawFrame(canvas, resources, source, job.overlayState, frame),
    );
  } finally {
    image.dispose();
  }
}

/**
 * Crops the JPEG in `photoData` (SkData, disposed by the caller) to `job.aspectRatio` at full
 * resolution and draws `job.overlayState` at `job.timeMs` into it. Returns `{ photo, thumbnail }`,
 * each the result of `encodeImage(image, ImageFormat.JPEG, quality)`.
 *
 * The optional `createGpuSurface(width, height)` replaces Skia.Surface.MakeOffscreen, each call of
 * which leaks a WebGL context on CanvasKit. When it returns null, a CPU surface is used.
 */
export function compositePhoto(
  photoData,
  resources,
  job,
  encodeImage,
  createGpuSurface,
) {
  "worklet";
  const image = renderPhoto(
    photoData,
    resources,
    job,
    createGpuSurface ?? createOffscreenSurface,
  );
  try {
    return {
      photo: encodeJpeg(image, PHOTO_QUALITY, encodeImage),
      thumbnail: encodeThumbnail({ image, rotation: 0 }, encodeImage),
    };
  } finally {
    image.dispose();
  }
}
