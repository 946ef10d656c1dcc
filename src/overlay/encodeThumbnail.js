import { FilterMode, MipmapMode, Skia } from "@shopify/react-native-skia";
import { THUMBNAIL_WIDTH } from "@/constants/captures";
import { encodeJpeg } from "./encodeJpeg";
import { computeSourceMatrix, getUprightSize } from "./geometry";
import { renderImage } from "./renderImage";

const THUMBNAIL_QUALITY = 85;

function drawDownsampled(canvas, source, size) {
  "worklet";
  // A CPU surface cannot sample a texture, and decoded video frames are textures.
  const image = source.image.makeNonTextureImage();
  if (!image) throw new Error("Skia could not read the pixels of source.image");
  try {
    canvas.concat(computeSourceMatrix(source, size));
    // Mipmaps average every source pixel; without them scanlines and grain alias.
    canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Linear);
  } finally {
    image.dispose();
  }
}

/**
 * Returns `encodeImage(image, ImageFormat.JPEG, quality)` for an upright, uncropped copy of
 * `source` (`{ image, rotation }`) that is THUMBNAIL_WIDTH wide. The caller disposes `source.image`.
 */
export function encodeThumbnail(source, encodeImage) {
  "worklet";
  const upright = getUprightSize(source);
  const width = THUMBNAIL_WIDTH;
  const height = Math.round((width * upright.height) / upright.width);
  const thumbnail = renderImage(Skia.Surface.Make(width, height), (canvas) =>
    drawDownsampled(canvas, source, { width, height }),
  );
  try {
    return encodeJpeg(thumbnail, THUMBNAIL_QUALITY, encodeImage);
  } finally {
    thumbnail.dispose();
  }
}
