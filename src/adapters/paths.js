import { Paths } from "expo-file-system";

// Read once, because each access to Paths.document parses a URI and builds a native object.
const DOCUMENTS_URI = Paths.document.uri.replace(/\/$/, "");

/**
 * Returns the `file://` URI of a path relative to the documents directory. Segments are encoded here
 * because Paths.join leaves characters such as `[` unescaped, which java.net.URI rejects.
 */
export function getUri(path) {
  return [DOCUMENTS_URI, ...path.split("/").map(encodeURIComponent)].join("/");
}

/** Returns the absolute path without a scheme, which VisionCamera and skia-video require. */
export function getAbsolutePath(path) {
  return decodeURIComponent(getUri(path).replace(/^file:\/\//, ""));
}

/**
 * Returns the relative path of a file that the camera wrote into `directoryPath`.
 * `cameraPath` is a URL on iOS and an absolute path on Android.
 */
export function getCameraFilePath(directoryPath, cameraPath) {
  return `${directoryPath}/${cameraPath.split("/").pop()}`;
}
