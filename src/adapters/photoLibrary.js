import { saveToLibraryAsync } from "expo-media-library";
import { getUri } from "./paths";

/** Both platforms derive the media type from the file extension. */
export function saveFile(path) {
  return saveToLibraryAsync(getUri(path));
}
