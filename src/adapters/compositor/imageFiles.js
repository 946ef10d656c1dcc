import { Skia } from "@shopify/react-native-skia";
import { File } from "expo-file-system";
import { getUri } from "../paths";

/** Returns a file as SkData. Skia.Data.fromURI has no rejection path for an unreadable file. */
export async function readImageData(uri) {
  return Skia.Data.fromBytes(await new File(uri).bytes());
}

/** Encodes to base64, because a buffer cannot be returned from a worklet runtime. */
export function encodeImage(image, format, quality) {
  "worklet";
  const base64 = image.encodeToBase64(format, quality);
  if (!base64) throw new Error(`Image encoding failed: format=${format}`);
  return base64;
}

/** Writes the result of `encodeImage`. File.write decodes it natively, but ignores a short write on Android. */
export function writeEncodedImage(path, base64) {
  const file = new File(getUri(path));
  file.write(base64, { encoding: "base64" });
  const paddingLength = base64.slice(-2).split("=").length - 1;
  const expectedSize = (base64.length / 4) * 3 - paddingLength;
  if (file.size !== expectedSize) {
    throw new Error(
      `Short write: path=${path}, size=${file.size}, expectedSize=${expectedSize}`,
    );
  }
}
