import { shareAsync } from "expo-sharing";
import { getUri } from "./paths";

/** Android uses `mimeType`; iOS derives the type from the file extension. */
export function shareFile(path, mimeType) {
  return shareAsync(getUri(path), { mimeType });
}
