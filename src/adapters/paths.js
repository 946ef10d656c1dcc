import { Paths } from "expo-file-system";

/**
 * Returns the `file://` URI of a path relative to the documents directory. Segments are encoded here
 * because Paths.join leaves characters such as `[` unescaped, which java.net.URI rejects.
 */
export function getUri(path) {
  const rootUri = Paths.document.uri.replace(/\/$/, "");
  return [rootUri, ...path.split("/").map(encodeURIComponent)].join("/");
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
