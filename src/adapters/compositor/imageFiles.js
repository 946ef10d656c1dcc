import { Skia } from "@shopify/react-native-skia";
import { File } from "expo-file-system";
import { writeAsStringAsync } from "expo-file-system/legacy";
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

/** Writes the result of `encodeImage`. Uses the legacy API because File.write decodes on the JavaScript thread. */
export function writeEncodedImage(path, base64) {
  return writeAsStringAsync(getUri(path), base64, { encoding: "base64" });
}
