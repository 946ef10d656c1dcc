import { ImageFormat } from "@shopify/react-native-skia";

/** Returns the result of `encodeImage`, and throws where a native encoder reports failure by returning null. */
export function encodeJpeg(image, quality, encodeImage) {
  "worklet";
  const encoded = encodeImage(image, ImageFormat.JPEG, quality);
  if (encoded === null) {
    throw new Error(
      `encodeImage failed for a ${image.width()}×${image.height()} image`,
    );
  }
  return encoded;
}
